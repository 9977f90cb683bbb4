import { buffer } from 'ol/extent';
import Feature from 'ol/Feature';
import { MultiLineString, Polygon } from 'ol/geom';
import { tile } from 'ol/loadingstrategy';
import VectorSource from 'ol/source/Vector';
import TileGrid from 'ol/tilegrid/TileGrid';

const BLOCKS_PER_DISTRICT = 12;
const BLOCK_METERS = 170;
const DISTRICT_METERS = BLOCKS_PER_DISTRICT * BLOCK_METERS;
const WARP_AMPLITUDE_METERS = 420;
const WARP_SCALE_METERS = 1700;
const PARKS_PER_DISTRICT = 5;

/** An endless, deterministic street grid that is generated one square district at a time. */
export function createFictionalSource(): VectorSource {
  const listDistricts = tile(
    new TileGrid({ origin: [0, 0], resolutions: [1], tileSize: DISTRICT_METERS }),
  );
  return new VectorSource({
    strategy: (extent, resolution, projection) =>
      listDistricts(buffer(extent, WARP_AMPLITUDE_METERS), resolution, projection),
    loader: async ([minX = 0, minY = 0]) => createDistrict(minX, minY),
  });
}

function createDistrict(minX: number, minY: number): Feature[] {
  /** A pseudorandom integer below limit that depends only on the district and seed. */
  function pickInteger(seed: number, limit: number) {
    return Math.floor(Math.abs(Math.sin(minX * 0.013 + minY * 0.029 + seed * 7.7)) * 1e5) % limit;
  }

  /** Converts block coordinates to map coordinates, warped so that streets curve. */
  function toCoordinate(column: number, row: number) {
    const x = minX + column * BLOCK_METERS;
    const y = minY + row * BLOCK_METERS;
    return [
      x + WARP_AMPLITUDE_METERS * Math.sin(y / WARP_SCALE_METERS),
      y + WARP_AMPLITUDE_METERS * Math.sin(x / WARP_SCALE_METERS),
    ];
  }

  const traceRow = (row: number, start = 0, length = BLOCKS_PER_DISTRICT) =>
    listIntegers(length + 1).map(step => toCoordinate(start + step, row));
  const traceColumn = (column: number, start = 0, length = BLOCKS_PER_DISTRICT) =>
    listIntegers(length + 1).map(step => toCoordinate(column, start + step));

  const parks = listIntegers(PARKS_PER_DISTRICT).map(index => {
    const column = pickInteger(index, BLOCKS_PER_DISTRICT - 2);
    const row = pickInteger(index + 10, BLOCKS_PER_DISTRICT - 2);
    const width = 1 + pickInteger(index + 20, 2);
    const height = 1 + pickInteger(index + 30, 2);
    const ring = [
      ...traceRow(row, column, width),
      ...traceRow(row + height, column, width).reverse(),
      toCoordinate(column, row),
    ];
    return new Feature({ kind: 'park', geometry: new Polygon([ring]) });
  });
  const streets = listIntegers(BLOCKS_PER_DISTRICT).flatMap(index => [
    traceRow(index),
    traceColumn(index, pickInteger(index + 40, 4), 9),
    traceRow(index + 0.5, pickInteger(index + 60, 9), 4),
  ]);
  const hasHighway = Math.round(minX / DISTRICT_METERS) % 2 === 0;

  return [
    ...parks,
    createRoads('residential', streets),
    createRoads('primary', [traceRow(0), traceRow(5), traceColumn(4), traceColumn(8)]),
    createRoads(hasHighway ? 'trunk' : 'primary', [traceColumn(0)]),
  ];
}

function createRoads(kind: string, lines: number[][][]): Feature {
  return new Feature({ kind, geometry: new MultiLineString(lines) });
}

function listIntegers(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
