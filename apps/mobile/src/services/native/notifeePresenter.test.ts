import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeePresenter } from './notifeePresenter';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const url = 'dorobar://profile';
const press = { notification: { data: { url } } };

it('reports the notification that launched the Android app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce(press);
  const listener = jest.fn();

  createNotifeePresenter().onPress(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[url]]);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports an early press from %s to the first listener only',
  method => {
    const presenter = createNotifeePresenter();
    const listener = jest.fn();
    notifee[method].mock.lastCall[0]({ type: EventType.PRESS, detail: press });

    presenter.onPress(listener)();
    presenter.onPress(listener);

    expect(listener.mock.calls).toEqual([[url]]);
  },
);

it.each([
  ['android', '&lt;b>A &amp; B<br>C'],
  ['ios', '<b>A & B\nC'],
])('shows markup as text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifeePresenter().show({ id: 'id', title: 'Title', body: '<b>A & B\nC', url });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});
