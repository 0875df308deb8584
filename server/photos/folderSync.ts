import {open} from 'node:fs/promises';

export const syncFolder = async (path: string): Promise<void> => {
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
};

/**
 * Lets callers share runs of `sync`. Each waits for a run that starts after its call,
 * since one already under way may have missed its change.
 */
export const shareRuns = (sync: () => Promise<void>): (() => Promise<void>) => {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;
  const start = (): Promise<void> => {
    next = null;
    running = sync().finally(() => {
      running = null;
    });
    return running;
  };
  return () =>
    next ?? (running ? (next = running.then(start, start)) : start());
};
