/** A key from the developer account, and the app that it acts for. */
export interface AppleCredentials {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the .p8 file. */
  privateKey: string | Buffer;
}
