import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPage, buildPlace, buildPlaceDetail, buildUser } from '../../../dev/testing/fixtures';
import { startStore } from '../../../dev/testing/startStore';
import { placesApi } from './places';
import { savedPlacesApi } from './savedPlaces';

async function startSignedIn() {
  const environment = createTestEnvironment({ user: buildUser() });
  const { api, device } = environment;
  const { store } = await startStore(environment);
  let savedId;
  api.respond('get', '/places/{id}', ({ params: { id } }) =>
    buildPlaceDetail({ id, viewer: { isSaved: id === savedId } }),
  );
  api.respond('put', '/me/saved-places/{id}', ({ params }) => void (savedId = params.id));
  api.respond('delete', '/me/saved-places/{id}', () => (savedId = undefined));

  async function dispatchAndFlush(thunk) {
    const result = await store.dispatch(thunk);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }
  const fetchPlace = id =>
    dispatchAndFlush(placesApi.endpoints.getPlace.initiate(id, { forceRefetch: true }));

  return {
    api,
    fetchPlace,
    fetchList: () => dispatchAndFlush(savedPlacesApi.endpoints.listSavedPlaces.initiate()),
    setPlaceSaved: (placeId, isSaved) =>
      dispatchAndFlush(savedPlacesApi.endpoints.setPlaceSaved.initiate({ placeId, isSaved })),
    /** Views 50 other places first, which evicts id from the recently viewed ones. */
    async fetchPlaceOffline(id) {
      for (let index = 0; index < 50; index++) {
        await fetchPlace(`place-${index}`);
      }
      device.update({ isOnline: false });
      return fetchPlace(id);
    },
  };
}

it('keeps a saved place beyond the recently viewed ones', async () => {
  const { setPlaceSaved, fetchPlaceOffline } = await startSignedIn();

  await setPlaceSaved('cafe', true);

  expect(await fetchPlaceOffline('cafe')).toMatchObject({ isSuccess: true, data: { id: 'cafe' } });
});

it('downloads a place that was saved on another device', async () => {
  const { api, fetchList, fetchPlaceOffline } = await startSignedIn();
  api.respond('get', '/me/saved-places', buildPage([buildPlace({ id: 'cafe' })]));

  await fetchList();

  expect(await fetchPlaceOffline('cafe')).toMatchObject({ isSuccess: true, data: { id: 'cafe' } });
});

it('drops the copy of a place that is no longer saved', async () => {
  const { setPlaceSaved, fetchPlaceOffline } = await startSignedIn();
  await setPlaceSaved('cafe', true);

  await setPlaceSaved('cafe', false);

  expect(await fetchPlaceOffline('cafe')).toMatchObject({ error: { status: 0 } });
});

it('drops the copy of a place that the server no longer has', async () => {
  const { api, setPlaceSaved, fetchPlace, fetchPlaceOffline } = await startSignedIn();
  await setPlaceSaved('cafe', true);

  api.respond('get', '/places/{id}', new FakeFailure(404));
  await fetchPlace('cafe');

  expect(await fetchPlaceOffline('cafe')).toMatchObject({ error: { status: 0 } });
});
