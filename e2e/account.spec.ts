import type { User } from '@dorobar/shared/api';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getVisibleText } from './support/locators';
import { callApi } from './support/server';
import { expect, test } from './support/test';

/** Submits email on the open sign-in screen and returns the code that the server mailed. */
async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const query = new URLSearchParams({ email });
  return (await callApi<{ code: string }>('GET', `/dev/codes/latest?${query}`)).code;
}

test('a new member signs in, sets up a profile and resumes the action', async ({
  area,
  openApp,
}) => {
  const place = await area.createPlace({ name: 'Corner Cafe' });
  const page = await openApp({ path: `/places/${place.id}` });
  await page.getByRole('button', { name: 'Check in' }).click();

  const code = await requestCode(page, `${randomUUID()}@dorobar.test`);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Dara A.');
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('dialog')).toContainText('+2 points');
  await page.goto('/profile');
  await expect(page.getByRole('heading', { name: 'Dara A.' })).toBeVisible();
  await expect(getVisibleText(page, area.name)).toBeVisible();
  await expect(page.getByTestId('diary-entry')).toContainText('Corner Cafe');
});

test('a refused code shows an error and the mailed code still works', async ({ area, openApp }) => {
  const { user } = await area.createMember();
  const page = await openApp({ path: '/profile' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = await requestCode(page, user.email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
  await page.keyboard.type(code);
  await expect(page.getByTestId('profile-points')).toHaveText('0');
});

test('Persian applies to the interface and the account, and survives a restart', async ({
  area,
  openApp,
}) => {
  const session = await area.createMember();
  const page = await openApp({ session, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('radio', { name: 'فارسی' }).click();

  await expect(page.getByRole('heading', { name: 'تنظیمات' })).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'زبان' })).toHaveCSS('direction', 'rtl');
  await expect
    .poll(() => callApi<User>('GET', '/me', undefined, session))
    .toMatchObject({ language: 'fa' });
  await page.goto('/profile');
  await expect(page.getByTestId('profile-points')).toHaveText('۰');
});

test('signing out revokes the session', async ({ area, openApp }) => {
  const session = await area.createMember();
  const page = await openApp({ session, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(() =>
    expect(callApi('GET', '/me', undefined, session)).rejects.toThrow('401'),
  ).toPass();
  await expect(getVisibleText(page, 'You’re signed out.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Become a local expert' })).toBeVisible();
});

test('deleting the account deletes its reviews and returns to the visitor view', async ({
  area,
  openApp,
}) => {
  const session = await area.createMember();
  const place = await area.createPlace({ name: 'Corner Cafe' });
  const review = { placeId: place.id, rating: 5, text: 'Good coffee and a quiet room.' };
  await callApi('POST', '/reviews', review, session);
  const page = await openApp({ session, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Become a local expert' })).toBeVisible();
  expect(await callApi('GET', `/places/${place.id}`)).toMatchObject({ ratingCount: 0 });
});
