export const GOAL = {min: 1, max: 7, initial: 3} as const;

export const PHOTO = {
  /** Longest edge of a stored photo, in pixels. */
  maxEdge: 1600,
  /** The size that the phone compresses towards. */
  targetBytes: 300 * 1024,
  maxUploadBytes: 15 * 1024 * 1024,
  maxUploadPixels: 50_000_000,
} as const;

export const PLACES = {max: 3, radiusM: 150} as const;

export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_FRAME_BYTES = 1024;
export const FEED_PAGE_SIZE = 30;
