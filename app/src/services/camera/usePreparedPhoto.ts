import {useEffect, useRef} from 'react';
import type {Shot} from './captureSequence';
import {imaging} from './imaging';
import {preparePhoto} from './preparePhoto';
import type {PreparedPhoto} from './preparePhoto';

/** Lets the review be drawn before the work starts. */
const HEAD_START_MS = 30;

const preparationOf = (shot: Shot) => {
  let photo: Promise<PreparedPhoto> | undefined;
  let handing: Promise<unknown> = Promise.resolve();

  /** A failure is forgotten, so that Submit tries again once there is room on the disk. */
  const prepare = () =>
    (photo ??= preparePhoto(shot).catch(cause => {
      photo = undefined;
      throw new Error(
        'The photo could not be saved on your phone. Free some space and try again',
        {cause},
      );
    }));

  return {
    prepare,
    handOver(take: (prepared: PreparedPhoto) => Promise<void>) {
      const taken = prepare()
        .then(take)
        .then(() => {
          photo = undefined;
        });
      handing = Promise.allSettled([taken]);
      return taken;
    },
    async discard() {
      await handing;
      if (photo) {
        await imaging.remove((await photo).uri);
      }
    },
  };
};

/** Prepares the shot under review ahead of Submit, and deletes its file unless that was handed over. */
export const usePreparedPhoto = (shot: Shot | null) => {
  const current = useRef<ReturnType<typeof preparationOf>>(null);

  useEffect(() => {
    if (!shot) {
      return;
    }
    const preparation = (current.current = preparationOf(shot));
    // Only Submit reports a failure: until then the member has lost nothing.
    const timer = setTimeout(
      () => Promise.allSettled([preparation.prepare()]),
      HEAD_START_MS,
    );
    return () => {
      clearTimeout(timer);
      void Promise.allSettled([preparation.discard()]);
    };
  }, [shot]);

  return (take: (prepared: PreparedPhoto) => Promise<void>) =>
    current.current!.handOver(take);
};
