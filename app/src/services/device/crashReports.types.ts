export interface CrashReports {
  record(error: unknown): void;
}
