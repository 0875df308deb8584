import {buildSettings} from './buildSettings';
import type {SupportAddresses} from './serverAddress.types';

export const serverAddress = buildSettings.serverAddress.replace(/\/+$/, '');

export const supportAddresses: SupportAddresses = {
  terms: buildSettings.termsAddress,
  privacy: buildSettings.privacyAddress,
  report: buildSettings.reportAddress,
};
