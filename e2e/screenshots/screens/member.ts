import { randomUUID } from 'node:crypto';
import { PHOTO_PATH } from '../../support/content';
import { clickButtons, clickTab, fillField } from '../../support/locators';
import { callApi } from '../../support/server';
import { allStates, listStates, type Screen } from './types';

type Steps = NonNullable<Screen['performSteps']>;

const fillReview: Steps = async (page, { app, reviews }) => {
  await page.getByRole('radio').nth(3).click();
  await fillField(
    page,
    reviews.form.text,
    'Crisp tahchin, and the bread came straight from the oven.',
  );
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, reviews.form.addPhotos, app.photos.library);
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByLabel(reviews.photos.remove).waitFor();
};

const sendMessage: Steps = async (page, { messaging }) => {
  await fillField(page, messaging.composer.label, 'The courtyard, please. Is 20:00 possible?');
  await clickButtons(page, messaging.composer.send);
};

const requestCode: Steps = async (page, { account }) => {
  await fillField(page, account.email.label, `${randomUUID().slice(0, 8)}@dorobar.test`);
  await clickButtons(page, account.email.submit);
  await page.getByLabel(account.code.label).waitFor();
};

const checkIn: Steps = (page, labels) => clickButtons(page, labels.checkIn.action);

export const memberScreens: Screen[] = [
  { name: 'sign-in', route: 'SignIn', states: ['signedOut'] },
  { name: 'sign-in-code', route: 'SignIn', states: ['signedOut'], performSteps: requestCode },
  {
    name: 'sign-in-refused-code',
    route: 'SignIn',
    states: ['signedOut'],
    async performSteps(page, labels) {
      await requestCode(page, labels);
      await fillField(page, labels.account.code.label, '000000');
    },
  },
  { name: 'profile-setup', route: 'ProfileSetup' },
  { name: 'check-in', route: 'Place', states: ['empty', 'long', 'offline'], performSteps: checkIn },
  {
    name: 'check-in-too-far',
    route: 'Place',
    device: { position: { lat: 35.735, lng: 51.408, accuracyMeters: 10 } },
    performSteps: checkIn,
  },
  { name: 'check-in-disabled', route: 'Place', device: { locationPermission: 'blocked' } },
  { name: 'write-review', route: 'WriteReview', states: allStates },
  { name: 'write-review-draft', route: 'WriteReview', performSteps: fillReview },
  {
    name: 'write-review-invalid',
    route: 'WriteReview',
    states: ['empty'],
    performSteps: (page, { reviews }) => clickButtons(page, reviews.form.post),
  },
  {
    name: 'queued-review',
    route: 'WriteReview',
    states: ['offline'],
    async performSteps(page, labels) {
      await fillReview(page, labels);
      await clickButtons(page, labels.reviews.form.post);
      await clickTab(page, labels.place.sections.reviews);
    },
  },
  {
    name: 'report',
    route: 'Report',
    states: ['filled', 'offline', 'signedOut'],
    getParams: ({ reviewId }) => ({ targetType: 'review', targetId: reviewId }),
  },
  { name: 'feed', route: 'Neighborhood', states: allStates },
  {
    name: 'leaderboard',
    route: 'Neighborhood',
    states: allStates,
    performSteps: (page, { community }) => clickTab(page, community.leaderboard.title),
  },
  { name: 'inbox', route: 'Inbox', states: allStates },
  {
    name: 'conversation',
    route: 'Conversation',
    states: allStates,
    getParams: ({ threadId }) => ({ threadId }),
  },
  { name: 'queued-message', route: 'Conversation', states: ['offline'], performSteps: sendMessage },
  {
    name: 'failed-message',
    route: 'Conversation',
    async performSteps(page, labels) {
      await page.route('**/messages', route => route.fulfill({ status: 422, json: {} }));
      await sendMessage(page, labels);
    },
  },
  { name: 'profile', route: 'Profile', states: allStates },
  {
    name: 'my-reviews',
    route: 'Profile',
    states: listStates,
    getParams: () => ({ section: 'reviews' }),
  },
  { name: 'edit-profile', route: 'EditProfile', states: ['filled', 'offline', 'signedOut'] },
  { name: 'settings', route: 'Settings', states: ['filled', 'offline', 'signedOut'] },
  {
    name: 'delete-account',
    route: 'Settings',
    performSteps: (page, { account }) => clickButtons(page, account.deletion.action),
  },
  {
    name: 'blocked-list',
    route: 'BlockedList',
    states: ['empty', 'loading', 'error', 'offline', 'signedOut'],
  },
  ...(['BlockedList', 'Conversation'] as const).map((route): Screen => ({
    name: route === 'BlockedList' ? 'blocked-list' : 'blocked-conversation',
    route,
    states: ['long'],
    async getParams({ member, threadId }) {
      await callApi('PUT', `/threads/${threadId}/block`, undefined, member);
      return { threadId };
    },
  })),
];
