import {
  emitNative,
  fakeBuildSettings,
  fakeNativeModules,
  nativeError,
} from './testing/nativeModules';

const identity = {
  identityToken: 'jwt',
  nonce: 'raw',
  authorizationCode: 'code',
};

const load = (performRequest: () => Promise<object>, localUser = '') => {
  fakeNativeModules({
    RNAppleAuthModule: {isSupported: true, performRequest},
    NativeBuildSettings: fakeBuildSettings({localUser}),
  });
  return require('./appleSignIn').appleSignIn;
};

afterEach(() => {
  global.__DEV__ = true;
});

it('asks for the name and a nonce, and not for the email', async () => {
  const sheet = jest.fn(async () => ({
    ...identity,
    fullName: {givenName: 'Alex'},
  }));
  expect(await load(sheet).request()).toEqual({...identity, name: 'Alex'});
  expect(sheet).toHaveBeenCalledWith({
    requestedOperation: 1,
    requestedScopes: [1],
    nonceEnabled: true,
  });
});

it('tells cancelling from failing', async () => {
  expect(
    await load(() => Promise.reject(nativeError('1001'))).request(),
  ).toBeNull();
  await expect(
    load(() => Promise.reject(nativeError('1000'))).request(),
  ).rejects.toThrow('1000');
  await expect(
    load(async () => ({identityToken: null})).request(),
  ).rejects.toThrow('no identity token');
});

it('reports revocation until told to stop', () => {
  const revoked = jest.fn();
  const stop = load(jest.fn()).onRevoked(revoked);
  emitNative('RNAppleAuth.onCredentialRevoked');
  stop();
  emitNative('RNAppleAuth.onCredentialRevoked');
  expect(revoked).toHaveBeenCalledTimes(1);
});

it('signs in as the phone’s local user in a debug build only', async () => {
  const sheet = async () => ({...identity, fullName: null});
  expect(await load(sheet, 'phone').request()).toMatchObject({
    identityToken: 'phone',
  });
  global.__DEV__ = false;
  expect(await load(sheet, 'phone').request()).toEqual({
    ...identity,
    name: null,
  });
});
