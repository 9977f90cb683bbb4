import type { Page } from '@playwright/test';
import { clickButtons, clickTab } from '../../support/locators';
import { allStates, listStates, type Screen } from './types';

const locationIssues: Record<string, Screen['device']> = {
  unrequested: { locationPermission: 'denied' },
  blocked: { locationPermission: 'blocked' },
  approximate: { locationPermission: 'approximate' },
  'services-off': { locationSignal: 'servicesOff' },
  timeout: { locationSignal: 'timeout' },
  outside: { position: { lat: 80, lng: 0, accuracyMeters: 10 } },
};

const searchQueries = { dish: 'tahchin', typo: 'pharmcy', unmatched: 'xylophone' };

function fillSearchField(page: Page, text: string) {
  return page.locator('main input').fill(text);
}

export const discoveryScreens: Screen[] = [
  { name: 'explore', route: 'Explore', states: allStates },
  ...Object.entries(locationIssues).map(([issue, device]): Screen => ({
    name: `location-${issue}`,
    route: 'Explore',
    states: ['signedOut'],
    device,
  })),
  ...Object.entries(searchQueries).map(([kind, query]): Screen => ({
    name: `search-${kind}`,
    route: 'Explore',
    performSteps: page => fillSearchField(page, query),
  })),
  {
    name: 'search-recents',
    route: 'Explore',
    async performSteps(page, { common }) {
      await fillSearchField(page, 'cafe');
      await page.keyboard.press('Enter');
      await page.getByTestId('place-row').first().click();
      await clickButtons(page, common.actions.back);
      await fillSearchField(page, '');
    },
  },
  {
    name: 'search-area',
    route: 'Explore',
    performSteps: (page, { explore }) => page.getByText(explore.area.device).click(),
  },
  { name: 'saved-places', route: 'SavedPlaces', states: allStates },
  { name: 'map', route: 'Map', states: listStates },
  {
    name: 'map-preview-card',
    route: 'Map',
    states: ['long'],
    performSteps: page => page.getByTestId('map-pin').click(),
  },
  {
    name: 'map-no-places',
    route: 'Map',
    states: ['empty'],
    performSteps: (page, { common }) =>
      page.getByRole('radio', { name: common.categories.restaurant }).click(),
  },
  { name: 'map-failed-tiles', route: 'Map', device: { areMapTilesFailing: true } },
  { name: 'map-no-token', route: 'Map', device: { hasMapToken: false } },
  { name: 'place', route: 'Place', states: allStates },
  ...(['menu', 'reviews', 'photos'] as const).map((section): Screen => ({
    name: `place-${section}`,
    route: 'Place',
    states: section === 'menu' ? ['filled', 'long'] : ['filled', 'long', 'empty'],
    performSteps: (page, { place }) => clickTab(page, place.sections[section]),
  })),
  {
    name: 'place-transit',
    route: 'Place',
    performSteps: (page, { place }) => clickTab(page, place.sections.overview),
  },
  {
    name: 'photo-viewer',
    route: 'PhotoViewer',
    states: ['filled', 'empty', 'loading', 'error'],
    getParams: ({ place }) => ({ placeId: place.id, photoId: place.photos[0]?.id ?? '' }),
  },
];
