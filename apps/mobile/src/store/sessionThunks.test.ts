import { createTestEnvironment } from '../../dev/testing/environment';
import { buildPlace, buildUser } from '../../dev/testing/fixtures';
import { startStore } from '../../dev/testing/startStore';
import { itemAdded } from './queue/queueSlice';
import { createQueueItem } from './queue/queueThunks';
import { deleteAccount } from './sessionThunks';
import { businessDraftSaved } from './slices/businessDrafts';
import { messageDraftChanged } from './slices/messageDrafts';
import { draftPhotosAdded } from './slices/reviewDrafts';

const user = buildUser();
const place = buildPlace();

/** Starts a store in which ownerId has a failed photo and one draft of each kind, with 3 files. */
async function startWithUnsentData(ownerId) {
  const environment = createTestEnvironment({ user });
  environment.api.respond('delete', '/me', undefined);
  const { photos } = environment.services;
  const { store } = await startStore(environment);
  const createFile = async () => (await photos.selectPhotos('library', 1)).fileNames[0];

  const write = { kind: 'photo', placeId: place.id, fileName: await createFile() };
  const draft = { id: 'draft', values: { photoFileName: await createFile() } };
  const actions = [
    itemAdded({ ...createQueueItem(ownerId, write), error: { status: 422 } }),
    draftPhotosAdded({ userId: ownerId, placeId: place.id, fileNames: [await createFile()] }),
    businessDraftSaved({ userId: ownerId, draft }),
    messageDraftChanged({ userId: ownerId, conversationId: place.id, text: 'Hello' }),
  ];
  actions.forEach(action => store.dispatch(action));
  return { store, storedFileNames: photos.storedFileNames };
}

function selectUnsentData({ queue, reviewDrafts, businessDrafts, messageDrafts }) {
  return [
    ...queue,
    ...Object.values(reviewDrafts).flatMap(Object.values),
    ...Object.values(businessDrafts),
    ...Object.values(messageDrafts),
  ];
}

describe('deleteAccount', () => {
  it('deletes the account’s queue items and drafts with their photo files', async () => {
    const { store, storedFileNames } = await startWithUnsentData(user.id);

    await store.dispatch(deleteAccount(user.id));

    expect(selectUnsentData(store.getState())).toEqual([]);
    expect(storedFileNames.size).toBe(0);
  });

  it('keeps those of another account on the device', async () => {
    const { store, storedFileNames } = await startWithUnsentData('other-user');

    await store.dispatch(deleteAccount(user.id));

    expect(selectUnsentData(store.getState())).toHaveLength(4);
    expect(storedFileNames.size).toBe(3);
  });
});
