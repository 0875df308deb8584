// The native libraries that shared components draw with. A test mocks the device services that it needs itself.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@d11/react-native-fast-image', () => ({
  __esModule: true,
  default: require('react-native').Image,
}));
