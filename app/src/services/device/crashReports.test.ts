import {fakeNativeModules} from './testing/nativeModules';

const load = (apps: object[], recordErrorPromise: (report: object) => void) => {
  fakeNativeModules({
    NativeRNFBTurboApp: {
      getConstants: () => ({
        NATIVE_FIREBASE_APPS: apps,
        FIREBASE_RAW_JSON: '{}',
      }),
      eventsNotifyReady() {},
      eventsAddListener() {},
    },
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({isCrashlyticsCollectionEnabled: true}),
      recordErrorPromise,
    },
  });
  return require('./crashReports').crashReports;
};

it('does nothing in a build without a Firebase configuration', () => {
  expect(() => load([], jest.fn()).record(new Error('lost'))).not.toThrow();
});

it('reports whatever was thrown when there is one', async () => {
  const report = await new Promise(recorded =>
    load([{appConfig: {name: '[DEFAULT]'}, options: {}}], recorded).record(
      'not an Error',
    ),
  );
  expect(report).toMatchObject({message: 'not an Error'});
});
