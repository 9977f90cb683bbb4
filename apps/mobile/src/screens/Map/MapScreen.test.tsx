import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FakeFailure, type FakeApi } from '../../../dev/fakes/api';
import { createTestEnvironment, type EnvironmentOptions } from '../../../dev/testing/environment';
import { buildPage, buildPlaceDetail } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { zoomLevels } from '../../services/map';

const place = buildPlaceDetail({ name: 'Panjereh' });
const cluster = { lat: 35.73, lng: 51.41, placeCount: 40 };
const distantCluster = { lat: 36, lng: 52, placeCount: 7 };

async function renderMap(options?: EnvironmentOptions, clusters = [cluster, distantCluster]) {
  const environment = createTestEnvironment(options);
  environment.api.respond('get', '/map/pins', { pins: [place], clusters });
  environment.api.respond('get', '/map/places', buildPage([place]));
  environment.api.respond('get', '/places/{id}', place);
  await renderApp(environment, 'Tabs', { screen: 'Map' });
  await screen.findByText('Panjereh');
  return environment;
}

function expectParams(api: FakeApi, path: '/map/pins' | '/map/places', expected: object) {
  return waitFor(() =>
    expect(api.listRequests('get', path).at(-1)?.params).toMatchObject(expected),
  );
}

it('counts the pins and clustered places within the viewport', async () => {
  await renderMap();

  expect(screen.getByText('41 places here')).toBeOnTheScreen();
});

it('sorts by rating until Nearest is on', async () => {
  const { api } = await renderMap();
  await expectParams(api, '/map/places', { sort: 'rating' });

  fireEvent(screen.getByLabelText('Nearest'), 'valueChange', true);

  await expectParams(api, '/map/places', { sort: 'distance', lat: 35.7246, lng: 51.4069 });
});

it('filters the pins and the list by category', async () => {
  const { api } = await renderMap();

  fireEvent.press(screen.getByLabelText('Gym'));

  await expectParams(api, '/map/pins', { category: 'gym' });
  await expectParams(api, '/map/places', { category: 'gym' });
});

it('zooms in once when the first view is dense', async () => {
  const { api } = await renderMap({}, [{ lat: 35.7246, lng: 51.4069, placeCount: 400 }]);

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(api.listRequests('get', '/map/pins').map(({ params }) => params.zoom)).toEqual([14, 16]);
});

it('zooms in on a pressed cluster', async () => {
  const { api } = await renderMap();

  fireEvent.press(screen.getAllByTestId('map-cluster')[0]);

  await expectParams(api, '/map/pins', { zoom: zoomLevels.neighborhood + 2 });
});

it('opens Place from the preview card of a pin', async () => {
  await renderMap();
  fireEvent.press(screen.getByTestId('map-pin'));

  fireEvent.press(await within(screen.getByTestId('place-preview')).findByText('Panjereh'));

  expect(await screen.findByText('Getting there')).toBeOnTheScreen();
});

it('zooms out from an area without places', async () => {
  const { api } = await renderMap();
  api.respond('get', '/map/places', buildPage([]));
  fireEvent.press(screen.getByLabelText('Pool'));

  fireEvent.press(await screen.findByText('Search a wider area'));

  await expectParams(api, '/map/pins', { zoom: zoomLevels.neighborhood - 2 });
});

it('shows cached pins with the offline banner after a restart', async () => {
  const { storage } = await renderMap();
  screen.unmount();

  await renderMap({ storage, device: { isOnline: false } });

  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('keeps the pins and shows a banner when tiles fail', async () => {
  await renderMap();

  fireEvent(screen.getByTestId('map'), 'tileError');

  expect(await screen.findByText(/The map is offline/)).toBeOnTheScreen();
  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
});

it('reloads failed tiles when the device reconnects', async () => {
  const { device } = await renderMap();
  await act(async () => device.update({ isOnline: false }));
  const failedMap = screen.getByTestId('map');
  fireEvent(failedMap, 'tileError');

  await act(async () => device.update({ isOnline: true }));

  expect(screen.getByTestId('map') === failedMap).toBe(false);
  expect(screen.queryByText(/offline/)).toBeNull();
});

it('removes the pins of another category when the request fails', async () => {
  const { api } = await renderMap();
  api.respond('get', '/map/pins', new FakeFailure(503, { message: 'Try again soon.' }));

  fireEvent.press(screen.getByLabelText('Gym'));

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-pin')).toBeNull();
});

it('explains why it cannot recenter', async () => {
  const { device } = await renderMap();
  act(() => device.update({ locationSignal: 'servicesOff' }));

  fireEvent.press(screen.getByLabelText('Show my position'));

  expect(await screen.findByText('Location services are off')).toBeOnTheScreen();
});

it('lists places without a map when the build has no access token', async () => {
  await renderMap({ device: { hasMapToken: false } });

  expect(screen.getByText('Places around you')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
