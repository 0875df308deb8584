import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {LocationAccess} from './locationAccess.types';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

export const locationAccess: LocationAccess = {
  async check() {
    const whileUsing = await check(LOCATION_WHEN_IN_USE);
    if (whileUsing !== 'granted') {
      return whileUsing === 'denied' ? 'unasked' : 'denied';
    }
    if ((await check(LOCATION_ALWAYS)) !== 'granted') {
      return 'whileUsing';
    }
    return (await checkLocationAccuracy()) === 'full' ? 'always' : 'imprecise';
  },

  async request() {
    // Asking for Always outright gives a provisional grant that only looks like Always.
    if ((await request(LOCATION_WHEN_IN_USE)) === 'granted') {
      await request(LOCATION_ALWAYS);
    }
    return locationAccess.check();
  },
};
