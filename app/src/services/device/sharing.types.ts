/** Dismissing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareImage(pngBase64: string): Promise<void>;
  /** To the camera roll. */
  saveImage(pngBase64: string): Promise<'saved' | 'denied'>;
}
