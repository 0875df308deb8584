import type {Credentials, Keychain} from './keychain.types';
import {previewRecord} from './previewRecord.web';

const stored = previewRecord<Credentials>('keychain');

export const keychain: Keychain = {
  read: async () => stored.read(),
  save: async credentials => stored.write(credentials),
  clear: async () => stored.clear(),
};
