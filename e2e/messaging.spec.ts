import type { MessageList, Thread, UnreadSummary } from '@dorobar/shared/api';
import type { Page } from '@playwright/test';
import { getButton, getVisibleText } from './support/locators';
import { listDeviceEvents, updateDevice } from './support/preview';
import { callApi, type TestArea } from './support/server';
import { expect, test } from './support/test';

async function createParticipants(area: TestArea) {
  const member = await area.createMember({ displayName: 'Sara' });
  const owner = await area.createMember({ role: 'owner' });
  const place = await area.createPlace({ name: 'Cafe Rira', ownerId: owner.user.id });
  return { member, owner, place };
}

/** Creates a thread in which the owner has sent bodies. */
async function createThread(area: TestArea, bodies = ['Welcome!']) {
  const { member, owner, place } = await createParticipants(area);
  const thread = await callApi<Thread>('POST', '/threads', { placeId: place.id }, member);
  const path = `/threads/${thread.id}`;
  for (const body of bodies) {
    await callApi('POST', `${path}/messages`, { body }, owner);
  }
  return { member, owner, path };
}

/** Returns the message's row. */
async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await getButton(page, 'Send').click();
  return getMessageRow(page, body);
}

function getMessageRow(page: Page, body: string) {
  return page.getByTestId('message-row').filter({ hasText: body });
}

function waitForPushRegistration(page: Page) {
  return page.waitForResponse(response => !!response.request().postData()?.includes('pushToken'));
}

test('acceptance 10: an offline message is queued, then delivered, and notifies the owner', async ({
  area,
  openApp,
}) => {
  const { member, owner, path } = await createThread(area);
  const ownerPage = await openApp({ session: owner, path: 'about:blank' });
  await Promise.all([waitForPushRegistration(ownerPage), ownerPage.goto('/')]);
  const page = await openApp({ session: member, path });
  await expect(getMessageRow(page, 'Welcome!')).toBeVisible();
  await page.context().setOffline(true);

  const row = await sendMessage(page, 'A table for two?');
  await expect(row).toContainText('Queued');
  await page.context().setOffline(false);

  await expect(row).toContainText('Sent');
  await expect
    .poll(() => listDeviceEvents(ownerPage, 'notification'))
    .toEqual(['Sara (Cafe Rira): A table for two?']);
  const { items } = await callApi<MessageList>('GET', `${path}/messages`, undefined, owner);
  expect(items.map(({ body }) => body)).toEqual(['A table for two?', 'Welcome!']);
});

test('a tap on a notification opens the conversation, where the owner answers', async ({
  area,
  openApp,
}) => {
  const { member, owner, place } = await createParticipants(area);
  const page = await openApp({ session: member, path: `/places/${place.id}` });
  await page.getByRole('button', { name: 'Message business' }).click();
  await expect(await sendMessage(page, 'Open on Friday?')).toContainText('Sent');
  const ownerPage = await openApp({ session: owner });
  await expect(ownerPage.getByLabel('Inbox, 1 unread')).toBeVisible();
  await expect.poll(() => listDeviceEvents(ownerPage, 'notification')).toHaveLength(1);

  await ownerPage.evaluate(() => window.previewDevice.getState().events.at(-1)?.onPress?.());
  await expect(getMessageRow(ownerPage, 'Open on Friday?')).toBeVisible();
  await sendMessage(ownerPage, 'From noon.');

  await expect(getMessageRow(page, 'From noon.')).toBeVisible();
  await expect
    .poll(() => callApi<UnreadSummary>('GET', '/me/unread', undefined, owner))
    .toEqual({ messageCount: 0 });
});

test('a cold start with no network shows recent threads and keeps the member signed in', async ({
  area,
  openApp,
}) => {
  const { member } = await createThread(area, ['Welcome!', 'We open at nine.']);
  const page = await openApp({ session: member, path: '/inbox' });
  await page.getByTestId('thread-row').click();
  await expect(getMessageRow(page, 'Welcome!')).toBeVisible();

  await updateDevice(page, { isOnline: false });
  await page.goto('/inbox');

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await page.getByTestId('thread-row').filter({ hasText: 'We open at nine.' }).click();
  await expect(getMessageRow(page, 'Welcome!')).toBeVisible();
  await expect(await sendMessage(page, 'Thanks')).toContainText('Queued');
});
