import { FakeFailure } from '../../dev/fakes/api';
import { createTestEnvironment } from '../../dev/testing/environment';
import { buildUser } from '../../dev/testing/fixtures';
import { startStore } from '../../dev/testing/startStore';
import { accountApi } from './endpoints/account';
import { itemAdded } from './queue/queueSlice';
import { createQueueItem } from './queue/queueThunks';
import { deleteAccount, signOut } from './sessionThunks';
import { selectToken, selectUser } from './slices/session';
import { selectToast } from './slices/toast';

const user = buildUser();
const token = `token-${user.id}`;

async function startMemberStore(device = {}) {
  const environment = createTestEnvironment({ user, device });
  return { ...environment, ...(await startStore(environment)) };
}

function buildFailedPhotoItem(userId, fileName) {
  return { ...createQueueItem(userId, { kind: 'photo', fileName }), error: { status: 422 } };
}

describe('signOut', () => {
  it('sends the session’s token to the server', async () => {
    const { api, store } = await startMemberStore();

    await store.dispatch(signOut());

    const [request] = api.listRequests('post', '/auth/signout');
    expect(request.headers.Authorization).toBe(`Bearer ${token}`);
  });

  it('ends the session offline', async () => {
    const { services, store } = await startMemberStore({ isOnline: false });

    await store.dispatch(signOut());

    expect(selectUser(store.getState())).toBeNull();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('deletes the queued writes and photo files of that account only', async () => {
    const { api, services, store } = await startMemberStore();
    api.respond('delete', '/me', undefined);
    const otherItem = buildFailedPhotoItem('other-user', 'other.jpg');
    services.photos.storedFileNames.add('own.jpg').add('other.jpg');
    store.dispatch(itemAdded(buildFailedPhotoItem(user.id, 'own.jpg')));
    store.dispatch(itemAdded(otherItem));

    await store.dispatch(deleteAccount(user.id));

    expect(store.getState().queue).toEqual([otherItem]);
    expect([...services.photos.storedFileNames]).toEqual(['other.jpg']);
  });

  it('reports no expired session for a concurrent 401', async () => {
    const { api, store } = await startMemberStore();
    api.respond('get', '/me', new FakeFailure(401));
    let finishDeletion;
    api.respond('delete', '/me', () => new Promise(resolve => (finishDeletion = resolve)));

    const deletion = store.dispatch(deleteAccount(user.id));
    await store.dispatch(accountApi.endpoints.getAccount.initiate());
    finishDeletion();
    await deletion;

    expect(selectToast(store.getState())).toBeNull();
  });

  it('keeps the session when the request fails', async () => {
    const { api, store } = await startMemberStore();
    api.respond('delete', '/me', new FakeFailure(503));

    await expect(store.dispatch(deleteAccount(user.id))).rejects.toMatchObject({ status: 503 });

    expect(selectToken(store.getState())).toBe(token);
  });
});
