import type { Message, Place, Review, Session, Thread } from '@dorobar/shared/api';
import type { Page, Route } from '@playwright/test';
import { createHash, randomUUID } from 'node:crypto';
import type { MessageWrite, QueueItem, ReviewWrite } from '../apps/mobile/src/store/queue/types';
import { apiUrl, previewUrl } from './support/addresses';
import { callApi } from './support/server';
import { expect, test } from './support/test';

const SEED = 1;
const WRITE_COUNT = 200;
const PLACE_COUNT = 5;
const PROBABILITY_PER_FAULT = 0.06;
const RESTART_PROBABILITY = 0.02;
/** Covers the longest backoff of the queue. */
const CLOCK_STEP_MS = 60_000;

type TextWrite = MessageWrite | ReviewWrite;

const respondWithError = (route: Route, status: number) =>
  route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': previewUrl } });

const faults: Record<string, (route: Route) => Promise<void>> = {
  droppedRequest: route => route.abort(),
  lostResponse: route => route.fetch().then(() => route.abort()),
  errorBeforeCommit: route => respondWithError(route, 503),
  errorAfterCommit: route => route.fetch().then(() => respondWithError(route, 502)),
};

/** Messages to every place in turn, with one review of each place among them. */
function buildWrites(places: Place[]): TextWrite[] {
  const roundCount = WRITE_COUNT / PLACE_COUNT;
  return Array.from({ length: roundCount }).flatMap((_, roundIndex) =>
    places.map((place, placeIndex): TextWrite => {
      const text = `Queued write number ${roundIndex * PLACE_COUNT + placeIndex}`;
      return roundIndex === (placeIndex * roundCount) / PLACE_COUNT
        ? { kind: 'review', place, text, rating: 4, photoFileNames: [] }
        : { kind: 'message', place, body: text };
    }),
  );
}

/** Stores the queue before the app's first launch. Later launches find what the app persisted. */
function seedQueue(page: Page, userId: string, writes: TextWrite[]) {
  const createdAt = new Date().toISOString();
  const state = writes.map((write): QueueItem => ({
    id: randomUUID(),
    userId,
    write,
    createdAt,
    attemptCount: 0,
  }));
  return page.addInitScript(
    content => {
      localStorage.setItem('state:queue', localStorage.getItem('state:queue') ?? content);
    },
    JSON.stringify({ version: 1, state }),
  );
}

function hasPendingItems(page: Page) {
  return page.evaluate(() => {
    const items: QueueItem[] = JSON.parse(localStorage.getItem('state:queue') ?? '').state;
    return items.some(item => !item.error);
  });
}

/** A number in [0, 1) that depends only on SEED and requestIndex. */
function getRandomFraction(requestIndex: number) {
  return createHash('sha256').update(`${SEED}:${requestIndex}`).digest().readUInt32BE() / 2 ** 32;
}

/** Launches the app and injects faults until no item is pending. Returns the faults' names. */
async function drainQueue(page: Page) {
  const injectedFaults = new Set<string>();
  let requestCount = 0;
  let isRestartDue = true;

  await page.route(`${apiUrl}/{threads,threads/*/messages,reviews}`, async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    const fraction = getRandomFraction(requestCount++);
    const [faultName, injectFault] =
      Object.entries(faults)[Math.floor(fraction / PROBABILITY_PER_FAULT)] ?? [];
    if (faultName && injectFault) {
      injectedFaults.add(faultName);
      await injectFault(route);
    } else if (fraction >= 1 - RESTART_PROBABILITY) {
      // The server commits, and the app restarts without the response.
      injectedFaults.add('restart');
      await route.fetch();
      isRestartDue = true;
    } else {
      await route.continue();
    }
  });

  do {
    if (isRestartDue) {
      isRestartDue = false;
      await page.goto('/inbox');
    }
    await page.clock.fastForward(CLOCK_STEP_MS);
  } while (await hasPendingItems(page));
  return injectedFaults;
}

async function listItems<Item>(path: string, session: Session) {
  return (await callApi<{ items: Item[] }>('GET', `${path}?limit=100`, undefined, session)).items;
}

/** The texts of the member's messages and reviews, in the order that the server stored them. */
async function listStoredTexts(member: Session) {
  const threads = await listItems<Thread>('/threads', member);
  const messages = await Promise.all(
    threads.map(({ id }) => listItems<Message>(`/threads/${id}/messages`, member)),
  );
  return [...messages.flat(), ...(await listItems<Review>('/me/reviews', member))]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map(getText);
}

function getText(write: Message | Review | TextWrite) {
  return 'body' in write ? write.body : write.text;
}

test('200 queued writes are stored once and in order despite faults and restarts', async ({
  area,
  openApp,
}) => {
  test.slow();
  const member = await area.createMember();
  const owner = await area.createMember({ role: 'owner' });
  const places = await Promise.all(
    Array.from({ length: PLACE_COUNT }, (_, index) =>
      area.createPlace({ name: `Cafe ${index}`, ownerId: owner.user.id }),
    ),
  );
  const writes = buildWrites(places);
  const page = await openApp({ session: member, path: 'about:blank' });
  await page.clock.install();
  // A silent socket: its events would confirm a message whose response was lost, sparing the retry.
  await page.routeWebSocket('**/ws', () => undefined);
  await seedQueue(page, member.user.id, writes);

  const injectedFaults = await drainQueue(page);

  expect(injectedFaults).toEqual(new Set([...Object.keys(faults), 'restart']));
  expect(await listStoredTexts(member)).toEqual(writes.map(getText));
});
