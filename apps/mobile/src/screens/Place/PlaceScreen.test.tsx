import type { PlaceDetail } from '@dorobar/shared/api';
import { WEEKDAYS } from '@dorobar/shared/hours';
import { fontFamilies } from '@dorobar/shared/theme';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment, type EnvironmentOptions } from '../../../dev/testing/environment';
import {
  buildPage,
  buildPhoto,
  buildPlace,
  buildPlaceDetail,
  buildUser,
} from '../../../dev/testing/fixtures';
import { buildRideConfig } from '../../../dev/testing/placeFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const ownerFields = {
  ownerId: 'owner',
  viewer: { isOwner: true, isSaved: false, hasPendingClaim: false },
};

async function renderPlace(fields: Partial<PlaceDetail> = {}, options?: EnvironmentOptions) {
  const place = buildPlaceDetail(fields);
  const environment = createTestEnvironment(options);
  environment.api.respond('get', '/places/{id}', place);
  environment.api.respond('get', '/places/{id}/reviews', buildPage([]));
  environment.api.respond('get', '/config', buildRideConfig());
  await renderApp(environment, 'Place', { placeId: place.id });
  await screen.findByText('Getting there');
  return { ...environment, place };
}

async function pressControl(label: string) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

describe('loading', () => {
  it('paints the header from the list row before its request returns', async () => {
    const environment = createTestEnvironment();
    environment.api.respond('get', '/places', {
      ...buildPage([buildPlace({ name: 'Sahar' })]),
      radiusMeters: 3000,
    });
    environment.api.respond('get', '/places/{id}', () => new Promise<never>(() => undefined));
    await renderApp(environment);

    fireEvent.press(await screen.findByText('Sahar'));

    expect(await screen.findByTestId('place-header')).toHaveTextContent(/Sahar.*Route/);
    expect(screen.queryByText('Getting there')).toBeNull();
  });

  it('records a place that a link opened as recently viewed', async () => {
    const { storage, place } = await renderPlace();

    await waitFor(async () => expect(await storage.getItem('state:recents')).toContain(place.id));
  });

  it('shows a viewed place offline after a restart', async () => {
    const { storage, place } = await renderPlace({ address: '18 Fathi St' });
    screen.unmount();

    await renderApp(createTestEnvironment({ storage, device: { isOnline: false } }), 'Place', {
      placeId: place.id,
    });

    expect(await screen.findByText('18 Fathi St')).toBeOnTheScreen();
    expect(screen.getByTestId('place-header')).toHaveTextContent(/You’re offline/);
  });

  it('removes the page when a refresh returns 404', async () => {
    const { api } = await renderPlace();
    api.respond('get', '/places/{id}', new FakeFailure(404));

    await act(
      async () => void screen.getByTestId('place-page').props.refreshControl.props.onRefresh(),
    );

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText('Route')).toBeNull();
  });
});

describe('content', () => {
  it('highlights the weekday of the city', async () => {
    jest.setSystemTime(new Date('2027-01-08T21:00:00Z'));

    await renderPlace({
      hours: WEEKDAYS.map(weekday => ({ weekday, opens: '09:00', closes: '17:00', closed: false })),
    });

    expect(screen.getByText('Saturday')).toHaveStyle({ fontFamily: fontFamilies.semibold });
    expect(screen.getByText('Friday')).toHaveStyle({ fontFamily: fontFamilies.regular });
  });

  it('shows a temporary closure of a place without hours', async () => {
    await renderPlace({ reopensOn: '2999-01-01' });

    expect(screen.getByText('Temporarily closed')).toBeOnTheScreen();
  });

  it('offers to add hours that are not listed', async () => {
    await renderPlace({}, { user: buildUser() });

    await pressControl('Add hours');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SuggestCorrection',
      params: { kind: 'hours' },
    });
  });

  it('estimates the walk to a stop at 75 meters a minute', async () => {
    await renderPlace({
      transitStops: [
        { id: 'stop', name: 'Jahad', kind: 'metro', lat: 0, lng: 0, distanceMeters: 1500 },
      ],
    });

    expect(screen.getByText('about 20 min')).toBeOnTheScreen();
  });

  it('collapses a long menu until it is expanded', async () => {
    await renderPlace({
      menuItems: Array.from({ length: 9 }, (_, index) => ({
        id: `${index}`,
        name: `Dish ${index}`,
        price: 1000,
      })),
    });
    expect(screen.getAllByTestId('menu-item')).toHaveLength(6);

    await pressControl('Show all 9 items');

    expect(screen.getAllByTestId('menu-item')).toHaveLength(9);
  });

  it.each([
    ['Claim this business', {}],
    ['Message business', { ownerId: 'owner' }],
    ['Manage business', ownerFields],
  ])('offers only "%s" for the ownership %j', async (expectedLabel, fields) => {
    await renderPlace(fields);

    expect(screen.getByText(/^(Claim this|Message|Manage) business$/)).toHaveTextContent(
      expectedLabel,
    );
  });

  it('tells the owner why the place was rejected', async () => {
    await renderPlace({ ...ownerFields, status: 'rejected', statusReason: 'The pin is wrong.' });

    expect(screen.getByText(/wasn’t approved.*The pin is wrong/)).toBeOnTheScreen();
  });

  it('attributes an imported place to OpenStreetMap', async () => {
    await renderPlace({ source: 'osm' });

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed cover photo', async () => {
    await renderPlace({ photos: [buildPhoto(), buildPhoto({ id: 'second' })], photoCount: 2 });

    await pressControl('Open photo 2 of 2');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: { photoId: 'second' },
    });
  });
});

describe('links', () => {
  it('falls back to geo: when no app handles navigation', async () => {
    const { device } = await renderPlace(
      {},
      { device: { missingAppSchemes: ['google.navigation'] } },
    );

    await pressControl('Route');

    expect(device.listEvents('link')).toEqual([expect.stringMatching(/^geo:35.725,51.407/)]);
  });

  it('reports that no map app is installed', async () => {
    await renderPlace({}, { device: { missingAppSchemes: ['google.navigation', 'geo'] } });

    await pressControl('Route');

    expect(await screen.findByText('There’s no map app on this phone.')).toBeOnTheScreen();
  });

  it.each(['android', 'ios'] as const)(
    'opens the %s store when the ride app is missing',
    async platform => {
      const { device } = await renderPlace(
        {},
        { device: { platform, missingAppSchemes: ['ride'] } },
      );

      await pressControl('Ride');

      await waitFor(() =>
        expect(device.listEvents('link')).toEqual([`https://store.test/${platform}`]),
      );
    },
  );

  it('copies the address for a ride template without a placeholder', async () => {
    const { api, device } = await renderPlace({ address: '18 Fathi St' });
    api.respond('get', '/config', buildRideConfig({ urlTemplate: 'https://ride.test/' }));

    await pressControl('Ride');

    expect(await screen.findByText(/Address copied. Paste it in Test Ride/)).toBeOnTheScreen();
    expect(device.listEvents('clipboard')).toEqual(['18 Fathi St']);
    expect(device.listEvents('link')).toEqual(['https://ride.test/']);
  });

  it('dials the E.164 number from the Persian interface', async () => {
    const environment = createTestEnvironment({ device: { language: 'fa' } });
    environment.api.respond(
      'get',
      '/places/{id}',
      buildPlaceDetail({ phone: '+982155500142', formattedPhone: '021 5550 0142' }),
    );
    await renderApp(environment, 'Place', { placeId: 'id' });

    fireEvent.press(await screen.findByText('\u2066۰۲۱ ۵۵۵۰ ۰۱۴۲\u2069'));

    expect(environment.device.listEvents('link')).toEqual(['tel:+982155500142']);
  });

  it('shares the name and the public page', async () => {
    const { device } = await renderPlace({
      name: 'Tea & Cake',
      pageUrl: 'https://dorobar.test/p/tea',
    });

    await pressControl('Share');

    expect(device.listEvents('share')).toEqual(['Tea & Cake\nhttps://dorobar.test/p/tea']);
  });
});
