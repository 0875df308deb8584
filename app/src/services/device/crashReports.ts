import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReports} from './crashReports.types';

// Without GoogleService-Info.plist there is no Firebase app, and Crashlytics would throw.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export const crashReports: CrashReports = {
  record(error) {
    if (crashlytics) {
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(String(error)),
      );
    }
  },
};
