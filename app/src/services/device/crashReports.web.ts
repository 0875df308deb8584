import type {CrashReports} from './crashReports.types';

export const crashReports: CrashReports = {
  record: error => console.error(error),
};
