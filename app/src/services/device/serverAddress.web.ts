import type {SupportAddresses} from './serverAddress.types';

export const serverAddress = location.origin;

export const supportAddresses: SupportAddresses = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
  report: 'mailto:support@example.com',
};
