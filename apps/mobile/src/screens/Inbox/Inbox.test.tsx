import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildMember, buildPage, buildUser } from '../../../dev/testing/fixtures';
import {
  buildMessageNotification,
  buildThread,
  createMessagingEnvironment,
  runUpdate,
} from '../../../dev/testing/messagingFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { App } from '../../App';
import { navigationRef } from '../../navigation/navigationRef';

async function openInbox(environment = createMessagingEnvironment()) {
  await renderApp(environment, 'Tabs', { screen: 'Inbox' });
  await runUpdate();
  return environment;
}

describe('the inbox', () => {
  it('asks a visitor to sign in', async () => {
    await openInbox(createTestEnvironment());

    expect(screen.getByText('Talk to local businesses')).toBeOnTheScreen();
  });

  it('shows the empty state after a failed request is retried', async () => {
    const { api } = await openInbox(createTestEnvironment({ user: buildUser() }));
    api.respond('get', '/threads', buildPage([]));

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('shows an owner the member, the business and the unread count', async () => {
    const environment = createMessagingEnvironment();
    const member = buildMember({ displayName: 'Sara' });
    const thread = buildThread({ role: 'owner', member, unreadForOwner: 3 });
    environment.api.respond('get', '/threads', buildPage([thread]));

    await openInbox(environment);

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Sara.*Test Place.*Welcome!/);
    expect(screen.getByLabelText('3 unread')).toBeOnTheScreen();
  });

  it('lists only the threads of one business in BusinessMessages', async () => {
    const environment = createMessagingEnvironment();
    const thread = buildThread({ role: 'owner', member: buildMember({ displayName: 'Sara' }) });
    environment.api.respond('get', '/threads', ({ params }) =>
      buildPage(params.placeId === thread.placeId ? [thread] : []),
    );

    await renderApp(environment, 'BusinessMessages', { placeId: thread.placeId });

    expect(await screen.findByText('Sara')).toBeOnTheScreen();
  });

  it.each(['ready', 'message', 'threadRead'])(
    'updates the tab badge on the %s event',
    async type => {
      const { api, emitEvent, thread } = await openInbox();
      api.respond('get', '/me/unread', { messageCount: 2 });

      await emitEvent({ type, threadId: thread.id, message: thread.lastMessage });

      expect(screen.getByLabelText('Inbox, 2 unread')).toBeOnTheScreen();
    },
  );
});

describe('the socket', () => {
  it('connects when the device returns online', async () => {
    const { services, setOnline } = await openInbox();
    await setOnline(false);
    expect(services.socket.connection).toBeUndefined();

    await setOnline(true);

    expect(services.socket.connection).toBeDefined();
  });

  it('reconnects when the app returns to the foreground', async () => {
    const { services, setAppState } = await openInbox();
    const connect = jest.spyOn(services.socket, 'connect');

    await setAppState('background');
    await setAppState('active');

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('signs out and closes when the server has ended the session', async () => {
    const { api, services } = await openInbox();
    api.respond('get', '/me', new FakeFailure(401));

    await runUpdate(services.socket.connection.onUnauthenticated);

    expect(screen.getByText('Talk to local businesses')).toBeOnTheScreen();
    expect(services.socket.connection).toBeUndefined();
  });
});

describe('notifications', () => {
  it('send one push token at each connection until the server stores it', async () => {
    const { api, emitEvent, services, user } = await openInbox();
    api.respond('patch', '/me', new FakeFailure(503));
    await emitEvent({ type: 'ready' });
    api.respond('patch', '/me', user);

    await emitEvent({ type: 'ready' });
    await emitEvent({ type: 'ready' });

    const input = { pushToken: await services.push.register() };
    expect(api.listRequests('patch', '/me').map(({ body }) => body)).toEqual([input, input]);
  });

  it('do not ask for the permission on the sign-in screens', async () => {
    const environment = createTestEnvironment();
    const requestPermission = jest.spyOn(environment.services.push, 'requestPermission');
    const user = buildUser({ acceptsRules: false });
    environment.api.respond('post', '/auth/verify', { token: 'token', user });
    await renderApp(environment, 'SignInCode', { email: user.email });
    await runUpdate(() => fireEvent.changeText(screen.getByDisplayValue(''), '123456'));
    expect(navigationRef.getCurrentRoute().name).toBe('ProfileSetup');
    expect(requestPermission).not.toHaveBeenCalled();

    await runUpdate(() => navigationRef.navigate('Tabs'));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('are shown once and acknowledged each time they arrive', async () => {
    const { device, emitEvent, services, thread } = await openInbox();
    const notification = buildMessageNotification(thread.id);

    await emitEvent({ type: 'notification', notification });
    await emitEvent({ type: 'notification', notification });

    const acknowledgement = { type: 'acknowledge', notificationId: notification.id };
    expect(device.listEvents('notification')).toEqual(['Test Place: Hello']);
    expect(services.socket.sentEvents).toEqual([acknowledgement, acknowledgement]);
  });

  it('refresh the account after a moderation decision', async () => {
    const { api, emitEvent } = await openInbox();
    const notification = { id: 'id', kind: 'moderation', title: 'Approved', body: '' };

    await emitEvent({ type: 'notification', notification });

    expect(api.listRequests('get', '/me')).toHaveLength(2);
  });

  const { id } = buildThread();
  it.each([
    [`threads/${id}`, { name: 'Conversation', params: { threadId: id } }],
    [`businesses/${id}/reviews`, { name: 'BusinessReviews', params: { placeId: id } }],
    ['profile?section=reviews', { name: 'Profile', params: { section: 'reviews' } }],
    ['Settings', { name: 'Explore' }],
  ])('that launched the app with %s open %j', async (path, expectedRoute) => {
    const environment = createMessagingEnvironment();
    jest
      .spyOn(environment.services.push, 'onPress')
      .mockImplementationOnce(listener => listener(`dorobar://${path}`));

    render(
      <SafeAreaProvider
        initialMetrics={{
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 0, bottom: 0, left: 0, right: 0 },
        }}
      >
        <App services={environment.services} />
      </SafeAreaProvider>,
    );
    await runUpdate();
    await runUpdate();

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});
