import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import {
  buildPage,
  buildPhoto,
  buildPlace,
  buildPlaceDetail,
  buildUser,
} from '../../../dev/testing/fixtures';
import { pressText, typeText } from '../../../dev/testing/formEvents';
import { renderApp } from '../../../dev/testing/renderApp';

const user = buildUser();
const pendingPlace = buildPlaceDetail({ name: 'Cafe Toranj', status: 'pending', ownerId: user.id });

async function openRegistration(options = {}) {
  const environment = createTestEnvironment({ user, ...options });
  environment.api.respond('get', '/similar-places', buildPage([]));
  environment.api.respond('post', '/businesses', pendingPlace);
  await renderApp(environment, 'RegisterBusiness');
  return environment;
}

async function restartApp({ storage }, options = {}) {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  screen.unmount();
  return openRegistration({ storage, ...options });
}

async function fillRequiredFields() {
  await typeText('Business name', 'Cafe Toranj');
  await pressText('Cafe');
  await pressText('Use my position');
  await screen.findByText('Pin set');
}

function listIdempotencyKeys({ api }) {
  return api.listRequests('post', '/businesses').map(({ headers }) => headers['Idempotency-Key']);
}

describe('Register business', () => {
  it('names each missing field and sends nothing', async () => {
    const { api } = await openRegistration();

    await pressText('Submit for review');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose a category.')).not.toHaveLength(0);
    expect(screen.getByText('Set the pin on the map.')).toBeOnTheScreen();
    expect(api.listRequests('post', '/businesses')).toEqual([]);
  });

  it('submits unknown hours when the editor is untouched', async () => {
    const { api } = await openRegistration();
    await fillRequiredFields();

    await pressText('Submit for review');

    expect(await screen.findByText('Submitted for review')).toBeOnTheScreen();
    expect(api.listRequests('post', '/businesses')).toMatchObject([
      { body: { name: 'Cafe Toranj', categoryId: 'cafe', lat: 35.7246, lng: 51.4069, hours: [] } },
    ]);
  });

  it('uploads the photo once the business exists', async () => {
    const { api } = await openRegistration();
    api.respond('post', '/photos', buildPhoto());
    await fillRequiredFields();
    await pressText('Add a photo');
    await pressText('Choose from library');

    await pressText('Submit for review');

    await waitFor(() => expect(api.listRequests('post', '/photos')).toHaveLength(1));
    expect(api.listRequests('post', '/photos')[0].body.get('placeId')).toBe(pendingPlace.id);
  });

  it('shows a server error beside its field and keeps the input', async () => {
    const { api } = await openRegistration();
    api.respond(
      'post',
      '/businesses',
      new FakeFailure(400, { fields: { phone: 'Invalid phone.' } }),
    );
    await fillRequiredFields();

    await pressText('Submit for review');

    expect(await screen.findByText('Invalid phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Cafe Toranj');
  });

  it('sends one idempotency key for three submissions, also across a restart', async () => {
    const environment = await openRegistration();
    environment.api.respond('post', '/businesses', new FakeFailure(0));
    await fillRequiredFields();
    await pressText('Submit for review');
    await pressText('Submit for review');
    const restartedEnvironment = await restartApp(environment);

    await pressText('Submit for review');

    await screen.findByText('Submitted for review');
    const [key] = listIdempotencyKeys(restartedEnvironment);
    expect(key).toHaveLength(36);
    expect(listIdempotencyKeys(environment)).toEqual([key, key]);
  });

  it('deletes the draft after a successful submission', async () => {
    const environment = await openRegistration();
    await fillRequiredFields();
    await pressText('Submit for review');

    await restartApp(environment);

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('');
  });

  it('hides a draft from another account', async () => {
    const environment = await openRegistration();
    await typeText('Business name', 'Cafe Toranj');

    await restartApp(environment, { user: buildUser() });

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('');
  });

  it('clears a restored draft on Start over', async () => {
    const environment = await openRegistration();
    await fillRequiredFields();
    await restartApp(environment);

    await pressText('Start over');
    await pressText('Clear the form');

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('');
    expect(screen.queryByText('Pin set')).toBeNull();
  });

  it('offers a similar place to claim once the name and the pin are set', async () => {
    const { api } = await openRegistration();
    const similarPlace = buildPlaceDetail({ name: 'Toranj Coffee' });
    api.respond('get', '/similar-places', buildPage([similarPlace]));
    api.respond('get', '/places/{id}', similarPlace);
    await fillRequiredFields();

    await pressText('Toranj Coffee');

    expect(await screen.findByText('Send claim')).toBeOnTheScreen();
  });

  it('submits a possible duplicate only after confirmation', async () => {
    const { api } = await openRegistration();
    api.respond('get', '/similar-places', buildPage([buildPlace()]));
    await fillRequiredFields();
    await pressText('Submit for review');
    expect(api.listRequests('post', '/businesses')).toEqual([]);

    await pressText('Submit as a new business');

    expect(await screen.findByText('Submitted for review')).toBeOnTheScreen();
  });
});

describe('My businesses', () => {
  async function openOwnBusinesses(places, claimsResponse) {
    const environment = createTestEnvironment({ user });
    environment.api.respond('get', '/me/businesses', buildPage(places));
    environment.api.respond('get', '/me/claims', claimsResponse);
    await renderApp(environment, 'Tabs', { screen: 'Profile', params: { section: 'businesses' } });
  }

  it('shows the status of each business with the reason of the moderator', async () => {
    await openOwnBusinesses(
      [
        pendingPlace,
        buildPlace({ status: 'rejected', statusReason: 'Wrong pin.' }),
        buildPlace({ status: 'hidden', statusReason: 'Closed.' }),
      ],
      buildPage([]),
    );

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Wrong pin.')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Closed.')).toBeOnTheScreen();
  });

  it('shows a rejected claim with its reason', async () => {
    const claim = {
      id: 'claim-1',
      place: buildPlace(),
      status: 'rejected',
      statusReason: 'No proof.',
    };

    await openOwnBusinesses([], buildPage([claim]));

    expect(await screen.findByText('Claim rejected')).toBeOnTheScreen();
    expect(screen.getByText('Reason: No proof.')).toBeOnTheScreen();
  });

  it('reports claims that fail to load', async () => {
    await openOwnBusinesses([pendingPlace], new FakeFailure(500));

    expect(await screen.findByText('Your claims didn’t load.')).toBeOnTheScreen();
  });
});
