export interface Credentials {
  token: string;
  userId: string;
}

export interface Keychain {
  /** Null when signed out or freshly installed. Rejects while the Keychain is unavailable, which is not a sign-out. */
  read(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
