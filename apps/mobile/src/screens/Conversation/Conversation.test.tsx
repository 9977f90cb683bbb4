import { fireEvent, screen } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { buildPage, buildPlaceDetail } from '../../../dev/testing/fixtures';
import {
  buildMessage,
  buildMessageNotification,
  createMessagingEnvironment,
  runUpdate,
} from '../../../dev/testing/messagingFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import * as bubbleModule from './MessageBubble';
import * as entriesModule from './messageEntries';

const MESSAGES_PATH = '/threads/{id}/messages';
const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
const buildEntries = jest.spyOn(entriesModule, 'buildMessageEntries');

async function openConversation(environment = createMessagingEnvironment()) {
  await renderApp(environment, 'Conversation', { threadId: environment.thread.id });
  await screen.findByText('Welcome!');
  await runUpdate();
  return environment;
}

const pressLabel = label =>
  runUpdate(() => fireEvent.press(screen.getAllByLabelText(label).at(-1)));
const pressText = text => runUpdate(() => fireEvent.press(screen.getByText(text)));
const typeDraft = text => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function sendMessage(body) {
  typeDraft(body);
  await pressLabel('Send');
}

function receiveMessage({ emitEvent, thread }, body = 'New') {
  return emitEvent({ type: 'message', message: buildMessage({ threadId: thread.id, body }) });
}

describe('sending', () => {
  it.each([
    ['response', 'event'],
    ['event', 'response'],
    ['fetch', 'response'],
  ])('keeps exactly one row when the %s precedes the %s', async (...sources) => {
    const { api, emitEvent, thread, user } = await openConversation();
    let resolveResponse;
    api.respond('post', MESSAGES_PATH, () => new Promise(resolve => (resolveResponse = resolve)));
    await sendMessage('Hi');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    const idempotencyKey = api.listRequests('post', MESSAGES_PATH)[0].headers['Idempotency-Key'];
    const message = buildMessage({
      threadId: thread.id,
      senderId: user.id,
      body: 'Hi',
      idempotencyKey,
    });
    const deliveries = {
      response: () => runUpdate(() => resolveResponse(message)),
      event: () => emitEvent({ type: 'message', message }),
      fetch: () => {
        api.respond('get', MESSAGES_PATH, buildPage([message, thread.lastMessage]));
        return emitEvent({ type: 'ready' });
      },
    };
    buildEntries.mockClear();

    for (const source of sources) {
      await deliveries[source]();
      expect(screen.getByText(/^Sent/)).toBeOnTheScreen();
    }

    const renderedRowIds = buildEntries.mock.results.map(({ value }) =>
      value.map(entry => entry.rowId).join(),
    );
    expect([...new Set(renderedRowIds)]).toEqual([`${thread.lastMessage.id},${idempotencyKey}`]);
  });

  it.each([
    ['only spaces', '  ', 0],
    ['1,000 emoji', '😀'.repeat(1000), 1],
    ['1,001 letters', 'a'.repeat(1001), 0],
  ])('applies the length limits to %s', async (_name, body, expectedCount) => {
    const { api } = await openConversation();

    await sendMessage(body);

    expect(api.listRequests('post', MESSAGES_PATH)).toHaveLength(expectedCount);
  });

  it('restores the draft after a restart', async () => {
    const environment = await openConversation();
    await runUpdate(() => typeDraft('Half a sen'));
    screen.unmount();

    await openConversation(environment);

    expect(screen.getByDisplayValue('Half a sen')).toBeOnTheScreen();
  });

  it('lists a first message that was queued offline in the inbox, which reopens it', async () => {
    const environment = createMessagingEnvironment();
    const place = buildPlaceDetail({ name: 'New Place' });
    environment.api.respond('get', '/places/{id}', place);
    await renderApp(environment, 'Place', { placeId: place.id });
    await environment.setOnline(false);
    await runUpdate(() => navigationRef.navigate('Conversation', { placeId: place.id }));
    await sendMessage('Open today?');

    await runUpdate(() => navigationRef.navigate('Tabs', { screen: 'Inbox' }, { pop: true }));
    await pressText('You: Open today?');

    expect(screen.getByTestId('message-row')).toHaveTextContent(/Open today\?Queued/);
  });
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const environment = await openConversation();
    environment.api.respond('post', MESSAGES_PATH, new FakeFailure(422, { message: 'Refused.' }));
    await sendMessage('Hi');
    await screen.findByText('Refused.');
    return environment;
  }

  it('is sent by Retry', async () => {
    const { api, thread, user } = await sendRefusedMessage();
    api.respond('post', MESSAGES_PATH, buildMessage({ threadId: thread.id, senderId: user.id }));

    await pressLabel('Retry');

    expect(screen.getByText(/^Sent/)).toBeOnTheScreen();
  });

  it('moves to the end of the draft on Edit', async () => {
    await sendRefusedMessage();
    typeDraft('Draft');

    await pressLabel('Edit');

    expect(screen.getByLabelText('Message')).toHaveProp('value', 'Draft\nHi');
    expect(screen.queryByText('Hi')).not.toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await sendRefusedMessage();
    await pressLabel('Discard');
    expect(screen.getByText('Discard this message?')).toBeOnTheScreen();

    await pressLabel('Discard');

    expect(screen.getAllByTestId('message-row')).toHaveLength(1);
  });
});

describe('receiving', () => {
  it('re-renders no other row', async () => {
    const environment = await openConversation();
    const { api, emitEvent, thread } = environment;
    const message = buildMessage({ threadId: thread.id, body: 'New' });
    api.respond('get', MESSAGES_PATH, buildPage([message, thread.lastMessage]));
    api.respond('get', '/threads', buildPage([{ ...thread, lastMessage: message }]));
    renderBubble.mockClear();

    await emitEvent({ type: 'message', message });

    expect(renderBubble.mock.calls.map(([entry]) => entry.body)).toEqual(['New']);
  });

  it.each([
    [
      'the app is in the background',
      app => app.setAppState('background'),
      app => app.setAppState('active'),
    ],
    [
      'another screen is on top',
      () => runUpdate(() => navigationRef.navigate('BlockedList')),
      () => runUpdate(navigationRef.goBack),
    ],
  ])('defers marking as read while %s', async (_name, hideConversation, showConversation) => {
    const environment = await openConversation();
    const countReadRequests = () =>
      environment.api.listRequests('post', '/threads/{id}/read').length;
    await hideConversation(environment);
    await receiveMessage(environment);
    expect(countReadRequests()).toBe(1);

    await showConversation(environment);

    expect(countReadRequests()).toBe(2);
  });

  it.each([
    [0, 'active'],
    [1, 'background'],
  ])(
    'raises %d notifications for the open thread in the %s state',
    async (expectedCount, status) => {
      const { device, emitEvent, setAppState, thread } = await openConversation();
      await setAppState(status);

      await emitEvent({ type: 'notification', notification: buildMessageNotification(thread.id) });

      expect(device.listEvents('notification')).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['۲ نفر، OK؟', 'rtl'],
    ['۲ people, باشه?', 'ltr'],
  ])('lays out %s as %s', async (body, writingDirection) => {
    await receiveMessage(await openConversation(), body);

    expect(screen.getByText(body)).toHaveStyle({ writingDirection });
  });
});

it('loads an older page under its own day', async () => {
  const environment = createMessagingEnvironment();
  const { api, thread } = environment;
  const createdAt = new Date(Date.now() - 86_400_000).toISOString();
  const olderMessage = buildMessage({ threadId: thread.id, body: 'Older', createdAt });
  api.respond('get', MESSAGES_PATH, ({ params }) =>
    params.cursor ? buildPage([olderMessage]) : buildPage([thread.lastMessage], 'next'),
  );
  await openConversation(environment);

  await runUpdate(() => fireEvent(screen.getByTestId('message-list'), 'endReached'));

  const [newestRow, oldestRow] = screen.getAllByTestId('message-row');
  expect(newestRow).toHaveTextContent(/^TodayWelcome!/);
  expect(oldestRow).toHaveTextContent(/^YesterdayOlder/);
});

it.each([
  ['post', '/threads'],
  ['get', MESSAGES_PATH],
])('offers Retry after %s %s fails', async (method, path) => {
  const environment = createMessagingEnvironment();
  const { api, thread } = environment;
  const place = buildPlaceDetail();
  api.respond('get', '/places/{id}', place);
  api.respond(method, path, new FakeFailure(503));
  await renderApp(environment, 'Conversation', { placeId: place.id });
  await screen.findByText('Some messages didn’t load.');
  api.respond('post', '/threads', thread);
  api.respond(
    'get',
    MESSAGES_PATH,
    buildPage([buildMessage({ threadId: thread.id, body: 'Loaded' })]),
  );

  await pressLabel('Retry');

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});

it('reports the selected message', async () => {
  const { thread } = await openConversation();
  await pressLabel('More options');
  await pressText('Report a message');

  await pressLabel('Report this message');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { targetType: 'message', targetId: thread.lastMessage.id },
  });
});

describe('blocking', () => {
  it('replaces the composer until the thread is unblocked', async () => {
    const { api, thread } = await openConversation();
    api.respond('put', '/threads/{id}/block', () => void (thread.isBlocked = true));
    api.respond('delete', '/threads/{id}/block', () => void (thread.isBlocked = false));
    await pressLabel('More options');
    await pressText('Block Test Place');
    await pressLabel('Block');
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();

    await pressLabel('Unblock');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  it('removes an unblocked user from the blocked list', async () => {
    const environment = createMessagingEnvironment();
    const { senderId: userId, createdAt } = buildMessage();
    const blocks = [{ userId, name: 'Sara', createdAt }];
    environment.api.respond('get', '/me/blocks', buildPage(blocks));
    environment.api.respond('delete', '/me/blocks/{id}', () => void blocks.pop());
    await renderApp(environment, 'BlockedList');
    await screen.findByText('Sara');

    await pressLabel('Unblock');

    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
