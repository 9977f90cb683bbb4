import { createTestEnvironment } from '../../dev/testing/environment';
import { buildUser } from '../../dev/testing/fixtures';
import { startStore } from '../../dev/testing/startStore';
import { languageSelected, themeSelected } from './slices/preferences';
import { selectToken, selectUser } from './slices/session';
import { selectToast } from './slices/toast';

const user = buildUser();

const waitForWrites = () => jest.advanceTimersByTimeAsync(1_000);

it('restores the session without a network', async () => {
  const { store } = await startStore(createTestEnvironment({ user, device: { isOnline: false } }));

  expect(selectUser(store.getState())).toEqual(user);
  expect(selectToken(store.getState())).toBe(`token-${user.id}`);
});

it('deletes a token that the keychain kept across a reinstall', async () => {
  const environment = createTestEnvironment();
  await environment.services.tokenStorage.writeToken('stale');

  await startStore(environment);

  expect(await environment.services.tokenStorage.readToken()).toBeNull();
});

it('keeps the other slices when one is corrupt', async () => {
  const environment = createTestEnvironment({ user });
  await environment.storage.setItem('state:recents', '{"version":1,"sta');

  const { store } = await startStore(environment);

  expect(store.getState()).toMatchObject({ session: { user }, recents: { places: [] } });
});

it('overwrites nothing when storage cannot be read', async () => {
  const environment = createTestEnvironment();
  jest.spyOn(environment.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const setItem = jest.spyOn(environment.storage, 'setItem');

  await expect(startStore(environment)).rejects.toThrow('I/O error');
  await waitForWrites();

  expect(setItem).not.toHaveBeenCalled();
});

it('tells the user when storage cannot be written', async () => {
  const environment = createTestEnvironment();
  const { store } = await startStore(environment);
  jest.spyOn(environment.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  store.dispatch(themeSelected('dark'));
  await waitForWrites();

  expect(selectToast(store.getState()).message).toMatch(/Free up some space/);
});

it('stores a new language before the direction changes and the app restarts', async () => {
  const environment = createTestEnvironment();
  const { store } = await startStore(environment);
  const applyDirection = jest
    .spyOn(environment.services.locale, 'applyDirection')
    .mockImplementation(() => environment.storage.getItem('state:preferences'));

  store.dispatch(languageSelected('fa'));
  await waitForWrites();

  expect(await applyDirection.mock.results[0].value).toContain('"language":"fa"');
});
