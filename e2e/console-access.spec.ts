import type { Page } from '@playwright/test';
import { consoleUrl } from './support/addresses';
import { expect, test } from './support/console';
import { clickButtons, getButton } from './support/locators';
import { callApi } from './support/server';

async function signIn(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await clickButtons(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  const { code } = await callApi<{ code: string }>('GET', `/dev/codes/latest?email=${email}`);
  await codeField.fill(code);
  await codeField.press('Enter');
}

test('signing in by emailed code opens the requested page', async ({ area, openConsole }) => {
  const { user } = await area.createMember({ role: 'moderator' });
  const page = await openConsole('members', { session: null });

  await signIn(page, user.email);

  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});

test('a member who is not a moderator is refused', async ({ area, openConsole }) => {
  const { user } = await area.createMember();
  const page = await openConsole('', { session: null });

  await signIn(page, user.email);

  await expect(page.getByText('This console is for moderators')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('signing out revokes the session', async ({ area, openConsole }) => {
  const session = await area.createMember({ role: 'moderator' });
  const page = await openConsole('', { session });
  await page.waitForURL(/registrations/);

  await clickButtons(page, 'Sign out');

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(callApi('GET', '/me', undefined, session)).rejects.toThrow('returned 401');
});

test('the console opens without a trailing slash', async ({ openConsole }) => {
  const page = await openConsole('', { session: null });
  const url = consoleUrl.slice(0, -1);
  // The Go server serves the console at this URL, and Vite does not.
  await page.route(url, async route =>
    route.fulfill({ response: await route.fetch({ url: consoleUrl }) }),
  );

  await page.goto(url);

  await expect(getButton(page, 'Send code')).toBeVisible();
});
