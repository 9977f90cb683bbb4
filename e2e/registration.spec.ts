import type { Page, Place } from '@dorobar/shared/api';
import { apiUrl } from './support/addresses';
import { expect, test } from './support/console';
import { searchPlaceNames } from './support/content';
import { clickButtons, fillField, getVisibleText, selectOption } from './support/locators';
import { callApi } from './support/server';

const BUSINESSES_PATH = '/profile?section=businesses';

test('acceptance 8: a registered business is pending and private until a moderator approves it', async ({
  area,
  openApp,
  openConsole,
}) => {
  const session = await area.createMember();
  const page = await openApp({ session, path: BUSINESSES_PATH });

  await clickButtons(page, 'Register your business');
  await fillField(page, 'Business name', 'Sangak House');
  await selectOption(page, 'Bakery');
  await clickButtons(page, 'Use my position');
  await fillField(page, 'Address', '12 Mehram St');
  await fillField(page, 'Phone', '۰۲۱۵۵۵۰۰۱۴۲');
  await fillField(page, 'Opens', '6');
  await fillField(page, 'Closes', '21');
  await clickButtons(page, 'Copy to all days', 'Submit for review', 'Done');

  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
  const { items } = await callApi<Page<Place>>('GET', '/me/businesses', undefined, session);
  const fetchPageStatus = async () => (await fetch(`${apiUrl}/b/${items[0].slug}`)).status;
  expect(await searchPlaceNames(area, 'Sangak')).toEqual([]);
  expect(await fetchPageStatus()).toBe(404);

  await clickButtons(await openConsole(`registrations/${items[0].id}`), 'Approve');

  await expect(getVisibleText(page, /^Approved$/)).toBeVisible();
  await expect((await openApp()).getByTestId('place-row')).toContainText('Sangak House');
  expect(await fetchPageStatus()).toBe(200);
});

test('registering a listed business offers to claim it', async ({ area, openApp }) => {
  await area.createPlace({ name: 'Cafe Docharkheh' });
  const page = await openApp({ session: await area.createMember(), path: BUSINESSES_PATH });
  await clickButtons(page, 'Register your business');
  await fillField(page, 'Business name', 'Docharkheh Cafe');

  await clickButtons(page, 'Use my position', /Cafe Docharkheh/);
  await fillField(page, 'How can we confirm it’s yours?', 'Call the shop and ask for Kian.');
  await clickButtons(page, 'Send claim', 'Go to My businesses');

  await expect(getVisibleText(page, 'Claim pending')).toBeVisible();
});
