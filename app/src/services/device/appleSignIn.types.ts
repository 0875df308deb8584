import type {Unsubscribe} from './unsubscribe.types';

export interface AppleIdentity {
  identityToken: string;
  nonce: string | null;
  authorizationCode: string | null;
  /** Apple gives the name only the first time that someone signs in. */
  name: string | null;
}

export interface AppleSignIn {
  /** Null when the member cancels the sheet. */
  request(): Promise<AppleIdentity | null>;
  onRevoked(listener: () => void): Unsubscribe;
}

export interface AppleButtonProps {
  onPress: () => void;
  disabled?: boolean;
}
