import type {AppleIdentity} from './appleSignIn.types';

/** A server in local mode takes any token, and each string is always the same user. */
export const localIdentity = (user: string): AppleIdentity => ({
  identityToken: user,
  nonce: null,
  authorizationCode: null,
  name: null,
});
