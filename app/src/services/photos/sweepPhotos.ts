import {listRecords} from '../outbox/records';
import type {Ports} from '../ports.types';
import {photoFileName} from './photoNames';

/** Removes every photo that is neither in use nor in some user's outbox. Removes none if the outboxes cannot be listed. */
export const sweepPhotos = async (
  {photoFiles, storage}: Pick<Ports, 'photoFiles' | 'storage'>,
  filesInUse: () => string[],
): Promise<void> => {
  const files = await photoFiles.list();
  const queued = (await listRecords(storage)).map(({userId, id}) =>
    photoFileName(userId, id),
  );
  const kept = new Set([...queued, ...filesInUse()]);
  await Promise.all(
    files.filter(file => !kept.has(file)).map(photoFiles.remove),
  );
};
