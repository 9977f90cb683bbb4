import type { Session } from '@dorobar/shared/api';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { DeviceSettings } from '../../apps/mobile/dev/fakes/device';
import { previewUrl } from './addresses';
import { buildStorageState, collectConsoleErrors } from './preview';
import { createTestArea, type TestArea } from './server';

/** More than the widest search radius, so that no test sees another's places. */
const AREA_SPACING_DEGREES = 1;

interface AppOptions {
  session?: Session;
  device?: Partial<DeviceSettings>;
  /** A deep link's path, such as /places/ID. */
  path?: string;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<void>;
}

interface Fixtures {
  /** This test's own neighborhood. */
  area: TestArea;
  /** Opens a fresh install in its own browser context, at the area's center. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

let areaCount = 0;

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  area: async ({}, use, { workerIndex }) => {
    const center = {
      lat: -40 + workerIndex * AREA_SPACING_DEGREES,
      lng: -170 + areaCount++ * AREA_SPACING_DEGREES,
    };
    await use(await createTestArea(center));
  },

  openApp: async ({ browser, area }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await use(async ({ session, device, path = '/', preparePage } = {}) => {
      const settings = { position: { ...area.center, accuracyMeters: 10 }, ...device };
      const context = await browser.newContext({
        storageState: buildStorageState(previewUrl, settings, session),
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
