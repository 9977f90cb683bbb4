import type {
  Page as ApiPage,
  BusinessInput,
  Place,
  PlaceDetail,
  Review,
  Session,
} from '@dorobar/shared/api';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { callApi, repeatDaily, type TestArea } from './server';

export const PHOTO_PATH = path.join(__dirname, '../../server/dev/demo/pictures/bakery-front.jpg');

/** All tests share the console's queues and searches, so each name gets a random suffix. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Creates a pending place of session, or else of a new member. */
export async function createRegistration(
  area: TestArea,
  fields: Partial<BusinessInput> = {},
  session?: Session,
) {
  const owner = session ?? (await area.createMember());
  const input = {
    name: createUniqueName('Cafe'),
    categoryId: 'cafe',
    address: '42 Asadabadi St',
    hours: repeatDaily('08:00', '22:00'),
    ...area.center,
    ...fields,
  };
  return { ...(await callApi<PlaceDetail>('POST', '/businesses', input, owner)), owner };
}

export function createReview(placeId: string, author: Session, text: string) {
  return callApi<Review>('POST', '/reviews', { placeId, rating: 4, text }, author);
}

export async function uploadPlacePhoto(placeId: string, owner: Session) {
  const form = new FormData();
  form.set('placeId', placeId);
  form.set('file', new Blob([await readFile(PHOTO_PATH)], { type: 'image/jpeg' }), 'photo.jpg');
  await callApi('POST', '/photos', form, owner);
}

export function fetchPlace(placeId: string, session?: Session) {
  return callApi<PlaceDetail>('GET', `/places/${placeId}`, undefined, session);
}

/** Returns the names that a visitor's search finds. */
export async function searchPlaceNames({ center }: TestArea, query: string) {
  const searchPath = `/places?lat=${center.lat}&lng=${center.lng}&q=${encodeURIComponent(query)}`;
  const { items } = await callApi<ApiPage<Place>>('GET', searchPath);
  return items.map(place => place.name);
}
