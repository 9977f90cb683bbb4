import { listSeriousViolations } from './support/accessibility';
import { apiUrl } from './support/addresses';
import { expect, test } from './support/console';
import { createReview, uploadPlacePhoto } from './support/content';
import { callApi, repeatDaily, type TestArea } from './support/server';

const REVIEW_TEXT = 'Generous portions and quick service.';
const REPLY_TEXT = 'Thank you, come again.';

/** Creates a place with every part of the page, and returns the page's URL. */
async function createPublicPage(area: TestArea) {
  const owner = await area.createMember();
  const place = await area.createPlace({
    name: 'Narenj Kitchen',
    categoryId: 'restaurant',
    ownerId: owner.user.id,
    phone: '+982155500142',
    hours: repeatDaily('00:00', '00:00'),
  });
  await uploadPlacePhoto(place.id, owner);
  const menuItems = [{ name: 'Tahchin', price: 4_200_000 }];
  await callApi('PUT', `/businesses/${place.id}/menu`, { menuItems }, owner);
  const review = await createReview(place.id, await area.createMember(), REVIEW_TEXT);
  await callApi('POST', `/reviews/${review.id}/reply`, { text: REPLY_TEXT }, owner);
  return `${apiUrl}/b/${place.slug}`;
}

test.describe('with JavaScript off', () => {
  test.use({ javaScriptEnabled: false });

  test('the public page shows the whole listing', async ({ area, page }) => {
    await page.goto(await createPublicPage(area));

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Narenj Kitchen');
    for (const text of ['Open 24 hours', 'Tahchin', '4,200,000', REVIEW_TEXT, REPLY_TEXT]) {
      await expect(page.getByText(text).first()).toBeVisible();
    }
    await expect(page.getByRole('img', { name: 'Narenj Kitchen' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute(
      'href',
      'tel:+982155500142',
    );
  });

  test('the public page switches to Persian', async ({ area, page }) => {
    await page.goto(await createPublicPage(area));

    await page.getByRole('link', { name: 'فارسی' }).click();

    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(page.getByText('تومان')).toBeVisible();
  });
});

test('the public page makes no third-party request', async ({ area, page }) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(await createPublicPage(area), { waitUntil: 'networkidle' });

  expect([...origins]).toEqual([apiUrl]);
});

for (const language of ['en', 'fa']) {
  test(`the public page passes axe in ${language}, light and dark`, async ({ area, page }) => {
    await page.goto(`${await createPublicPage(area)}?lang=${language}`);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
