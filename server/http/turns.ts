import pLimit from 'p-limit';
import type {LimitFunction} from 'p-limit';

/** Runs at most `atOnce` jobs for each key, in order, and forgets a key that has none. */
export const turnsByKey = (atOnce: number) => {
  const queues = new Map<string, {inTurn: LimitFunction; jobs: number}>();
  return async <Result>(
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result> => {
    const queue = queues.get(key) ?? {inTurn: pLimit(atOnce), jobs: 0};
    queues.set(key, queue);
    queue.jobs += 1;
    try {
      return await queue.inTurn(work);
    } finally {
      queue.jobs -= 1;
      if (queue.jobs === 0) {
        queues.delete(key);
      }
    }
  };
};
