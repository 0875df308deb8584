import {setTimeout as sleep} from 'node:timers/promises';
import {HOUR_MS} from '@workout-partner/domain';
import {forgetUnusedTokens} from './auth/tokens';
import type {Context} from './context';
import {sweepPhotos} from './photos/sweep';
import {runDueWork} from './weeks/dueWork';

/** Starts the work that no request asks for, and gives the way to stop it. */
export const startChores = (context: Context): (() => Promise<void>) => {
  const stopping = new AbortController();
  const {signal} = stopping;

  const repeat = async (
    everyMs: number,
    chore: (context: Context, signal: AbortSignal) => Promise<void>,
  ) => {
    while (!signal.aborted) {
      await chore(context, signal).catch(err =>
        context.log.error({err}, 'a chore failed'),
      );
      await sleep(everyMs, null, {signal}).catch(() => {});
    }
  };

  const running = [
    repeat(1000, runDueWork),
    repeat(6 * HOUR_MS, sweepPhotos),
    repeat(6 * HOUR_MS, forgetUnusedTokens),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
};
