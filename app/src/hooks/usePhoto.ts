import {useCallback, useSyncExternalStore} from 'react';
import {engine} from '../core/store';
import {NO_PHOTO} from '../services/photos/photoCache';

/** A local address for a session's photo, queued or sent, or for an avatar. */
export const usePhoto = (photoKey: string | null | undefined) => {
  const photos = engine.user()?.photos;
  const subscribe = useCallback(
    (onChange: () => void) =>
      photos && photoKey ? photos.view(photoKey, onChange) : () => {},
    [photos, photoKey],
  );
  const state = useSyncExternalStore(subscribe, () =>
    photos && photoKey ? photos.read(photoKey) : NO_PHOTO,
  );
  const retry = useCallback(() => {
    if (photoKey) {
      void photos?.retry(photoKey);
    }
  }, [photos, photoKey]);
  return {...state, retry};
};
