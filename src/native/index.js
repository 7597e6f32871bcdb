// The adapters over native modules. dev/ provides stand-ins with the same interface.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';

import * as camera from './camera';
import { DatePicker } from './DatePicker';
import * as files from './files';
import * as haptics from './haptics';
import * as locale from './locale';
import * as logger from './logger';
import * as network from './network';
import * as notifications from './notifications';
import * as permissions from './permissions';
import * as transfers from './transfers';

if (!Config.API_URL?.startsWith(__DEV__ ? 'http' : 'https://')) {
  throw new Error(`API_URL is "${Config.API_URL}"; set it in .env, with https for a release build`);
}

export const nativeAdapters = {
  config: { apiUrl: Config.API_URL },
  storage: { openStorage: createAsyncStorage },
  camera,
  files,
  haptics,
  locale,
  logger,
  network,
  notifications,
  permissions,
  transfers,
  DatePicker,
};
