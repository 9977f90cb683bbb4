import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPhoto, buildPlace, buildReview, buildUser } from '../../../dev/testing/fixtures';
import { startStore } from '../../../dev/testing/startStore';
import { endSession, startSession } from '../sessionThunks';
import { itemRetried } from './queueSlice';
import { enqueueWrite } from './queueThunks';

const MESSAGES_PATH = '/threads/{id}/messages';
const user = buildUser();
const place = buildPlace();

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(60_000);

/** failures are the responses to the first message requests; later ones succeed. */
async function startQueue({ failures = [], ...options } = {}) {
  const environment = createTestEnvironment({ user, ...options });
  const { api } = environment;
  api.respond(
    'post',
    MESSAGES_PATH,
    ({ body }) => failures.shift() ?? { id: body.body, threadId: 'thread', ...body },
  );
  api.respond('post', '/reviews', buildReview());
  const { store, stop } = await startStore(environment);
  return {
    ...environment,
    store,
    stop,
    enqueueMessages: (...bodies) =>
      bodies.forEach(body =>
        store.dispatch(enqueueWrite({ kind: 'message', place, threadId: 'thread', body })),
      ),
    enqueueReview: photoFileNames =>
      store.dispatch(
        enqueueWrite({ kind: 'review', place, rating: 4, text: 'Text', photoFileNames }),
      ),
    listSentBodies: () => api.listRequests('post', MESSAGES_PATH).map(({ body }) => body.body),
  };
}

describe('messages', () => {
  it.each([0, 408, 429, 503])(
    'keep their order when the first gets status %d once',
    async status => {
      const queue = await startQueue({ failures: [new FakeFailure(status)] });

      queue.enqueueMessages('A', 'B', 'C');
      await advanceOneMinute();

      expect(queue.listSentBodies()).toEqual(['A', 'A', 'B', 'C']);
    },
  );

  it('are retried with the same idempotency key', async () => {
    const queue = await startQueue({ failures: [new FakeFailure(0)] });

    queue.enqueueMessages('A');
    const [{ id }] = queue.store.getState().queue;
    await advanceOneMinute();

    const requests = queue.api.listRequests('post', MESSAGES_PATH);
    expect(requests.map(({ headers }) => headers['Idempotency-Key'])).toEqual([id, id]);
  });

  it('proceed after a refused one, which keeps its text and the server’s message', async () => {
    const queue = await startQueue({ failures: [new FakeFailure(422, { message: 'Refused.' })] });

    queue.enqueueMessages('A', 'B');
    await advanceOneMinute();

    expect(queue.listSentBodies()).toEqual(['A', 'B']);
    expect(queue.store.getState().queue).toMatchObject([
      { write: { body: 'A' }, error: { message: 'Refused.' } },
    ]);
  });

  it('are sent as soon as the connection returns', async () => {
    const queue = await startQueue({ device: { isOnline: false } });
    queue.enqueueMessages('A');
    await advanceOneMinute();

    queue.device.update({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.listSentBodies()).toEqual(['A']);
  });

  it('are sent after a restart', async () => {
    const firstLaunch = await startQueue({ device: { isOnline: false } });
    firstLaunch.enqueueMessages('A', 'B');
    await advanceOneMinute();
    firstLaunch.stop();

    const secondLaunch = await startQueue({ storage: firstLaunch.storage });
    await advanceOneMinute();

    expect(secondLaunch.listSentBodies()).toEqual(['A', 'B']);
  });

  it('are not sent as another member', async () => {
    const queue = await startQueue({ device: { isOnline: false } });
    queue.enqueueMessages('A');

    await queue.store.dispatch(endSession());
    await queue.store.dispatch(startSession({ token: 'other', user: buildUser() }));
    queue.device.update({ isOnline: true });
    await advanceOneMinute();

    expect(queue.listSentBodies()).toEqual([]);
  });

  it('pause at a 401 until the account signs in again', async () => {
    const queue = await startQueue({ failures: [new FakeFailure(401)] });
    queue.enqueueMessages('A', 'B');
    await advanceOneMinute();
    expect(queue.listSentBodies()).toEqual(['A']);

    await queue.store.dispatch(startSession({ token: 'renewed', user }));
    await advanceOneMinute();

    expect(queue.listSentBodies()).toEqual(['A', 'A', 'B']);
  });
});

describe('photos', () => {
  it('are deleted from the device once uploaded', async () => {
    const queue = await startQueue();
    queue.api.respond('post', '/photos', buildPhoto());
    const { fileNames } = await queue.services.photos.selectPhotos('library', 1);

    queue.enqueueReview(fileNames);
    await advanceOneMinute();

    expect(queue.services.photos.storedFileNames.size).toBe(0);
  });

  it('fail after 3 retries without sending their review again', async () => {
    const queue = await startQueue();
    queue.api.respond('post', '/photos', new FakeFailure(503));

    queue.enqueueReview(['a.jpg']);
    await advanceOneMinute();

    expect(queue.api.listRequests('post', '/reviews')).toHaveLength(1);
    expect(queue.api.listRequests('post', '/photos')).toHaveLength(4);
    expect(queue.store.getState().queue).toMatchObject([
      { write: { fileName: 'a.jpg' }, error: { status: 503 } },
    ]);
  });

  it('upload when retried after failing', async () => {
    const queue = await startQueue();
    queue.api.respond('post', '/photos', new FakeFailure(503));
    queue.enqueueReview(['a.jpg']);
    await advanceOneMinute();

    queue.api.respond('post', '/photos', buildPhoto());
    queue.store.dispatch(itemRetried(queue.store.getState().queue[0].id));
    await advanceOneMinute();

    expect(queue.store.getState().queue).toEqual([]);
  });
});
