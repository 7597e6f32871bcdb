// Runs the library's own validation, above a stand-in for its native module.
import { NativeModules, Platform } from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeModule;
Platform.OS = 'android';
const { AlarmType } = require('react-native-notify-kit');
const { replaceReminders } = require('./notifications');

async function scheduleReminder(fields) {
  await replaceReminders([
    { id: 'a', time: Date.now() + 60_000, title: 'Opening', body: 'Due', route: {}, ...fields },
  ]);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('Android gets an inexact alarm', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test('a reminder whose time has just passed is still shown', async () => {
  const time = Date.now() - 1;

  expect((await scheduleReminder({ time })).trigger.timestamp).toBeGreaterThan(time);
});

test('a title stays text, although Android reads it as HTML', async () => {
  const { notification } = await scheduleReminder({ title: 'Bar <b> & grill' });

  expect(notification.title).toBe('Bar &lt;b> &amp; grill');
});
