import type { Page, Place, PlaceDetail, Review, Session, Thread, User } from '@dorobar/shared/api';
import { createReview, fetchPlace } from '../support/content';
import { callApi, repeatDaily, type TestArea } from '../support/server';

/** The accounts and records that a screen is opened with. */
export interface Dataset {
  member: Session;
  owner: Session;
  place: PlaceDetail;
  threadId: string;
  reviewId?: string;
}

const LONG_TEXT = 'Narenj Kitchen and آشپزخانه سنتی نارنج serve saffron rice until late. ';

function buildLongText(length: number) {
  return ''.padEnd(length - 1, LONG_TEXT) + '.';
}

async function fetchItems<Item>(path: string, session?: Session) {
  return (await callApi<Page<Item>>('GET', path, undefined, session)).items;
}

async function buildDataset(member: Session, owner: Session, placeId: string): Promise<Dataset> {
  const thread = await callApi<Thread>('POST', '/threads', { placeId }, member);
  const [review] = await fetchItems<Review>(`/places/${placeId}/reviews?filter=unansweredFirst`);
  const place = await fetchPlace(placeId);
  return { member, owner, place, threadId: thread.id, reviewId: review?.id };
}

export async function createDemoSession(login: 'member' | 'owner' | 'moderator'): Promise<Session> {
  const email = `${login}@dorobar.test`;
  const { token } = await callApi<Session>('POST', '/dev/sessions', { email });
  return { token, user: await callApi<User>('GET', '/me', undefined, { token }) };
}

/** The test logins, with the demo owner's approved business. */
export async function loadDemoDataset() {
  const owner = await createDemoSession('owner');
  const businesses = await fetchItems<Place>('/me/businesses', owner);
  const place = businesses.find(({ status }) => status === 'approved');
  if (!place) {
    throw new Error('The demo owner has no approved business');
  }
  return buildDataset(await createDemoSession('member'), owner, place.id);
}

/** New accounts, with a place that has no photo, hours, phone or reviews. */
export async function createEmptyDataset(area: TestArea) {
  const owner = await area.createMember();
  const place = await area.createPlace({ name: 'Cafe Nim', ownerId: owner.user.id, source: 'osm' });
  return buildDataset(await area.createMember(), owner, place.id);
}

/** The longest name in Tehran's data (113 characters), with the other texts at their limits. */
export async function createLongDataset(area: TestArea) {
  const displayName = buildLongText(40);
  const owner = await area.createMember({ displayName });
  const member = await area.createMember({ displayName, sharesCheckIns: true });
  const { id: placeId } = await area.createPlace({
    name: buildLongText(113),
    address: buildLongText(200),
    ownerId: owner.user.id,
    hours: [...repeatDaily('09:00', '13:00'), ...repeatDaily('16:00', '02:00')],
  });
  const menuItem = { name: buildLongText(60), description: buildLongText(200), price: 999_999_990 };
  await callApi('PUT', `/businesses/${placeId}/menu`, { menuItems: [menuItem, menuItem] }, owner);
  await callApi('POST', '/checkins', { placeId, ...area.center }, member);
  await callApi('PUT', `/me/saved-places/${placeId}`, undefined, member);
  await createReview(placeId, member, buildLongText(2000));
  const dataset = await buildDataset(member, owner, placeId);
  const message = { body: buildLongText(1000) };
  await callApi('POST', `/threads/${dataset.threadId}/messages`, message, member);
  return dataset;
}
