import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { listSeriousViolations } from '../support/accessibility';
import { apiUrl } from '../support/addresses';
import { repositoryRoot } from '../support/config';

/** Covers the search debounce, layout measurements and image decoding. */
const RENDER_DELAY_MS = 500;

/** i18next shows a missing translation as its key, such as "form.postReview". */
const UNTRANSLATED_PATTERN = /^([a-z]\w+:)?[a-z]\w+(\.[a-z]\w+)+$|\{\{/m;

export const languages = ['en', 'fa'] as const;

export type Language = (typeof languages)[number];

/** Makes the API requests that match pathPattern stay pending, or fail with status 500. */
export async function interceptApi(page: Page, state: string, pathPattern = /./) {
  const matchesUrl = (url: URL) => url.origin === apiUrl && pathPattern.test(url.pathname);
  if (state === 'loading') {
    await page.route(matchesUrl, () => undefined);
  } else if (state === 'error') {
    await page.route(matchesUrl, route => route.fulfill({ status: 500, json: {} }));
  }
}

export async function waitUntilLoaded(page: Page) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: path.join(repositoryRoot, 'screenshots', `${name}.png`),
    animations: 'disabled',
    fullPage: true,
  });
}

/** Saves an English page in light and dark and a Persian one in light, and checks each. */
export async function captureVariants(page: Page, name: string, language: Language) {
  const colorSchemes = language === 'en' ? (['dark', 'light'] as const) : (['light'] as const);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${language === 'en' ? colorScheme : 'persian'}`);
    expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
  }
  expect.soft(await page.locator('body').innerText()).not.toMatch(UNTRANSLATED_PATTERN);
}
