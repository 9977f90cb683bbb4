import type { Language, MapCluster, MapPin } from '@dorobar/shared/api';
import { localizeDigits } from '@dorobar/shared/format';
import type { Coordinates } from '@dorobar/shared/geo';
import { categoryAppearances } from '@dorobar/shared/theme';

const DIGIT_WIDTH = 7.5;

/** The prefix avoids the names in Mapbox's own sprite, such as "cafe". */
export function getImageName(key: string): string {
  return `dorobar-${key}`;
}

/** Each point becomes a feature that has the point's fields as its properties. */
export function buildPointShape(points: Coordinates[]) {
  return {
    type: 'FeatureCollection' as const,
    features: points.map(point => ({
      type: 'Feature' as const,
      geometry: { type: 'Point' as const, coordinates: [point.lng, point.lat] },
      properties: point,
    })),
  };
}

export function buildPinShape(pins: MapPin[]) {
  return buildPointShape(
    pins.map(pin => ({
      ...pin,
      color: categoryAppearances[pin.categoryId].color,
      image: getImageName(pin.categoryId),
    })),
  );
}

/** Builds one feature per digit of each placeCount, offset so that the number is centered. */
export function buildDigitShape(clusters: MapCluster[], language: Language) {
  return buildPointShape(
    clusters.flatMap(({ lat, lng, placeCount }) =>
      [...localizeDigits(String(placeCount), language)].map((digit, index, digits) => ({
        lat,
        lng,
        image: getImageName(digit),
        offset: [(index - (digits.length - 1) / 2) * DIGIT_WIDTH, 1],
      })),
    ),
  );
}
