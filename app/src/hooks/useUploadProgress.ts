import {useAppSelector} from './useStore';

/** From 0 to 1 while this session's photo is going up; otherwise null. */
export const useUploadProgress = (id: string): number | null =>
  useAppSelector(({outbox: {upload}}) =>
    upload?.id === id ? upload.fraction : null,
  );
