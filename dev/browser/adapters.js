import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import * as camera from './camera';
import { DatePicker } from './DatePicker';
import * as files from './files';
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

async function requestCameraAccess() {
  return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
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
  permissions: { requestCameraAccess, openAppSettings },
  camera,
  files,
  transfers,
  DatePicker,
};
