import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createDeferredResponse } from '../../../dev/testing/deferredResponse';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPage, buildPlaceDetail, buildUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const place = buildPlaceDetail({
  name: 'Corner Cafe',
  viewer: { isSaved: false, isOwner: false, hasPendingClaim: false },
});
const failure = new FakeFailure(503, { message: 'Try again later.' });

function createEnvironment(user) {
  const environment = createTestEnvironment({ user });
  environment.api.respond('get', '/places/{id}', place);
  return environment;
}

describe('the bookmark', () => {
  async function pressBookmark(environment) {
    await renderApp(environment, 'Place', { placeId: place.id });
    fireEvent.press(await screen.findByLabelText('Save place'));
  }

  it('opens sign-in for a visitor', async () => {
    await pressBookmark(createEnvironment());

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('SignIn'));
  });

  it('is set before the response and rolled back after a failure', async () => {
    const environment = createEnvironment(buildUser());
    const response = createDeferredResponse();
    environment.api.respond('put', '/me/saved-places/{id}', () => response.promise);
    await pressBookmark(environment);
    await screen.findByLabelText('Remove from saved places');

    await act(async () => response.resolve(failure));

    expect(await screen.findByLabelText('Save place')).toBeOnTheScreen();
    expect(screen.getByText('Try again later.')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  async function removeSavedPlace(response) {
    const environment = createEnvironment(buildUser());
    const { api } = environment;
    api.respond('get', '/me/saved-places', buildPage([place]));
    await renderApp(environment, 'SavedPlaces');
    fireEvent.press(await screen.findByLabelText('Remove Corner Cafe from saved places'));
    api.respond('get', '/me/saved-places', buildPage([]));
    api.respond('delete', '/me/saved-places/{id}', response);
    fireEvent.press(screen.getByText('Remove'));
  }

  it('asks a visitor to sign in', async () => {
    await renderApp(createEnvironment(), 'SavedPlaces');

    expect(await screen.findByText('Keep your favorite places')).toBeOnTheScreen();
  });

  it('shows the empty state after the last place is removed', async () => {
    await removeSavedPlace();

    expect(await screen.findByText('Removed from saved places')).toBeOnTheScreen();
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('restores a place whose removal failed', async () => {
    await removeSavedPlace(failure);

    expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
    expect(await screen.findByText('Corner Cafe')).toBeOnTheScreen();
  });
});
