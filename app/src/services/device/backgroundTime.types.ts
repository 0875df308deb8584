export interface BackgroundTime {
  /** Keeps the app running until `work` ends, for as long as iOS allows after it is left. */
  hold<Result>(work: () => Promise<Result>): Promise<Result>;
}
