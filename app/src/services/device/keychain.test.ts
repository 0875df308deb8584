import {fakeNativeModules} from './testing/nativeModules';

const credentials = {token: 'secret', userId: 'alex'};
let item: object | false;
let locked: boolean;

/** Each call is a new install: app storage is empty, and the Keychain is as it was left. */
const install = () => {
  const stored = [];
  fakeNativeModules({
    RNKeychainManager: {
      getGenericPasswordForOptions: async () =>
        locked ? Promise.reject(new Error('locked')) : item,
      setGenericPasswordForOptions: async ({accessible}, username, password) =>
        (item = {accessible, username, password}),
      resetGenericPasswordForOptions: async () => (item = false),
    },
    RNAsyncStorage: {
      getValues: async () => stored,
      setValues: async (_, values) => stored.push(...values),
    },
  });
  return require('./keychain').keychain;
};

beforeEach(() => {
  item = locked = false;
});

it('keeps the token where a background wake-up can read it, until cleared', async () => {
  const keychain = install();
  await keychain.save(credentials);
  expect(item).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  expect(await keychain.read()).toEqual(credentials);
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

it('erases a token left by an earlier install', async () => {
  await install().save(credentials);
  expect(await install().read()).toBeNull();
  expect(item).toBe(false);
});

it('rejects, erasing nothing, while the Keychain is unavailable', async () => {
  const keychain = install();
  await keychain.save(credentials);
  locked = true;
  await expect(keychain.read()).rejects.toThrow('locked');
  locked = false;
  expect(await keychain.read()).toEqual(credentials);
});
