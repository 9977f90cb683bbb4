import type { DiaryEntryList, Session } from '@dorobar/shared/api';
import { clickTab, getVisibleText } from './support/locators';
import { listDeviceEvents } from './support/preview';
import { callApi } from './support/server';
import { expect, test } from './support/test';

async function listCheckIns(session: Session) {
  return (await callApi<DiaryEntryList>('GET', '/me/checkins', undefined, session)).items;
}

test('acceptance 6: a check-in from 1 km away is refused', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'Distant Cafe', distanceMeters: 1000 });
  const session = await area.createMember();
  const page = await openApp({ session, path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(getVisibleText(page, 'You need to be at the place to check in.')).toBeVisible();
  expect(await listCheckIns(session)).toEqual([]);
});

test('acceptance 7: a second check-in on the same day awards no points', async ({
  area,
  openApp,
}) => {
  const place = await area.createPlace({ name: 'Daily Cafe' });
  const session = await area.createMember();
  await callApi('POST', '/checkins', { placeId: place.id, ...area.center }, session);
  const page = await openApp({ session, path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(getVisibleText(page, 'Already checked in today')).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByTestId('diary-entry')).toHaveText([/Daily Cafe/]);
  await expect(getVisibleText(page, /^Today$/)).toBeVisible();
  await expect(page.getByTestId('profile-points')).toHaveText(/^2(\D|$)/);
  expect(await callApi('GET', '/me', undefined, session)).toMatchObject({ points: 2 });
});

test('acceptance 12: only a food place has a Menu section', async ({ area, openApp }) => {
  const owner = await area.createMember();
  const restaurant = await area.createPlace({
    name: 'Saffron',
    categoryId: 'restaurant',
    ownerId: owner.user.id,
  });
  const gym = await area.createPlace({ name: 'Iron Gym', categoryId: 'gym' });
  const menuItems = [
    { name: 'Tahchin', price: 4_200_000 },
    { name: 'Doogh', price: 450_000 },
  ];
  await callApi('PUT', `/businesses/${restaurant.id}/menu`, { menuItems }, owner);

  const page = await openApp({ path: `/places/${restaurant.id}` });

  await expect(page.getByRole('heading', { name: 'Menu' })).toBeVisible();
  await expect(page.getByTestId('menu-item')).toHaveText([
    /Tahchin.*4,200,000 rial/,
    /Doogh.*450,000 rial/,
  ]);
  await page.goto(`/places/${gym.id}`);
  await expect(page.getByRole('heading', { name: 'Getting there' })).toBeVisible();
  await expect(getVisibleText(page, /^Menu$/)).toHaveCount(0);
});

test('a member checks in and shares the visit in Persian', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'کافه پنجره' });
  const session = await area.createMember({ sharesCheckIns: false });
  const page = await openApp({ session, device: { language: 'fa' }, path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'اعلام حضور' }).click();
  await page.getByRole('dialog').getByRole('switch').click();

  await expect(page.getByRole('dialog')).toContainText('اولین حضور شما در کافه پنجره');
  await expect(page.getByRole('dialog')).toContainText(/۲.*امتیاز/);
  await expect.poll(() => listCheckIns(session)).toMatchObject([{ isShared: true }]);
});

test('the tabs scroll to a section and follow the scroll', async ({ area, openApp }) => {
  const place = await area.createPlace({ name: 'Long Page Cafe' });
  const page = await openApp({ path: `/places/${place.id}` });
  const selectedTab = page.getByRole('tab', { selected: true });

  await clickTab(page, 'Photos');

  await expect(selectedTab).toHaveText('Photos');
  await expect(selectedTab).toBeInViewport();
  await page.getByTestId('place-page').hover();
  await page.mouse.wheel(0, -5000);
  await expect(selectedTab).toHaveText('Overview');
});

test('Ride passes the name to the configured provider unchanged', async ({ area, openApp }) => {
  const name = 'چای & Cake (#1)';
  const place = await area.createPlace({ name });
  const page = await openApp({ path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'Ride' }).click();

  const listNicknames = async () =>
    (await listDeviceEvents(page, 'link')).map(url =>
      new URL(url).searchParams.get('dropoff[nickname]'),
    );
  await expect.poll(listNicknames).toEqual([name]);
});
