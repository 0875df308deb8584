module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: {'\\.(js|ts|tsx)$': ['babel-jest', {cwd: __dirname}]},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@notifee|@invertase|@d11|@dr.pogodin|react-redux|immer|uuid|thumbhash))',
  ],
};
