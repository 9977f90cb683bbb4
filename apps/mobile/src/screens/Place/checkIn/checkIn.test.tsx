import type { CheckInResult } from '@dorobar/shared/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../../dev/fakes/api';
import type { DeviceSettings } from '../../../../dev/fakes/device';
import {
  createTestEnvironment,
  type EnvironmentOptions,
} from '../../../../dev/testing/environment';
import { buildPage, buildPlaceDetail, buildUser } from '../../../../dev/testing/fixtures';
import { buildCheckInResult } from '../../../../dev/testing/placeFixtures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const SHARING_LABEL = 'Show in the neighborhood feed';

async function renderPlace(result: Partial<CheckInResult> = {}, options?: EnvironmentOptions) {
  const environment = createTestEnvironment({ user: buildUser(), ...options });
  environment.api.respond(
    'get',
    '/places/{id}',
    buildPlaceDetail({ id: 'narenj', name: 'Narenj' }),
  );
  environment.api.respond('get', '/places/{id}/reviews', buildPage([]));
  environment.api.respond('post', '/checkins', buildCheckInResult(result));
  await renderApp(environment, 'Place', { placeId: 'narenj' });
  await screen.findByText('Check in');
  return environment;
}

async function pressButton(label: string) {
  const button = await screen.findByText(label);
  await act(async () => fireEvent.press(button));
}

it('asks a visitor to sign in', async () => {
  await renderPlace({}, { user: undefined });

  await pressButton('Check in');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

it('sends the position at the time of the press', async () => {
  const { api, device } = await renderPlace();
  act(() => device.update({ position: { lat: 35.1, lng: 51.2, accuracyMeters: 5 } }));

  await pressButton('Check in');

  expect(api.listRequests('post', '/checkins')[0]?.body).toEqual({
    placeId: 'narenj',
    lat: 35.1,
    lng: 51.2,
  });
});

it('confirms with the visit count, the points and haptic feedback', async () => {
  const { device } = await renderPlace({ visitCount: 3 });

  await pressButton('Check in');

  expect(await screen.findByText('Your third visit to Narenj')).toBeOnTheScreen();
  expect(screen.getByText('+2 points')).toBeOnTheScreen();
  expect(device.listEvents('haptics')).toEqual(['success']);
});

it('shows no points for a repeat on the same day', async () => {
  await renderPlace({ pointsAwarded: 0 });

  await pressButton('Check in');

  expect(await screen.findByText('Already checked in today')).toBeOnTheScreen();
  expect(screen.queryByText(/^\+\d points/)).toBeNull();
});

it('has no sharing switch where check-ins are not shareable', async () => {
  await renderPlace({ isShareable: false });

  await pressButton('Check in');

  expect(await screen.findByText(/always stay private/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(SHARING_LABEL)).toBeNull();
});

it('restores the sharing switch when saving fails', async () => {
  const { api } = await renderPlace({ isShared: true });
  api.respond('patch', '/checkins/{id}', new FakeFailure(500));
  await pressButton('Check in');

  fireEvent(await screen.findByLabelText(SHARING_LABEL), 'valueChange', false);

  await waitFor(() => expect(screen.getByLabelText(SHARING_LABEL)).toHaveProp('value', true));
  expect(api.listRequests('patch', '/checkins/{id}')[0]?.body).toEqual({ isShared: false });
});

it('marks Check in as disabled while location access is blocked', async () => {
  await renderPlace({}, { device: { locationPermission: 'blocked' } });

  expect(await screen.findByHintText('Location access is off.')).toHaveTextContent('Check in');
});

it('explains a denied permission, then continues once it is granted', async () => {
  await renderPlace({}, { device: { locationPermission: 'denied' } });
  await pressButton('Check in');

  await pressButton('Allow location');

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
});

it.each<[Partial<DeviceSettings>, string, string]>([
  [{ locationPermission: 'blocked' }, 'Location access is off', 'app'],
  [{ locationPermission: 'approximate' }, 'Precise location is off', 'app'],
  [{ locationSignal: 'servicesOff' }, 'Location services are off', 'location'],
])('leads to the settings for %j', async (settings, expectedTitle, expectedSettings) => {
  const { device } = await renderPlace({}, { device: settings });
  await pressButton('Check in');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Open Settings');

  expect(device.listEvents('settings')).toEqual([expectedSettings]);
});

it.each<[Partial<DeviceSettings>, string]>([
  [{ locationSignal: 'timeout' }, 'We couldn’t find your position'],
  [
    { position: { lat: 35.725, lng: 51.407, accuracyMeters: 900 } },
    'We couldn’t find your position',
  ],
  [{ isOnline: false }, 'You’re offline. Connect to continue.'],
])('offers a retry for %j', async (settings, expectedText) => {
  const { device } = await renderPlace();
  const workingState = device.getState();
  await act(async () => device.update(settings));
  await pressButton('Check in');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await act(async () => device.update(workingState));

  await pressButton('Retry');

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
});

it('retries a lost response with the same idempotency key', async () => {
  const { api } = await renderPlace();
  api.respond('post', '/checkins', new FakeFailure(0));
  await pressButton('Check in');

  await pressButton('Retry');

  const keys = api
    .listRequests('post', '/checkins')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
