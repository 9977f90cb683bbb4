import type { Session } from '@dorobar/shared/api';
import type { Page } from '@playwright/test';
import { fetchPlace } from './support/content';
import { clickTab, getButton, getVisibleText } from './support/locators';
import { callApi } from './support/server';
import { expect, test } from './support/test';

const english = {
  reviewText: 'Crisp tahchin and fresh bread.',
  write: 'Write a review',
  fourStars: '4 out of 5 stars',
  textField: 'Your review',
  addPhotos: 'Add photos',
  library: 'Choose from library',
  photoCount: '2 of 5',
  post: 'Post review',
  secondPhoto: 'Photo 2 of 2',
};

const persian: typeof english = {
  reviewText: 'ته‌چین برشته بود و نان تازه و داغ.',
  write: 'نوشتن نظر',
  fourStars: '۴ از ۵ ستاره',
  textField: 'نظر شما',
  addPhotos: 'افزودن عکس',
  library: 'انتخاب از گالری',
  photoCount: '۲ از ۵',
  post: 'ثبت نظر',
  secondPhoto: 'عکس ۲ از ۲',
};

/** A PNG file cut from a screenshot. */
async function createImageFile(page: Page, height: number) {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 300, height } });
  return { name: `photo-${height}.png`, mimeType: 'image/png', buffer };
}

/** Posts a 4-star review with 2 photos from Place, and waits until the server has all three. */
async function postReview(page: Page, labels = english) {
  await getButton(page, labels.write).click();
  await page.getByRole('radio', { name: labels.fourStars }).click();
  await page.getByRole('textbox', { name: labels.textField }).fill(labels.reviewText);
  const files = [await createImageFile(page, 200), await createImageFile(page, 400)];
  await getButton(page, labels.addPhotos).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, labels.library).click();
  await (await fileChooser).setFiles(files);
  await expect(getVisibleText(page, labels.photoCount)).toBeVisible();
  await getButton(page, labels.post).click();
  await expect(page.getByTestId('review').getByLabel(labels.secondPhoto)).toBeVisible();
}

async function openProfile(page: Page) {
  await getButton(page, 'Back').click();
  await clickTab(page, 'Profile');
}

test('acceptance 4: a 4-star review of 30 characters with 2 photos earns 20 points', async ({
  area,
  openApp,
}) => {
  const place = await area.createPlace({ name: 'Review Cafe' });
  const session = await area.createMember();
  expect([session.user.points, english.reviewText.length]).toEqual([0, 30]);
  const page = await openApp({ session, path: `/places/${place.id}` });

  await postReview(page);

  await expect(page.getByTestId('review')).toContainText(english.reviewText);
  await expect(page.getByTestId('rating-overview')).toContainText('1 review');
  expect(await fetchPlace(place.id)).toMatchObject({
    ratingAvg: 4,
    ratingCount: place.ratingCount + 1,
  });
  await openProfile(page);
  await expect(page.getByTestId('profile-points')).toHaveText('20');
});

test('acceptance 5: deleting the review removes it, its photos and its points', async ({
  area,
  openApp,
}) => {
  const place = await area.createPlace({ name: 'Review Cafe' });
  const page = await openApp({ session: await area.createMember(), path: `/places/${place.id}` });
  await postReview(page);
  const { photos } = await fetchPlace(place.id);

  await getButton(page, 'Options for the review by Test Member').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete your review?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getVisibleText(page, 'Be the first to review.')).toBeVisible();
  await expect(page.getByLabel(english.secondPhoto)).toHaveCount(0);
  const photoResponses = await Promise.all(photos.map(({ url }) => fetch(url)));
  expect(photoResponses.map(({ status }) => status)).toEqual([404, 404]);
  await openProfile(page);
  await expect(page.getByTestId('profile-points')).toHaveText('0');
});

test('acceptance 9: the owner’s reply shows under the review for all users', async ({
  area,
  openApp,
}) => {
  const owner = await area.createMember();
  const author = await area.createMember();
  const place = await area.createPlace({ name: 'Reply Cafe', ownerId: owner.user.id });
  await callApi(
    'POST',
    '/reviews',
    { placeId: place.id, rating: 4, text: english.reviewText },
    author,
  );
  const openPlace = (session?: Session) => openApp({ session, path: `/places/${place.id}` });
  const ownerPage = await openPlace(owner);

  await getButton(ownerPage, 'Reply').click();
  await ownerPage.getByRole('textbox', { name: 'Your reply' }).fill('Thank you for coming!');
  await getButton(ownerPage, 'Post reply').click();

  const expectedText = /fresh bread\..*Reply from the owner.*Thank you for coming!/;
  await expect(ownerPage.getByTestId('review')).toContainText(expectedText);
  for (const page of [await openPlace(author), await openPlace()]) {
    await expect(page.getByTestId('review')).toContainText(expectedText);
  }
});

test('a review is posted in Persian, and its photos swipe from left to right', async ({
  area,
  openApp,
}) => {
  const place = await area.createPlace({ name: 'کافه نارنج' });
  const session = await area.createMember({ displayName: 'دارا', language: 'fa' });
  const page = await openApp({ session, device: { language: 'fa' }, path: `/places/${place.id}` });

  await postReview(page, persian);
  await expect(page.getByTestId('review')).toContainText(persian.reviewText);
  await expect(page.getByTestId('rating-overview')).toContainText('۴٫۰');

  await page.getByTestId('review').getByLabel('عکس ۱ از ۲').click();
  await expect(getVisibleText(page, '۱ از ۲')).toBeVisible();
  await page.mouse.move(40, 400);
  await page.mouse.down();
  await page.mouse.move(340, 400, { steps: 30 });
  await page.mouse.up();
  await expect(getVisibleText(page, '۲ از ۲')).toBeVisible();
});
