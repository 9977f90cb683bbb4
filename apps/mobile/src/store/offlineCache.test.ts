import { FakeFailure } from '../../dev/fakes/api';
import { createTestEnvironment } from '../../dev/testing/environment';
import { buildPlaceDetail, buildUser } from '../../dev/testing/fixtures';
import { startStore } from '../../dev/testing/startStore';
import { placesApi } from './endpoints/places';
import { endSession } from './sessionThunks';

async function startWithViewedPlace() {
  const environment = createTestEnvironment({ user: buildUser() });
  const { store } = await startStore(environment);
  const respondWith = responder => environment.api.respond('get', '/places/{id}', responder);
  const fetchPlace = id =>
    store.dispatch(placesApi.endpoints.getPlace.initiate(id, { forceRefetch: true })).unwrap();
  respondWith(({ params }) => buildPlaceDetail({ id: params.id }));
  await fetchPlace('viewed');
  return { ...environment, store, fetchPlace, respondWith };
}

it.each([0, 503])('returns the stored response when a request gets status %d', async status => {
  const { fetchPlace, respondWith } = await startWithViewedPlace();

  respondWith(new FakeFailure(status));

  await expect(fetchPlace('viewed')).resolves.toMatchObject({ id: 'viewed' });
});

it('drops the oldest place beyond 50', async () => {
  const { fetchPlace, device } = await startWithViewedPlace();

  for (let index = 0; index < 50; index++) {
    await fetchPlace(`place-${index}`);
  }
  device.update({ isOnline: false });

  await expect(fetchPlace('viewed')).rejects.toMatchObject({ status: 0 });
  await expect(fetchPlace('place-0')).resolves.toMatchObject({ id: 'place-0' });
});

it('drops a place that the server no longer has', async () => {
  const { fetchPlace, respondWith, device } = await startWithViewedPlace();

  respondWith(new FakeFailure(404));
  await expect(fetchPlace('viewed')).rejects.toMatchObject({ status: 404 });
  device.update({ isOnline: false });

  await expect(fetchPlace('viewed')).rejects.toMatchObject({ status: 0 });
});

it('treats an unreadable entry as missing and keeps the others', async () => {
  const { fetchPlace, storage, device } = await startWithViewedPlace();
  await fetchPlace('other');
  await jest.advanceTimersByTimeAsync(0);

  await storage.setItem('cache:1:places:viewed', '{"id":');
  device.update({ isOnline: false });

  await expect(fetchPlace('viewed')).rejects.toMatchObject({ status: 0 });
  await expect(fetchPlace('other')).resolves.toMatchObject({ id: 'other' });
});

it('is cleared by signing out', async () => {
  const { fetchPlace, store, device } = await startWithViewedPlace();

  await store.dispatch(endSession());
  device.update({ isOnline: false });

  await expect(fetchPlace('viewed')).rejects.toMatchObject({ status: 0 });
});
