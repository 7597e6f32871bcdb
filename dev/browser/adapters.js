import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import * as camera from './camera';
import { DatePicker } from './DatePicker';
import * as files from './files';
import * as notifications from './notifications';
import * as transfers from './transfers';

const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:8000`;

function subscribeToChanges(listener) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(), { signal: controller.signal });
  }
  return () => controller.abort();
}

async function checkCameraAccess() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  // Like Android, it reveals a refusal only when access is requested.
  return state === 'denied' ? 'unknown' : 'granted';
}

async function requestCameraAccess() {
  return (await checkCameraAccess()) === 'granted';
}

function getClockOptions() {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}

function openAppSettings() {
  window.alert('On a phone, this opens Settings. Here, use the browser’s site settings.');
}

export const browserAdapters = {
  config: { apiUrl },
  storage: { openStorage: createAsyncStorage },
  network: { subscribeToChanges, openSocket: url => new WebSocket(url) },
  // reportError counts as an uncaught exception, which fails an end-to-end test.
  logger: {
    logError: (operation, cause) => reportError(new Error(`${operation} failed: ${cause.stack}`)),
  },
  locale: {
    getTimeZone: () => getClockOptions().timeZone,
    uses24HourClock: () => !getClockOptions().hour12,
    reloadTimeZone: () => location.reload(),
  },
  haptics: { playTap: () => navigator.vibrate?.(5) },
  permissions: { checkCameraAccess, requestCameraAccess, openAppSettings },
  camera,
  files,
  notifications,
  transfers,
  DatePicker,
};
