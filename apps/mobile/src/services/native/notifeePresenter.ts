import type { Notification } from '@dorobar/shared/api';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPresenter } from '../push';

const ANDROID_CHANNEL = {
  id: 'default',
  name: 'Dorobar',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export function createNotifeePresenter(): NotificationPresenter {
  let pressListener: ((url: string) => void) | undefined;
  /** A press that arrived before the app's screens were mounted. */
  let pendingPress: EventDetail | null = null;

  function reportPress(press: EventDetail | null) {
    pendingPress = pressListener ? null : press;
    const url = press?.notification?.data?.url;
    if (typeof url === 'string') {
      pressListener?.(url);
    }
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    requestPermission: async () => void (await notifee.requestPermission()),
    show: displayNotification,
    dismissThread: threadId => notifee.cancelDisplayedNotification(threadId),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    onPress(listener) {
      pressListener = listener;
      reportPress(pendingPress);
      // iOS reports the press that launched the app as an event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(reportPress);
      }
      return () => void (pressListener = undefined);
    },
  };
}

async function displayNotification({ id, threadId, title, body, url }: Notification) {
  const channelId = await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    // A thread's newest message replaces its earlier notification.
    id: threadId ?? id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  });
}

/** On Android, Notifee parses a notification's text as HTML. */
function escapeText(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}
