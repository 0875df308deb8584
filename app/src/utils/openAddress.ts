import {Linking} from 'react-native';
import {showToast} from './toast';

/** A phone with no mail app cannot open `mailto:`, so a failure shows the address. */
export const openAddress = (address: string): Promise<void> =>
  Linking.openURL(address).catch(() =>
    showToast(`Can't open ${address.replace(/^mailto:/, '')}`, 'error'),
  );
