module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist: ios/scripts/crashlytics.sh does that job.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
