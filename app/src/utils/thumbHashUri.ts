import {thumbHashToDataURL} from 'thumbhash';

// Hermes has it, but React Native's types leave it out.
declare const atob: (base64: string) => string;

/** The blurred picture in a ThumbHash, or null for one that is not base64: it came from another phone. */
export const thumbHashUri = (thumbHash: string): string | null => {
  try {
    return thumbHashToDataURL(
      Uint8Array.from(atob(thumbHash), byte => byte.charCodeAt(0)),
    );
  } catch {
    return null;
  }
};
