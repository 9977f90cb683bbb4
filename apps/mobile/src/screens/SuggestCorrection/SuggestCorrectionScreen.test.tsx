import { screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPlaceDetail, buildUser } from '../../../dev/testing/fixtures';
import { pressText, typeText } from '../../../dev/testing/formEvents';
import { renderApp } from '../../../dev/testing/renderApp';

async function openScreen(routeName, placeOverrides, params = {}) {
  const environment = createTestEnvironment({ user: buildUser() });
  const place = buildPlaceDetail(placeOverrides);
  environment.api.respond('get', '/places/{id}', place);
  environment.api.respond('post', '/places/{id}/corrections', { place });
  environment.api.respond('post', '/places/{id}/claims', { place });
  await renderApp(environment, routeName, { placeId: place.id, ...params });
  return environment;
}

function listCorrections({ api }) {
  return api.listRequests('post', '/places/{id}/corrections').map(request => request.body);
}

describe('Suggest a correction', () => {
  it('prefills the current value of the preselected kind', async () => {
    await openScreen('SuggestCorrection', { formattedPhone: '021 5550 0142' }, { kind: 'phone' });

    expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('02155500142');
  });

  it.each(['hours', 'phone', 'name', 'location'])(
    'refuses an unchanged value of kind %s',
    async kind => {
      const place = {
        formattedPhone: '021 5550 0142',
        hours: [{ weekday: 0, opens: '09:00', closes: '17:00' }],
      };
      const environment = await openScreen('SuggestCorrection', place, { kind });

      await pressText('Send suggestion');

      expect(await screen.findAllByText(/^That’s what we already have/)).not.toHaveLength(0);
      expect(listCorrections(environment)).toEqual([]);
    },
  );

  it('refuses empty hours', async () => {
    await openScreen('SuggestCorrection', {}, { kind: 'hours' });

    await pressText('Send suggestion');

    expect(await screen.findAllByText('Enter the opening hours first.')).not.toHaveLength(0);
  });

  it('refuses a partial week', async () => {
    await openScreen('SuggestCorrection', {}, { kind: 'hours' });
    await pressText('24 hours');

    await pressText('Send suggestion');

    expect(await screen.findAllByText('Finish the opening hours for every day.')).not.toHaveLength(
      0,
    );
  });

  it('sends only the value of the last selected kind', async () => {
    const environment = await openScreen('SuggestCorrection');
    await pressText('Name');
    await typeText('Business name', 'Other Name');
    await pressText('Permanently closed');

    await pressText('Send suggestion');

    expect(listCorrections(environment)).toEqual([{ kind: 'closed', note: '' }]);
  });

  it('sends a moved pin as lat and lng', async () => {
    const environment = await openScreen('SuggestCorrection', {}, { kind: 'location' });
    await pressText('Use my position');

    await pressText('Send suggestion');

    expect(listCorrections(environment)).toEqual([
      { kind: 'location', lat: 35.7246, lng: 51.4069, note: '' },
    ]);
  });
});

describe('Claim a business', () => {
  it('shows the pending state after the claim is sent', async () => {
    const { api } = await openScreen('ClaimBusiness');
    await typeText('How can we confirm it’s yours?', 'License number 12345');

    await pressText('Send claim');

    expect(await screen.findByText('Your claim is being reviewed')).toBeOnTheScreen();
    expect(api.listRequests('post', '/places/{id}/claims')).toMatchObject([
      { body: { note: 'License number 12345' } },
    ]);
  });

  it('shows no form for a place that has an owner', async () => {
    await openScreen('ClaimBusiness', { ownerId: 'other-user' });

    expect(await screen.findByText('This business has an owner')).toBeOnTheScreen();
    expect(screen.queryByText('Send claim')).toBeNull();
  });
});
