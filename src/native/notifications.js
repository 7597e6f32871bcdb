import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
// The library refuses a time that is not in the future.
const MIN_DELAY_MS = 1_000;

let pressListener = null;
// A press that launches the app is reported before any screen can listen.
let pendingRoute = null;

function deliverPendingRoute() {
  if (pendingRoute && pressListener) {
    pressListener(pendingRoute);
    pendingRoute = null;
  }
}

function reportPress({ data }) {
  pendingRoute = JSON.parse(data.route);
  deliverPendingRoute();
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function isAuthorised({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function requestAccess() {
  return isAuthorised(await notifee.requestPermission());
}

export async function checkAccess() {
  return isAuthorised(await notifee.getNotificationSettings());
}

export async function replaceReminders(reminders) {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(CHANNEL);
  for (const { id, time, title, body, route } of reminders) {
    await notifee.createTriggerNotification(
      {
        id,
        title: Platform.OS === 'android' ? escapeHtml(title) : title,
        body,
        data: { route: JSON.stringify(route) },
        android: { channelId: CHANNEL.id, smallIcon: 'ic_notification' },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(time, Date.now() + MIN_DELAY_MS),
        // The library's default needs the exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

/** Also removes those that are being displayed. */
export function clearReminders() {
  return notifee.cancelAllNotifications();
}

/** Calls `listener` with the route of each pressed reminder, including one that launched the app. */
export function subscribeToPresses(listener) {
  pressListener = listener;
  deliverPendingRoute();
  // iOS reports a launch as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => initial && reportPress(initial.notification));
  }
  return () => {
    pressListener = null;
  };
}
