import type { Correction, PlaceDetail } from '@dorobar/shared/api';
import type { Page } from '@playwright/test';
import { fetchPlace } from './support/content';
import { clickButtons, fillField, getVisibleText, selectOption } from './support/locators';
import { listDeviceEvents } from './support/preview';
import { callApi, repeatDaily } from './support/server';
import { test as baseTest, expect } from './support/test';

/** An approved cafe, and its owner's app on Manage business. */
const test = baseTest.extend<{ business: { page: Page; place: PlaceDetail } }>({
  business: async ({ area, openApp }, use) => {
    const session = await area.createMember();
    const place = await area.createPlace({
      name: 'Cafe Toranj',
      ownerId: session.user.id,
      hours: repeatDaily('09:00', '17:00'),
      menuItems: [
        { name: 'Tea', price: 300_000 },
        { name: 'Cake', price: 900_000 },
      ],
    });
    await use({ place, page: await openApp({ session, path: `/businesses/${place.id}` }) });
  },
});

test('an edited menu is stored in its new order', async ({ business: { page, place } }) => {
  await clickButtons(page, /^Menu/);
  await clickButtons(page, /^Tea/);
  await fillField(page, 'Price (rial)', '350,000');
  await clickButtons(page, 'Add item');
  await fillField(page, 'Item name', 'Latte');
  await fillField(page, 'Price (rial)', '۱۲۰۰۰۰۰');
  await clickButtons(page, /^Cake/);
  await clickButtons(page, 'Delete');
  await clickButtons(page, 'Delete item');
  await clickButtons(page, 'Move Latte up');
  await expect(page.getByTestId('menu-item')).toHaveText([
    'Latte1,200,000 rial',
    'Tea350,000 rial',
  ]);

  await clickButtons(page, 'Save');

  await expect(getVisibleText(page, 'Menu saved')).toBeVisible();
  expect((await fetchPlace(place.id)).menuItems).toMatchObject([
    { name: 'Latte', price: 1_200_000 },
    { name: 'Tea', price: 350_000 },
  ]);
});

test('edited hours are stored with split shifts and a closed day', async ({
  business: { page, place },
}) => {
  await clickButtons(page, /^Opening hours/);
  await clickButtons(page, /^Saturday/);
  await clickButtons(page, 'Closes: pick a time');
  await selectOption(page, '13:30');
  await clickButtons(page, 'Add a shift');
  await fillField(page, 'Opens', '۱۸');
  await fillField(page, 'Closes', '130');
  await expect(getVisibleText(page, 'next day')).toBeVisible();
  await clickButtons(page, 'Copy to all days');
  await clickButtons(page, /^Friday/);
  await selectOption(page, 'Closed');

  await clickButtons(page, 'Save');

  await expect(getVisibleText(page, 'Changes saved')).toBeVisible();
  expect((await fetchPlace(place.id)).hours).toMatchObject([
    ...[0, 1, 2, 3, 4, 5].flatMap(weekday => [
      { weekday, opens: '09:00', closes: '13:30', closed: false },
      { weekday, opens: '18:00', closes: '01:30', closed: false },
    ]),
    { weekday: 6, closed: true },
  ]);
});

test('a temporary closure lasts until the owner reopens', async ({
  business: { page, place },
  request,
}) => {
  await clickButtons(page, /^Temporary closure/);
  await selectOption(page, 'In a week');
  await clickButtons(page, /^Close until/);

  await expect(getVisibleText(page, 'Marked as temporarily closed')).toBeVisible();
  expect(
    await (
      await request.get(String(place.pageUrl), { headers: { 'Accept-Language': 'en' } })
    ).text(),
  ).toContain('Temporarily closed');

  await clickButtons(page, /Closed, reopens/);
  await clickButtons(page, 'Reopen now');

  await expect(getVisibleText(page, 'For holidays, repairs or a break')).toBeVisible();
  expect((await fetchPlace(place.id)).reopensOn).toBeUndefined();
});

test('the 30-day figures count a check-in, a review and a save', async ({
  area,
  business: { page, place },
}) => {
  const customer = await area.createMember();
  await callApi('POST', '/checkins', { placeId: place.id, ...area.center }, customer);
  await callApi(
    'POST',
    '/reviews',
    { placeId: place.id, rating: 4, text: 'Good coffee and a quiet room.' },
    customer,
  );
  await callApi('PUT', `/me/saved-places/${place.id}`, undefined, customer);

  await page.reload();

  for (const figure of ['Check-ins: 1', 'Reviews: 1', 'Rating: 4.0', 'Saves: 1']) {
    await expect(page.getByLabel(figure, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Check-ins per day' })).toBeVisible();
  await expect(getVisibleText(page, '1 waiting for a reply')).toBeVisible();
});

test('the QR code and the printable poster load', async ({
  business: { page, place },
  request,
}) => {
  await clickButtons(page, 'Web page');
  await clickButtons(page, /^Printable poster/);

  await expect(page.getByAltText('QR code of your web page')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect(await listDeviceEvents(page, 'link')).toEqual([`${place.pageUrl}/qr`]);
  await expect(await request.get(`${place.pageUrl}/qr`)).toBeOK();
});

test('a member adds missing hours as a correction', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'Aftab Bakery' });
  const moderator = await area.createMember({ role: 'moderator' });
  const page = await openApp({ session: await area.createMember(), path: `/places/${place.id}` });
  await clickButtons(page, 'Add hours');
  await fillField(page, 'Opens', '6');
  await fillField(page, 'Closes', '2130');
  await clickButtons(page, 'Copy to all days');
  const response = page.waitForResponse(
    candidate => candidate.url().endsWith('/corrections') && candidate.status() === 201,
  );

  await clickButtons(page, 'Send suggestion');

  await expect(getVisibleText(page, 'Thank you!')).toBeVisible();
  const correction: Correction = await (await response).json();
  await callApi('POST', `/moderation/corrections/${correction.id}/apply`, undefined, moderator);
  expect((await fetchPlace(place.id)).hours).toEqual(repeatDaily('06:00', '21:30'));
});
