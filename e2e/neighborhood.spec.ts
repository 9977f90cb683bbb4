import type { Session } from '@dorobar/shared/api';
import { clickTab } from './support/locators';
import { callApi, type TestArea } from './support/server';
import { expect, test } from './support/test';

/** Each review earns 10 points in area. */
async function createReviews(area: TestArea, session: Session, reviewCount: number) {
  for (let index = 0; index < reviewCount; index++) {
    const { id: placeId } = await area.createPlace({ name: `Cafe ${index}` });
    await callApi(
      'POST',
      '/reviews',
      { placeId, rating: 4, text: 'Friendly staff and fair prices.' },
      session,
    );
  }
}

test('acceptance 11: the leaderboard orders 30 before 10 and pins the own row', async ({
  area,
  openApp,
}) => {
  const session = await area.createMember({ displayName: 'Dara' });
  await createReviews(area, session, 1);
  await createReviews(area, await area.createMember({ displayName: 'Sara' }), 3);
  const page = await openApp({ session, path: '/neighborhood' });

  await clickTab(page, 'Leaderboard');

  await expect(page.getByTestId('leaderboard-entry')).toContainText([
    /1\s*Sara\s*30 points/,
    /2\s*Dara\s*10 points/,
  ]);
  await expect(page.getByTestId('own-rank')).toHaveText(/^2.*You.*10$/);
  await expect(page.getByTestId('own-rank')).toBeInViewport({ ratio: 1 });
});

test('a visitor opens Place from a shared check-in in the feed', async ({ area, openApp }) => {
  const session = await area.createMember({ displayName: 'Arash', sharesCheckIns: true });
  const place = await area.createPlace({ name: 'Corner Cafe' });
  await callApi('POST', '/checkins', { placeId: place.id, ...area.center }, session);
  const page = await openApp({ path: '/neighborhood' });

  await page.getByRole('button', { name: 'Arash checked in' }).click();

  await expect(page).toHaveURL(`/places/${place.id}`);
});
