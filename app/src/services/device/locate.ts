import {locationAccess} from './locationAccess';
import type {Coordinates} from './locationAccess.types';

/** The part of the web's geolocation API that the iOS library has too. */
interface Locator {
  getCurrentPosition(
    found: (position: {coords: {latitude: number; longitude: number}}) => void,
    failed: () => void,
    options: {enableHighAccuracy: boolean; timeout: number; maximumAge: number},
  ): void;
}

export const locate = async (locator: Locator): Promise<Coordinates | null> => {
  const status = await locationAccess.check();
  if (status === 'unasked' || status === 'denied') {
    return null;
  }
  return new Promise(resolve =>
    locator.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {enableHighAccuracy: true, timeout: 8000, maximumAge: 10_000},
    ),
  );
};
