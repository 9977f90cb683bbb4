import type { Message, Notification, ServerEvent, Thread } from '@dorobar/shared/api';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { createTestEnvironment, type EnvironmentOptions } from './environment';
import { buildMember, buildPage, buildPlace, buildUser } from './fixtures';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: generateUuid(),
    threadId: generateUuid(),
    senderId: generateUuid(),
    body: 'Welcome!',
    status: 'visible',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Required<Thread> {
  const { id = generateUuid(), place = buildPlace(), member = buildMember() } = overrides;
  const lastMessage = buildMessage({ threadId: id });
  return {
    id,
    place,
    member,
    lastMessage,
    placeId: place.id,
    userId: member.id,
    role: 'member',
    lastMessageAt: lastMessage.createdAt,
    unreadForUser: 0,
    unreadForOwner: 0,
    isBlocked: false,
    ...overrides,
  };
}

export function buildMessageNotification(threadId: string): Notification {
  return {
    id: generateUuid(),
    kind: 'message',
    title: 'Test Place',
    body: 'Hello',
    url: `dorobar://threads/${threadId}`,
    threadId,
    createdAt: new Date().toISOString(),
  };
}

/** A signed-in member with one thread, which holds one received message. */
export function createMessagingEnvironment({
  user = buildUser(),
  ...options
}: EnvironmentOptions = {}) {
  const environment = createTestEnvironment({ user, ...options });
  const { api, services } = environment;
  const thread = buildThread({ member: user });
  api.respond('get', '/threads', buildPage([thread]));
  api.respond('get', '/threads/{id}', thread);
  api.respond('post', '/threads', thread);
  api.respond('get', '/threads/{id}/messages', buildPage([thread.lastMessage]));
  api.respond('post', '/threads/{id}/read', undefined);

  const emitEvent = (event: ServerEvent) => runUpdate(() => services.socket.emitEvent(event));
  const setOnline = (isOnline: boolean) => runUpdate(() => environment.device.update({ isOnline }));
  return { ...environment, user, thread, emitEvent, setOnline, setAppState: mockAppState() };
}

/** Runs update, then the requests and renders that follow from it. */
export async function runUpdate(update?: () => void) {
  await act(async () => update?.());
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function mockAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status: AppStateStatus) =>
    runUpdate(() => {
      AppState.currentState = status;
      listeners.forEach(listener => listener(status));
    });
}
