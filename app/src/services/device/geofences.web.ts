import type {Place} from '@workout-partner/domain';
import {metresFrom} from './flatEarth.web';
import type {Geofences} from './geofences.types';
import {locationAccess} from './locationAccess.web';
import type {Coordinates} from './locationAccess.types';
import {previewRecord} from './previewRecord.web';
import {onWindowEvent} from './windowEvent.web';

const ENTERED = 'preview:entered';

const watched = previewRecord<readonly Place[]>('geofences');
let last: Coordinates | undefined;
let watch: number | undefined;

const holds = (place: Place, position: Coordinates) => {
  const {east, north} = metresFrom(place, position);
  return Math.hypot(east, north) <= place.radiusM;
};

const moveTo = ({coords}: GeolocationPosition) => {
  const position = {lat: coords.latitude, lng: coords.longitude};
  for (const place of watched.read() ?? []) {
    if (last && !holds(place, last) && holds(place, position)) {
      window.dispatchEvent(new CustomEvent(ENTERED, {detail: place.id}));
    }
  }
  last = position;
};

export const geofences: Geofences = {
  async replace(places) {
    watched.write(places);
    const wanted =
      places.length > 0 && (await locationAccess.check()) === 'always';
    if (wanted) {
      watch ??= navigator.geolocation.watchPosition(moveTo);
    } else if (watch !== undefined) {
      navigator.geolocation.clearWatch(watch);
      watch = last = undefined;
    }
  },
  onEnter: handler => onWindowEvent(ENTERED, handler),
};
