class StorageFullError extends Error {}

/** A phone's storage, files and camera, in memory. They outlive a restart of the app. */
export class StandInDevice {
  storages = new Map();
  files = new Set();
  writtenKeys = [];
  pickedUris = ['temporary/photo.jpg'];
  /** What the app has logged, other than a full storage. Any that remain fail the test. */
  loggedErrors = [];
  isStorageFull = false;
  isCameraAllowed = true;
  areNotificationsAllowed = true;
  reminders = [];
  timeZone = 'UTC';
  uses24HourClock = true;
  haptics = { playTap: jest.fn() };
  sockets = [];
  isSocketSilent = false;
  networkListeners = new Set();

  /** `process.isKilled` cuts the adapters off, as if the operating system had ended the app. */
  createAdapters(api, process = {}) {
    const guard =
      action =>
      async (...args) =>
        process.isKilled ? new Promise(() => {}) : action(...args);
    const guardAll = actions =>
      Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, guard(action)]));
    return {
      config: { apiUrl: 'http://localhost' },
      logger: { logError: (operation, error) => this.logError(error) },
      storage: { openStorage: name => guardAll(this.openStorage(name)) },
      files: guardAll(this.createFileActions()),
      network: {
        httpAdapter: guard(api.httpAdapter),
        subscribeToChanges: listener => {
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
        openSocket: () => {
          const send = () => this.isSocketSilent || socket.onmessage({ data: '{"type": "pong"}' });
          const socket = { send, close: jest.fn() };
          this.sockets.push(socket);
          Promise.resolve().then(() => socket.onopen?.());
          return socket;
        },
      },
      haptics: this.haptics,
      notifications: {
        ...guardAll({
          requestAccess: () => this.areNotificationsAllowed,
          checkAccess: () => this.areNotificationsAllowed,
          replaceReminders: reminders => this.reminders.splice(0, Infinity, ...reminders),
          clearReminders: () => this.reminders.splice(0),
        }),
        subscribeToPresses: listener => {
          this.pressReminder = ({ route }) => listener(route);
        },
      },
      locale: {
        getTimeZone: () => this.timeZone,
        uses24HourClock: () => this.uses24HourClock,
        reloadTimeZone: this.reloadTimeZone,
      },
      transfers: guardAll({ uploadImage: upload => api.uploadImage(upload) }),
      camera: guardAll({ pickImages: () => this.pickImages() }),
      permissions: {
        checkCameraAccess: async () => (this.isCameraAllowed ? 'granted' : 'unknown'),
        requestCameraAccess: async () => this.isCameraAllowed,
        openAppSettings: this.openAppSettings,
      },
    };
  }

  openAppSettings = jest.fn();
  reloadTimeZone = jest.fn();

  logError(error) {
    if (!(error instanceof StorageFullError)) {
      this.loggedErrors.push(error);
    }
  }

  /** Returns the messages of the logged errors, which then no longer fail the test. */
  takeLoggedMessages() {
    return this.loggedErrors.splice(0).map(error => error.message);
  }

  pickImages() {
    this.pickedUris.forEach(uri => this.files.add(uri));
    return { uris: this.pickedUris };
  }

  listFiles(directory) {
    return [...this.files].filter(path => `${path}/`.startsWith(`${directory}/`));
  }

  createFileActions() {
    return {
      importFile: (_, path) => this.files.add(path),
      deleteTemporaryFile: uri => this.files.delete(uri),
      findFileUri: path => (this.files.has(path) ? path : null),
      listFileNames: directory => this.listFiles(directory).map(path => path.split('/').at(-1)),
      deletePath: path => this.listFiles(path).forEach(file => this.files.delete(file)),
    };
  }

  openStorage(name) {
    const values = this.storages.get(name) ?? new Map();
    this.storages.set(name, values);
    return {
      getAllKeys: () => [...values.keys()],
      getMany: keys => Object.fromEntries(keys.map(key => [key, values.get(key)])),
      removeMany: keys => keys.forEach(key => values.delete(key)),
      setMany: entries => {
        this.checkAndroidLimits(entries);
        Object.entries(entries).forEach(([key, value]) => values.set(key, value));
        this.writtenKeys.push(...Object.keys(entries));
      },
    };
  }

  checkAndroidLimits(entries) {
    const texts = Object.values(entries);
    if (this.isStorageFull) {
      throw new StorageFullError('The disk is full');
    }
    if (texts.length >= 999 || texts.some(text => Buffer.byteLength(text) > 2_000_000)) {
      throw new Error('SQLite refused the statement');
    }
  }
}
