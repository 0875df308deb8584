import NativeBackgroundTime from '../native/NativeBackgroundTime';
import {nativeEvents} from '../native/nativeEvents';
import NativeRegions from '../native/NativeRegions';
import type {Geofences} from './geofences.types';

const onArrival = nativeEvents(() => NativeRegions.nextArrival());

export const geofences: Geofences = {
  replace: places =>
    NativeRegions.replace(
      places.map(({id, lat, lng, radiusM}) => ({id, lat, lng, radiusM})),
    ),

  onEnter: handler =>
    onArrival(async ({regionId, holdId}) => {
      try {
        await handler(regionId);
      } finally {
        NativeBackgroundTime.endHold(holdId);
      }
    }),
};
