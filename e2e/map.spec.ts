import { getVisibleText } from './support/locators';
import { updateDevice } from './support/preview';
import { callApi } from './support/server';
import { expect, test } from './support/test';

test('acceptance 3: the Nearest toggle lists the closest place first', async ({
  area,
  openApp,
}) => {
  const farthestPlace = await area.createPlace({ name: 'Cafe 700', distanceMeters: 700 });
  for (const distanceMeters of [380, -580, 60, -260]) {
    await area.createPlace({ name: `Cafe ${Math.abs(distanceMeters)}`, distanceMeters });
  }
  const review = { placeId: farthestPlace.id, rating: 5, text: 'Well worth the longer walk.' };
  await callApi('POST', '/reviews', review, await area.createMember());
  const page = await openApp({ path: '/map' });
  const rows = page.getByTestId('place-row').filter({ visible: true });
  await expect(page.getByTestId('map-pin')).toHaveCount(5);
  await expect(rows.first()).toContainText('Cafe 700');

  await page.getByRole('switch', { name: 'Nearest' }).click();

  // The list recycles its elements, so the document order is not the visual order.
  const listRowTexts = () =>
    rows.evaluateAll(elements =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(element => (element as HTMLElement).innerText.split('\n')[0]),
    );
  await expect
    .poll(listRowTexts)
    .toEqual(['Cafe 60', 'Cafe 260', 'Cafe 380', 'Cafe 580', 'Cafe 700']);
});

test('a cluster zooms in to pins whose preview card opens Place', async ({ area, openApp }) => {
  await area.createPlace({ name: 'Arcade Cafe', distanceMeters: 100 });
  await area.createPlace({ name: 'Arcade Gym', categoryId: 'gym', distanceMeters: 100 });
  const page = await openApp({ path: '/map' });

  await page.getByTestId('map-cluster').click();
  await expect(page.getByTestId('map-pin')).toHaveCount(2);
  // The two pins overlap, so either can receive the click.
  await page.getByTestId('map-pin').first().click({ force: true });
  await page
    .getByTestId('place-preview')
    .getByText(/Arcade/)
    .click();

  await expect(page.getByRole('heading', { name: /Arcade/ })).toBeVisible();
});

test('pins stay on the map when its tiles fail', async ({ area, openApp }) => {
  await area.createPlace({ name: 'Corner Cafe', distanceMeters: 100 });
  const page = await openApp({ path: '/map' });
  await expect(page.getByTestId('map-pin')).toBeVisible();

  await updateDevice(page, { areMapTilesFailing: true });

  await expect(getVisibleText(page, 'The map is offline')).toBeVisible();
  await expect(page.getByTestId('map-pin')).toBeVisible();
});

test('a cold start with no network shows the cached pins', async ({ area, openApp }) => {
  await area.createPlace({ name: 'Corner Cafe', distanceMeters: 100 });
  const page = await openApp({ path: '/map' });
  await expect(page.getByTestId('map-pin')).toBeVisible();

  await updateDevice(page, { isOnline: false });
  await page.reload();

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(page.getByTestId('map-pin')).toBeVisible();
});
