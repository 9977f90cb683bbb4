import type { Page } from '@playwright/test';
import { defaultDeviceSettings } from '../../apps/mobile/dev/fakes/device';
import { resources } from '../../apps/mobile/src/locales';
import { updateDevice } from '../support/preview';
import type { TestArea } from '../support/server';
import { test } from '../support/test';
import {
  captureVariants,
  interceptApi,
  languages,
  saveScreenshot,
  waitUntilLoaded,
} from './capture';
import { createEmptyDataset, createLongDataset, loadDemoDataset } from './datasets';
import { discoveryScreens } from './screens/discovery';
import { memberScreens } from './screens/member';
import { ownerScreens } from './screens/owner';
import type { Screen, State } from './screens/types';

const TAB_NAMES = ['Explore', 'Map', 'Neighborhood', 'Inbox', 'Profile'];

/** The largest scale that no maxFontSizeMultiplier limits, because a browser ignores that prop. */
const LARGE_TEXT_SCALE = 1.3;

/** Returns the records of a state, and a device position beside them. */
async function prepareState(state: State, area: TestArea) {
  if (state !== 'empty' && state !== 'long') {
    return { dataset: await loadDemoDataset(), position: defaultDeviceSettings.position };
  }
  const createDataset = state === 'empty' ? createEmptyDataset : createLongDataset;
  return {
    dataset: await createDataset(area),
    position: { ...area.getPoint(120), accuracyMeters: 10 },
  };
}

async function openRoute(page: Page, route: Screen['route'], params: object) {
  const payload = TAB_NAMES.includes(route)
    ? { name: 'Tabs', params: { screen: route, params } }
    : { name: route, params };
  await page.waitForFunction(() => window.previewNavigation?.isReady());
  await page.evaluate(action => window.previewNavigation?.dispatch(action), {
    type: 'NAVIGATE',
    payload,
  });
}

function scaleText(page: Page, scale: number) {
  return page
    .locator('main :is([dir=auto], span):not([role=tablist] a *)')
    .evaluateAll((elements, factor) => {
      for (const element of elements) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${factor})`;
        element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }, scale);
}

async function captureSizes(page: Page, name: string) {
  await page.setViewportSize({ width: 430, height: 932 });
  await saveScreenshot(page, `${name}.430`);
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, `${name}.320`);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}.320-large-text`);
}

for (const screen of [...discoveryScreens, ...memberScreens, ...ownerScreens]) {
  for (const state of screen.states ?? ['filled']) {
    for (const language of languages) {
      test(`${screen.name} ${state} ${language}`, async ({ area, openApp }) => {
        const { dataset, position } = await prepareState(state, area);
        const params = (await screen.getParams?.(dataset, area)) ?? { placeId: dataset.place.id };
        const page = await openApp({
          session: state === 'signedOut' ? undefined : dataset[screen.account ?? 'member'],
          device: { position, language, ...screen.device },
          preparePage: newPage => interceptApi(newPage, state),
        });

        await openRoute(page, screen.route, params);
        if (state === 'offline') {
          await waitUntilLoaded(page);
          await updateDevice(page, { isOnline: false });
          await page.goto('/');
          await openRoute(page, screen.route, params);
        }
        if (state !== 'loading') {
          await waitUntilLoaded(page);
        }
        await screen.performSteps?.(page, resources[language]);

        const name = `app/${screen.name}.${state}`;
        await captureVariants(page, name, language);
        if (language === 'en' && (state === 'filled' || state === 'long')) {
          await captureSizes(page, name);
        }
      });
    }
  }
}
