import type { Session } from '@dorobar/shared/api';
import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { consoleUrl } from './addresses';
import { collectConsoleErrors } from './preview';
import { test as appTest, expect } from './test';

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
