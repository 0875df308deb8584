import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleSignIn} from './appleSignIn.types';
import {buildSettings, usesLocalServices} from './buildSettings';
import {errorHasCode} from './errorHasCode';
import {localIdentity} from './localIdentity';

export const appleSignIn: AppleSignIn = {
  async request() {
    if (usesLocalServices) {
      return localIdentity(buildSettings.localUser);
    }
    try {
      const {identityToken, nonce, authorizationCode, fullName} =
        await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.FULL_NAME],
        });
      if (!identityToken) {
        throw new Error('Apple gave no identity token');
      }
      const name = fullName?.givenName || null;
      return {identityToken, nonce, authorizationCode, name};
    } catch (error) {
      if (errorHasCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },

  onRevoked: listener => appleAuth.onCredentialRevoked(listener),
};
