import type { Coordinates } from '@dorobar/shared/geo';
import type { MapBounds, MapCamera, MapViewport } from '../services/map';

/** The viewport of a square map that is two tiles wide. */
export function createViewport({ lat, lng, zoom }: MapCamera): MapViewport {
  const lngRadius = 360 / 2 ** zoom;
  const latRadius = lngRadius * Math.cos((lat * Math.PI) / 180);
  return {
    lat,
    lng,
    zoom,
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  };
}

/** A map reports longitudes beyond ±180 at the antimeridian, and the API refuses them. */
export function clampBounds({ west, south, east, north }: MapBounds): MapBounds {
  return { west: Math.max(west, -180), south, east: Math.min(east, 180), north };
}

export function containsPoint(
  { west, south, east, north }: MapBounds,
  { lat, lng }: Coordinates,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
