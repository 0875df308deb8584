// Import this before anything that loads the camera libraries.

// The sources, which Metro bundles: the libraries' built files cannot find their own view configurations.
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('react-native-nitro-image/src'),
);
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('react-native-vision-camera/src'),
);
jest.mock(
  'react-native-nitro-modules',
  () => require('./fakeNitro').nitroModules,
);
