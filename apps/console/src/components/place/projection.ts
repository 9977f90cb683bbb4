import type { NeighborhoodDetail } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';

export const MAP_WIDTH = 320;
export const MAP_HEIGHT = 240;
const MAP_PADDING = 32;
const MIN_SPAN_METERS = 400;
const METERS_PER_DEGREE = 111_195;

/** Meters east (x) and south (y) of origin. Equirectangular, which is accurate within a city. */
function getOffsetMeters(origin: Coordinates, { lat, lng }: Coordinates) {
  return {
    x: (lng - origin.lng) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  };
}

export function getCenter({ centerLat, centerLng }: NeighborhoodDetail): Coordinates {
  return { lat: centerLat, lng: centerLng };
}

function getExtent(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { midpoint: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_METERS) };
}

/** Fits the neighborhood and the pins into the map. outlinePath is empty without a boundary. */
export function createProjection(neighborhood: NeighborhoodDetail, pins: Coordinates[]) {
  const center = getCenter(neighborhood);
  const rings = (neighborhood.boundary?.coordinates.flat() ?? []).map(ring =>
    ring.map(([lng = 0, lat = 0]) => ({ lat, lng })),
  );
  const offsets = [center, ...pins, ...rings.flat()].map(point => getOffsetMeters(center, point));
  const horizontal = getExtent(offsets.map(({ x }) => x));
  const vertical = getExtent(offsets.map(({ y }) => y));
  const scale = Math.min(
    (MAP_WIDTH - 2 * MAP_PADDING) / horizontal.span,
    (MAP_HEIGHT - 2 * MAP_PADDING) / vertical.span,
  );

  function projectPoint(point: Coordinates) {
    const { x, y } = getOffsetMeters(center, point);
    return {
      x: MAP_WIDTH / 2 + (x - horizontal.midpoint) * scale,
      y: MAP_HEIGHT / 2 + (y - vertical.midpoint) * scale,
    };
  }

  const subpaths = rings.map(ring => ring.map(projectPoint).map(({ x, y }) => `${x} ${y}`));
  return { projectPoint, outlinePath: subpaths.map(points => `M${points.join('L')}Z`).join('') };
}
