import { randomUUID } from 'node:crypto';
import type { PlaceDetail, Session, User } from '@dorobar/shared/api';
import { apiUrl } from './addresses';

const METERS_PER_DEGREE = 111_195.08;

/** Calls the real server and returns the JSON body. Throws on an error status. */
export async function callApi<Body>(
  method: string,
  path: string,
  body?: object,
  session?: Pick<Session, 'token'>,
): Promise<Body> {
  const isForm = body instanceof FormData;
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const content = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${content}`);
  }
  return content ? JSON.parse(content) : (undefined as Body);
}

export type TestArea = Awaited<ReturnType<typeof createTestArea>>;

/** Creates a neighborhood at center, with functions that add members and places to it. */
export async function createTestArea(center: { lat: number; lng: number }) {
  const name = `Area ${randomUUID().slice(0, 8)}`;
  const { id } = await callApi<{ id: string }>('POST', '/dev/neighborhoods', { name, ...center });

  /** The point distanceMeters north of the center. */
  const getPoint = (distanceMeters: number) => ({
    lat: center.lat + distanceMeters / METERS_PER_DEGREE,
    lng: center.lng,
  });

  /** Creates a resident who has finished the profile set-up. */
  async function createMember({
    role = 'member',
    ...profile
  }: Partial<User> = {}): Promise<Session> {
    const { token } = await callApi<Session>('POST', '/dev/sessions', {
      email: `${randomUUID()}@dorobar.test`,
      role,
    });
    const input = {
      displayName: 'Test Member',
      homeNeighborhoodId: id,
      acceptsRules: true,
      ...profile,
    };
    return { token, user: await callApi<User>('PATCH', '/me', input, { token }) };
  }

  /** Creates an approved place, by default a cafe at the center. */
  async function createPlace({
    distanceMeters = 0,
    ...fields
  }: Record<string, unknown> & { name: string; distanceMeters?: number }) {
    const input = { categoryId: 'cafe', ...getPoint(distanceMeters), ...fields };
    const place = await callApi<{ id: string }>('POST', '/dev/places', input);
    return callApi<PlaceDetail>('GET', `/places/${place.id}`);
  }

  return { id, name, center, getPoint, createMember, createPlace };
}

/** Opening hours with the same interval on every weekday. */
export function repeatDaily(opens: string, closes: string, closed = false) {
  return [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, opens, closes, closed }));
}
