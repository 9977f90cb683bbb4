import type { Claim, Correction } from '@dorobar/shared/api';
import { listSeriousViolations } from './support/accessibility';
import { consoleUrl } from './support/addresses';
import {
  activateByKeyboard,
  expect,
  getDetailPane,
  pressKeyUntilFocused,
  test,
} from './support/console';
import {
  createRegistration,
  createReview,
  createUniqueName,
  fetchPlace,
  searchPlaceNames,
  uploadPlacePhoto,
} from './support/content';
import { clickButtons, getButton } from './support/locators';
import { callApi, repeatDaily, type TestArea } from './support/server';

const SPAM_TEXT = 'Visit my shop for cheap watches, open all week.';

/** Creates a review with two reports, and returns its console path. */
async function createReportedReview(area: TestArea, placeId: string) {
  const review = await createReview(placeId, await area.createMember(), SPAM_TEXT);
  for (const reason of ['An advertisement', 'Not a real visit']) {
    const input = { targetType: 'review', targetId: review.id, reason };
    await callApi('POST', '/reports', input, await area.createMember());
  }
  return `reports/review-${review.id}`;
}

async function createClaim(area: TestArea, placeId: string) {
  const claimant = await area.createMember();
  const input = { note: 'Call the shop and ask for Kian.' };
  return {
    ...(await callApi<Claim>('POST', `/places/${placeId}/claims`, input, claimant)),
    claimant,
  };
}

/** Creates a place and a correction that changes only its Friday hours. */
async function createHoursCorrection(area: TestArea) {
  const place = await area.createPlace({ name: 'Moj Pool', hours: repeatDaily('09:00', '17:00') });
  const hours = place.hours.map(day => (day.weekday === 6 ? { ...day, closes: '13:00' } : day));
  return callApi<Correction>(
    'POST',
    `/places/${place.id}/corrections`,
    { kind: 'hours', hours },
    await area.createMember(),
  );
}

test('a registration is rejected by keyboard alone', async ({ area, openConsole }) => {
  const first = await createRegistration(area);
  const place = await createRegistration(area);
  const page = await openConsole(`registrations/${first.id}`);

  await pressKeyUntilFocused('j', page.getByRole('link', { name: place.name }));
  for (const name of ['Reject with a reason', 'Already listed', 'Reject registration']) {
    await activateByKeyboard(getButton(page, name));
  }

  await expect(page.getByRole('status')).toContainText('Registration rejected');
  expect(await fetchPlace(place.id, place.owner)).toMatchObject({
    status: 'rejected',
    statusReason: 'Already listed',
  });
});

test('a rejection requires a reason', async ({ area, openConsole }) => {
  const page = await openConsole(`registrations/${(await createRegistration(area)).id}`);

  await clickButtons(page, 'Reject with a reason', 'Reject registration');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('This is required.');
});

test('a dialog traps focus, and Escape restores it and keeps the reason', async ({
  area,
  openConsole,
}) => {
  const page = await openConsole(`registrations/${(await createRegistration(area)).id}`);
  await clickButtons(page, 'Reject with a reason', 'Already listed');

  await getButton(page, 'Reject registration').press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Reject with a reason')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Already listed');
});

test('a repeated Enter or a double click does not decide the next item', async ({
  area,
  openConsole,
}) => {
  const place = await createRegistration(area);
  await createRegistration(area);
  const page = await openConsole(`registrations/${place.id}`);
  const decisionUrls: string[] = [];
  page.on('request', request => request.method() === 'POST' && decisionUrls.push(request.url()));

  await getButton(page, 'Approve').press('Enter');
  await expect(page.getByRole('link', { name: place.name })).toBeHidden();
  await getButton(page, 'Approve').hover();
  await page.keyboard.press('Enter');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('link', { name: place.name })).toContainText('Registration approved');
  expect(decisionUrls).toEqual([expect.stringContaining(place.id)]);
});

test('the second of two moderators is told that the item is decided', async ({
  area,
  openConsole,
}) => {
  const place = await createRegistration(area);
  const firstPage = await openConsole(`registrations/${place.id}`);
  const secondPage = await openConsole(`registrations/${place.id}`);
  await secondPage.route('**/reject', async route => {
    await clickButtons(firstPage, 'Approve');
    await expect(firstPage.getByRole('status')).toContainText('Registration approved');
    await route.continue();
  });

  await clickButtons(secondPage, 'Reject with a reason', 'Already listed', 'Reject registration');

  await expect(secondPage.getByRole('status')).toContainText('Another moderator has already');
  await expect(secondPage.getByRole('link', { name: place.name })).toBeHidden();
  expect((await fetchPlace(place.id)).status).toBe('approved');
});

test('a reported review is removed', async ({ area, openConsole }) => {
  const place = await area.createPlace({ name: 'Narenj Kitchen' });
  const page = await openConsole(await createReportedReview(area, place.id));
  await expect(getDetailPane(page)).toContainText(SPAM_TEXT);
  await expect(getDetailPane(page)).toContainText('2 reports');

  await clickButtons(page, 'Remove', 'Spam or advertising', 'Remove review');

  await expect(page.getByRole('status')).toContainText('Review removed');
  expect((await fetchPlace(place.id)).ratingCount).toBe(0);
});

test('a correction marks its differences and applies in one click', async ({
  area,
  openConsole,
}) => {
  const correction = await createHoursCorrection(area);
  const page = await openConsole(`corrections/${correction.id}`);
  await expect(page.locator('mark')).toHaveText(['09:00 – 17:00', '09:00 – 13:00']);

  await clickButtons(page, 'Apply');

  await expect(page.getByRole('status')).toContainText('Correction applied');
  expect((await fetchPlace(correction.place.id)).hours).toEqual(correction.hours);
});

test('an approved claim makes the claimant the owner', async ({ area, openConsole }) => {
  const place = await area.createPlace({ name: 'Mahtab Salon' });
  const claim = await createClaim(area, place.id);
  const page = await openConsole(`claims/${claim.id}`);
  await expect(getDetailPane(page)).toContainText(claim.note);

  await clickButtons(page, 'Approve', 'Approve claim');

  await expect(page.getByRole('status')).toContainText('Claim approved');
  expect((await fetchPlace(place.id)).ownerId).toBe(claim.claimant.user.id);
});

test('a place is found and edited', async ({ area, openConsole }) => {
  const place = await area.createPlace({ name: createUniqueName('Toranj') });
  const page = await openConsole('places');
  await page.getByRole('searchbox').pressSequentially(place.name);
  await page.getByRole('link', { name: place.name }).click();

  await clickButtons(page, 'Edit');
  await page.getByLabel('Name', { exact: true }).fill('Toranj Bakery');
  await page.getByLabel('Category').selectOption('Bakery');
  const saturday = page.getByRole('group', { name: 'Saturday' });
  await saturday.getByLabel('Opens').fill('7');
  await saturday.getByLabel('Closes').fill('2130');
  await getButton(saturday, 'Copy to all days').click();
  await clickButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Toranj Bakery' })).toBeVisible();
  expect(await fetchPlace(place.id)).toEqual({
    ...place,
    name: 'Toranj Bakery',
    categoryId: 'bakery',
    hours: repeatDaily('07:00', '21:30'),
  });
});

test('leaving an edited place asks first', async ({ area, openConsole }) => {
  const page = await openConsole(`places/${(await area.createPlace({ name: 'Toranj' })).id}`);
  await clickButtons(page, 'Edit');
  await page.getByLabel('Address').fill('7 Sanaei St');

  await page.getByRole('link', { name: 'Members' }).click();
  await clickButtons(page, 'Keep editing');

  await expect(page.getByLabel('Address')).toHaveValue('7 Sanaei St');
});

test('a hidden place leaves search until it is restored', async ({ area, openConsole }) => {
  const page = await openConsole(`places/${(await area.createPlace({ name: 'Toranj' })).id}`);

  await clickButtons(page, 'Hide', 'Permanently closed', 'Hide place');
  await expect(getDetailPane(page)).toContainText('Hidden');
  expect(await searchPlaceNames(area, 'Toranj')).toEqual([]);

  await clickButtons(page, 'Restore');
  await expect(getDetailPane(page)).toContainText('Approved');
  expect(await searchPlaceNames(area, 'Toranj')).toEqual(['Toranj']);
});

test('a member is suspended and reinstated at phone width', async ({ area, openConsole }) => {
  const member = await area.createMember({ displayName: createUniqueName('Spammer') });
  const page = await openConsole('members', { viewport: { width: 320, height: 640 } });
  await page.getByRole('searchbox').fill(member.user.email);
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await page.getByRole('link', { name: member.user.displayName }).click();

  await clickButtons(page, 'Suspend', 'Repeated spam', 'Suspend member');
  await expect(page.getByRole('group', { name: 'Suspended on' })).toContainText('Repeated spam');
  await expect(callApi('GET', '/me', undefined, member)).rejects.toThrow('returned 401');

  await clickButtons(page, 'Reinstate');
  await expect(getButton(page, 'Suspend')).toBeEnabled();
});

for (const [locale, colorScheme] of [
  ['en-US', 'light'],
  ['fa-IR', 'dark'],
] as const) {
  test(`every section passes axe in ${locale}, ${colorScheme}`, async ({ area, openConsole }) => {
    test.slow();
    const place = await area.createPlace({ name: 'Docharkheh Cafe' });
    const registration = await createRegistration(area, { name: 'Cafe Docharkheh' });
    await uploadPlacePhoto(registration.id, registration.owner);
    const paths = [
      `claims/${(await createClaim(area, place.id)).id}`,
      await createReportedReview(area, place.id),
      `corrections/${(await createHoursCorrection(area)).id}`,
      `members/${registration.owner.user.id}`,
      'audit',
      `registrations/${registration.id}`,
      `places/${place.id}`,
    ];
    const signInPage = await openConsole('', { locale, colorScheme, session: null });
    await signInPage.getByRole('textbox').waitFor();
    expect.soft(await listSeriousViolations(signInPage), 'sign-in').toEqual([]);

    const page = await openConsole('', { locale, colorScheme });
    for (const path of paths) {
      await page.goto(consoleUrl + path);
      await page.getByRole('navigation').waitFor();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(await listSeriousViolations(page), path).toEqual([]);
    }
    for (const name of [/^(Hide|پنهان کردن)$/, /^(Edit|ویرایش)$/]) {
      await page.getByRole('button', { name }).click();
      expect.soft(await listSeriousViolations(page), name.source).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });
}
