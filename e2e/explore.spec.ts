import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from './support/locators';
import { updateDevice } from './support/preview';
import { callApi, repeatDaily, type TestArea } from './support/server';
import { expect, test } from './support/test';

const getRows = (page: Page) => page.getByTestId('place-row').filter({ visible: true });

/** Compares the rows from top to bottom. FlashList recycles rows, so document order can differ. */
async function expectRows(page: Page, expected: RegExp[]) {
  const listRowTexts = () =>
    getRows(page).evaluateAll(rows =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(row => row.textContent),
    );
  await expect.poll(listRowTexts).toEqual(expected.map(pattern => expect.stringMatching(pattern)));
}

async function postReview(area: TestArea, placeId: string, rating: number) {
  const input = { placeId, rating, text: 'A review that is long enough to post.' };
  await callApi('POST', '/reviews', input, await area.createMember());
}

/** Types with the keyboard, so that a loss of focus loses characters. */
async function typeSearch(page: Page, text: string) {
  await page.getByRole('searchbox').click();
  await page.keyboard.type(text);
}

test('acceptance 1: the Cafe chip lists nearby cafes by distance with their open state', async ({
  area,
  openApp,
}) => {
  const alwaysOpen = repeatDaily('00:00', '00:00');
  const alwaysClosed = repeatDaily('09:00', '17:00', true);
  await area.createPlace({ name: 'Far Cafe', distanceMeters: 1_900, hours: alwaysOpen });
  await area.createPlace({ name: 'Near Cafe', distanceMeters: 200, hours: alwaysOpen });
  await area.createPlace({ name: 'Middle Cafe', distanceMeters: 900, hours: alwaysClosed });
  await area.createPlace({ name: 'Iron Gym', categoryId: 'gym' });
  const page = await openApp();

  await page.getByRole('radio', { name: 'Cafe' }).click();

  await expectRows(page, [
    /Near Cafe.*200 m.*Open/,
    /Middle Cafe.*900 m.*Closed/,
    /Far Cafe.*1\.9 km.*Open/,
  ]);
});

test('acceptance 2: with location denied, results center on the picked neighborhood', async ({
  area,
  openApp,
}) => {
  await area.createPlace({ name: 'Corner Cafe', distanceMeters: 400 });
  const position = { ...area.getPoint(2_000), accuracyMeters: 10 };
  const page = await openApp({ device: { locationPermission: 'blocked', position } });
  await expect(page.getByRole('heading', { name: 'Choose a neighborhood' })).toBeVisible();

  await typeSearch(page, area.name);
  await page.getByRole('button', { name: area.name }).click();

  await expectRows(page, [/Corner Cafe.*400 m/]);
  await expect(page.getByRole('button', { name: 'Change area' })).toHaveText(area.name);
});

test('corrects a typo and keeps the focus in the search field', async ({ area, openApp }) => {
  await area.createPlace({ name: 'Saffron House' });
  await area.createPlace({ name: 'Corner Cafe' });
  const page = await openApp();

  await typeSearch(page, 'safron');

  await expect(page.getByText('Showing results for “saffron”')).toBeVisible();
  await expectRows(page, [/Saffron House/]);
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('finds a restaurant by a menu item and shows the dish', async ({ area, openApp }) => {
  const menuItems = [{ name: 'Fesenjan', price: 4_000_000 }];
  await area.createPlace({ name: 'Garden Kitchen', categoryId: 'restaurant', menuItems });
  await area.createPlace({ name: 'Corner Cafe' });
  const page = await openApp();

  await typeSearch(page, 'fesenjan');

  await expectRows(page, [/Garden Kitchen.*On the menu: Fesenjan/]);
});

test('"pharmacy" finds a pharmacy with a Persian name', async ({ area, openApp }) => {
  await area.createPlace({ name: 'داروخانه دکتر امینی', categoryId: 'pharmacy' });
  await area.createPlace({ name: 'Corner Cafe' });
  const page = await openApp();

  await typeSearch(page, 'pharmacy');

  await expectRows(page, [/داروخانه دکتر امینی/]);
});

test('sorts by rating', async ({ area, openApp }) => {
  const nearPlace = await area.createPlace({ name: 'Near Cafe', distanceMeters: 100 });
  const farPlace = await area.createPlace({ name: 'Far Cafe', distanceMeters: 900 });
  await postReview(area, nearPlace.id, 2);
  await postReview(area, farPlace.id, 5);
  const page = await openApp();
  await expectRows(page, [/Near Cafe/, /Far Cafe/]);

  await page.getByRole('button', { name: 'Nearest' }).click();
  await page.getByRole('button', { name: 'Top rated' }).click();

  await expectRows(page, [/Far Cafe/, /Near Cafe/]);
});

test('offers recent searches and viewed places in the empty field', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'Juniper Cafe' });
  await area.createPlace({ name: 'Corner Cafe' });
  const page = await openApp();
  await typeSearch(page, 'juniper');
  await expect(getRows(page)).toHaveCount(1);
  await getRows(page).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('searchbox').clear();

  await expect(getButton(page, 'juniper')).toBeVisible();
  await page.getByRole('button', { name: 'Juniper Cafe' }).click();
  await expect(page).toHaveURL(`/places/${place.id}`);
});

test('a saved place is readable after an offline restart', async ({ area, openApp }) => {
  const menuItems = [{ name: 'Cardamom tea', price: 900_000 }];
  const place = await area.createPlace({ name: 'Corner Cafe', menuItems });
  const page = await openApp({ session: await area.createMember(), path: `/places/${place.id}` });
  await page.getByRole('button', { name: 'Save place' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await getButton(page, 'Saved places').click();
  await expect(page.getByRole('button', { name: 'Remove Corner Cafe' })).toBeVisible();

  await updateDevice(page, { isOnline: false });
  await page.goto('/');
  await getButton(page, 'Saved places').click();

  await expect(page.getByRole('button', { name: 'Remove Corner Cafe' })).toBeVisible();
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await getRows(page).click();
  await expect(getVisibleText(page, 'Cardamom tea')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove from saved places' })).toBeVisible();
});

test('shows popular places until a filter is set', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'Busy Cafe' });
  await area.createPlace({ name: 'Quiet Cafe' });
  await postReview(area, place.id, 5);
  await postReview(area, place.id, 4);
  const page = await openApp();
  await expect(page.getByTestId('popular-place')).toHaveText([/Busy Cafe.*2 visits this week/]);

  await page.getByRole('radio', { name: 'Cafe' }).click();

  await expect(page.getByText('Popular with neighbors')).toBeHidden();
});

test('searches in Persian, with Arabic letter variants', async ({ area, openApp }) => {
  const place = await area.createPlace({
    name: 'کیک یزدی',
    categoryId: 'bakery',
    distanceMeters: 250,
  });
  await area.createPlace({ name: 'کافه پنجره' });
  const page = await openApp({ device: { language: 'fa' } });

  await typeSearch(page, 'كيك يزدي');

  await expectRows(page, [/کیک یزدی.*۲۵۰ متر.*نانوایی/]);
  await getRows(page).click();
  await expect(page).toHaveURL(`/places/${place.id}`);
});
