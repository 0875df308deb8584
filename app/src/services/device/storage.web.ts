import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {previewPhone} from './previewPhone.web';
import type {KeyValueStorage} from './storage.types';

export const storage: KeyValueStorage = createAsyncStorage(
  `${previewPhone}:app`,
);
