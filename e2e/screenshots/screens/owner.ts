import { createRegistration } from '../../support/content';
import { clickButtons, getVisibleText } from '../../support/locators';
import { allStates, listStates, type Screen } from './types';

const createUnownedPlace: Screen['getParams'] = async (_dataset, area) => {
  const place = await area.createPlace({ name: 'Sarv Pharmacy', categoryId: 'pharmacy' });
  return { placeId: place.id };
};

const managementScreens: Screen[] = [
  {
    name: 'my-businesses',
    route: 'Profile',
    states: ['filled', 'long', 'loading', 'error', 'offline'],
    getParams: () => ({ section: 'businesses' }),
  },
  { name: 'manage-business', route: 'ManageBusiness', states: allStates },
  { name: 'business-details', route: 'BusinessDetails', states: listStates },
  { name: 'business-hours', route: 'BusinessHours', states: ['filled', 'empty'] },
  {
    name: 'business-hours-shifts',
    route: 'BusinessHours',
    performSteps: (page, { common }) => getVisibleText(page, common.weekdays.thursday).click(),
  },
  { name: 'business-menu', route: 'BusinessMenu', states: ['filled', 'long', 'empty'] },
  {
    name: 'business-menu-item',
    route: 'BusinessMenu',
    performSteps: page => page.getByTestId('menu-item').nth(1).click(),
  },
  { name: 'business-photos', route: 'BusinessPhotos', states: ['filled', 'empty', 'loading'] },
  { name: 'business-reviews', route: 'BusinessReviews', states: allStates },
  {
    name: 'reply',
    route: 'Reply',
    states: ['filled', 'long', 'loading', 'error', 'offline'],
    getParams: ({ reviewId }) => ({ reviewId }),
  },
  { name: 'business-messages', route: 'BusinessMessages', states: ['filled', 'empty'] },
  { name: 'owner-inbox', route: 'Inbox' },
  { name: 'owner-place', route: 'Place' },
  { name: 'business-closure', route: 'BusinessClosure' },
  { name: 'business-web-page', route: 'BusinessWebPage', states: ['filled', 'long', 'loading'] },
];

export const ownerScreens: Screen[] = [
  ...managementScreens.map((screen): Screen => ({ ...screen, account: 'owner' })),
  {
    name: 'my-businesses',
    route: 'Profile',
    states: ['empty'],
    getParams: () => ({ section: 'businesses' }),
  },
  { name: 'register', route: 'RegisterBusiness', states: ['filled', 'offline', 'signedOut'] },
  {
    name: 'register-invalid',
    route: 'RegisterBusiness',
    performSteps: (page, { business }) => clickButtons(page, business.register.submit),
  },
  {
    name: 'register-pin',
    route: 'RegisterBusiness',
    performSteps: (page, { map }) => clickButtons(page, map.field.choose),
  },
  {
    name: 'register-similar',
    route: 'RegisterBusiness',
    async performSteps(page, { business, map }) {
      await page.getByRole('textbox').first().fill('Narenj Kitchen');
      await clickButtons(page, map.field.usePosition);
      await getVisibleText(page, business.similar.dismiss).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'pending-business',
    route: 'ManageBusiness',
    states: ['empty'],
    async getParams({ member }, area) {
      return { placeId: (await createRegistration(area, { name: 'Cafe Toot' }, member)).id };
    },
  },
  { name: 'claim', route: 'ClaimBusiness', states: ['empty'], getParams: createUnownedPlace },
  { name: 'claim-owned', route: 'ClaimBusiness' },
  { name: 'correction', route: 'SuggestCorrection', states: ['filled', 'offline', 'signedOut'] },
  ...(['hours', 'location'] as const).map((kind): Screen => ({
    name: `correction-${kind}`,
    route: 'SuggestCorrection',
    getParams: ({ place }) => ({ placeId: place.id, kind }),
  })),
];
