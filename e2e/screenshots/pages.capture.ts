import type { Page } from '@playwright/test';
import { apiUrl } from '../support/addresses';
import { test } from '../support/test';
import { captureVariants, languages, type Language } from './capture';
import { createEmptyDataset, createLongDataset, loadDemoDataset } from './datasets';

const staticPaths = {
  home: '/',
  rules: '/rules',
  privacy: '/privacy',
  'delete-account': '/delete-account',
  'not-found': '/b/unknown',
};

const datasetLoaders = {
  filled: loadDemoDataset,
  empty: createEmptyDataset,
  long: createLongDataset,
};

async function capturePage(page: Page, path: string, name: string, language: Language) {
  await page.goto(`${apiUrl}${path}?lang=${language}`);
  for (const width of [320, 1200]) {
    await page.setViewportSize({ width, height: 800 });
    await captureVariants(page, `pages/${name}.${width}`, language);
  }
}

for (const language of languages) {
  for (const [name, path] of Object.entries(staticPaths)) {
    test(`${name} ${language}`, ({ page }) => capturePage(page, path, name, language));
  }

  for (const [state, loadDataset] of Object.entries(datasetLoaders)) {
    test(`business ${state} ${language}`, async ({ page, area }) => {
      const { place } = await loadDataset(area);
      await capturePage(page, `/b/${place.slug}`, `business.${state}`, language);
    });
  }

  test(`poster ${language}`, async ({ page }) => {
    const { place } = await loadDemoDataset();
    await capturePage(page, `/b/${place.slug}/qr`, 'poster', language);
  });
}
