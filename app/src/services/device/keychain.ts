import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from './keychain.types';

// The Keychain outlives the app, and this store does not: without the mark, a token is an earlier install's.
const install = createAsyncStorage('install');
const SIGNED_IN_HERE = 'signedInHere';

export const keychain: Keychain = {
  async read() {
    const stored = await getGenericPassword();
    if (!stored) {
      return null;
    }
    if (!(await install.getItem(SIGNED_IN_HERE))) {
      await resetGenericPassword();
      return null;
    }
    return {token: stored.password, userId: stored.username};
  },

  async save({token, userId}) {
    await install.setItem(SIGNED_IN_HERE, 'yes');
    // Background wake-ups need the token while the phone is locked.
    await setGenericPassword(userId, token, {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clear() {
    await resetGenericPassword();
  },
};
