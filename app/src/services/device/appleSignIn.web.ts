import type {AppleSignIn} from './appleSignIn.types';
import {localIdentity} from './localIdentity';
import {previewPhone} from './previewPhone.web';
import {onWindowEvent} from './windowEvent.web';

export const appleSignIn: AppleSignIn = {
  // `signIn=cancel` in the address stands in for dismissing Apple's sheet.
  request: async () =>
    new URLSearchParams(location.search).get('signIn') === 'cancel'
      ? null
      : localIdentity(previewPhone),
  onRevoked: listener => onWindowEvent('preview:revoked', listener),
};
