import type { Page } from '@playwright/test';
import { sectionNames } from '../../apps/console/src/sections';
import { test } from '../support/console';
import {
  captureVariants,
  interceptApi,
  languages,
  saveScreenshot,
  waitUntilLoaded,
} from './capture';
import { createDemoSession, loadDemoDataset } from './datasets';

const STATES = ['filled', 'empty', 'loading', 'error', 'offline'] as const;
const LIST_PATH_PATTERN = /\/moderation\/(?!summary)/;

/** Buttons of the Places section that open a dialog or a form, in both languages. */
const placeButtons = { hide: /^(Hide|پنهان کردن)$/, edit: /^(Edit|ویرایش)$/ };

async function applyState(page: Page, state: (typeof STATES)[number]) {
  await interceptApi(page, state, LIST_PATH_PATTERN);
  if (state === 'empty') {
    const json = { items: [], nextCursor: null };
    await page.route(LIST_PATH_PATTERN, route => route.fulfill({ json }));
  } else if (state === 'offline') {
    await page.route(LIST_PATH_PATTERN, route => route.abort());
  }
  await page.reload();
}

for (const locale of languages) {
  for (const section of sectionNames) {
    for (const state of STATES) {
      test(`${section} ${state} ${locale}`, async ({ openConsole }) => {
        const session = await createDemoSession('moderator');
        const page = await openConsole(section, { session, locale });

        await applyState(page, state);
        await page.getByRole('navigation').waitFor();
        if (state !== 'loading') {
          await waitUntilLoaded(page);
        }

        await captureVariants(page, `console/${section}.${state}`, locale);
        if (locale === 'en' && state === 'filled') {
          await page.setViewportSize({ width: 320, height: 640 });
          await saveScreenshot(page, `console/${section}.${state}.320`);
        }
      });
    }
  }

  for (const [action, name] of Object.entries(placeButtons)) {
    test(`${action} place ${locale}`, async ({ openConsole }) => {
      const { place } = await loadDemoDataset();
      const page = await openConsole(`places/${place.id}`, { locale });
      await page.getByRole('button', { name }).click();
      await captureVariants(page, `console/${action}-place.filled`, locale);
    });
  }

  test(`sign-in ${locale}`, async ({ openConsole }) => {
    const page = await openConsole('', { session: null, locale });
    await page.getByRole('textbox').waitFor();
    await captureVariants(page, 'console/sign-in.signedOut', locale);
  });

  test(`access denied ${locale}`, async ({ openConsole }) => {
    const page = await openConsole('', { session: await createDemoSession('member'), locale });
    await page.getByText('member@dorobar.test').waitFor();
    await captureVariants(page, 'console/access-denied.error', locale);
  });
}
