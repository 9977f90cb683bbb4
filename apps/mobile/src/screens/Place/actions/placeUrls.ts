import type { Coordinates } from '@dorobar/shared/geo';
import type { AppServices } from '../../../services';

export interface Destination extends Coordinates {
  name: string;
  address: string;
}

const RIDE_PLACEHOLDER = /\{(lat|lng|name|address)\}/g;

/** Also encodes parentheses, which encodeURIComponent keeps and which end a geo: label. */
function encodeUrlValue(value: string | number): string {
  return encodeURIComponent(value).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Returns the URLs that start route guidance, in order of preference. */
export function buildRouteUrls(
  platform: AppServices['platform'],
  { lat, lng, name }: Destination,
): string[] {
  const point = `${lat},${lng}`;
  return platform === 'ios'
    ? [`https://maps.apple.com/?daddr=${point}`]
    : [`google.navigation:q=${point}`, `geo:${point}?q=${point}(${encodeUrlValue(name)})`];
}

export function buildRideUrl(urlTemplate: string, destination: Destination): string {
  // Brackets are invalid in a query. Given one, iOS encodes the query again, "%" included.
  return urlTemplate
    .replace(/[[\]]/g, encodeURIComponent)
    .replace(RIDE_PLACEHOLDER, (_match, key: keyof Destination) =>
      encodeUrlValue(destination[key]),
    );
}

export function hasRidePlaceholder(urlTemplate: string): boolean {
  return urlTemplate.search(RIDE_PLACEHOLDER) !== -1;
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}
