// The adapters over native modules. dev/ provides stand-ins with the same interface.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';

import * as camera from './camera';
import { DatePicker } from './DatePicker';
import * as files from './files';
import * as network from './network';
import * as permissions from './permissions';
import * as transfers from './transfers';

export const nativeAdapters = {
  config: { apiUrl: Config.API_URL },
  storage: { openStorage: createAsyncStorage },
  camera,
  files,
  network,
  permissions,
  transfers,
  DatePicker,
};
