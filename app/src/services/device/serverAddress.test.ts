import {fakeBuildSettings, fakeNativeModules} from './testing/nativeModules';

it('takes its addresses from the build, with no trailing slash on the server’s', () => {
  fakeNativeModules({
    NativeBuildSettings: fakeBuildSettings({
      serverAddress: 'https://api.example.com/',
    }),
  });
  expect({...require('./serverAddress')}).toEqual({
    serverAddress: 'https://api.example.com',
    supportAddresses: {
      terms: 'https://example.com/terms',
      privacy: 'https://example.com/privacy',
      report: 'mailto:support@example.com',
    },
  });
});
