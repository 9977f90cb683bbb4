import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type {
  Page as ApiPage,
  BusinessInput,
  Place,
  PlaceDetail,
  Review,
  Session,
} from '@dorobar/shared/api';
import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { consoleUrl } from './addresses';
import { collectConsoleErrors } from './preview';
import { callApi, repeatDaily, type TestArea } from './server';
import { test as appTest, expect } from './test';

const PHOTO_PATH = path.join(__dirname, '../../server/dev/demo/pictures/bakery-front.jpg');
const MAX_KEY_PRESS_COUNT = 40;

interface ConsoleOptions extends BrowserContextOptions {
  /** Defaults to a new moderator. null opens the console signed out. */
  session?: Session | null;
}

interface Fixtures {
  /** Opens a path below /console/ in its own browser context. */
  openConsole: (consolePath: string, options?: ConsoleOptions) => Promise<Page>;
}

export const test = appTest.extend<Fixtures>({
  openConsole: async ({ browser, area }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await use(async (consolePath, { session, ...options } = {}) => {
      const account =
        session === undefined ? await area.createMember({ role: 'moderator' }) : session;
      const localStorage = account ? [{ name: 'console:token', value: account.token }] : [];
      const context = await browser.newContext({
        viewport: { width: 1280, height: 800 },
        storageState: {
          cookies: [],
          origins: [{ origin: new URL(consoleUrl).origin, localStorage }],
        },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      await page.goto(consoleUrl + consolePath);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };

/** All tests share the console's queues and searches, so each name gets a random suffix. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Creates a pending place of a new member. */
export async function createRegistration(area: TestArea, fields: Partial<BusinessInput> = {}) {
  const owner = await area.createMember();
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

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function getDetailPane(page: Page) {
  return page.getByRole('region', { name: 'Details' });
}

export async function pressKeyUntilFocused(key: string, target: Locator) {
  for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
    if (await target.evaluate(element => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press(key);
  }
  throw new Error(`${target} is not focused after ${MAX_KEY_PRESS_COUNT} presses of ${key}`);
}

export async function activateByKeyboard(target: Locator) {
  await pressKeyUntilFocused('Tab', target);
  await target.page().keyboard.press('Enter');
}

/** Returns axe's serious and critical findings, one line per element. */
export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
