import {MINUTE_MS} from '@workout-partner/domain';
import type {Cancel, UserScope} from '../ports.types';
import type {Attempt} from './attempt';
import {itemSteppedAside, roundStarted, uploadMoved} from './outbox.slice';
import type {OutboxItem} from './outbox.types';
import type {Queue} from './queue';

const RETRY_AFTER_MS = [1000, 4000, 15_000];
const READ_AGAIN_AFTER_MS = 5000;

/** Sends the queue one item at a time, in order, with three retries each. */
export const createSender = (
  scope: UserScope,
  queue: Queue,
  attempt: Attempt,
) => {
  const {ports, getState, dispatch} = scope;
  const failures = new WeakMap<OutboxItem, number>();
  let phoneOffline = false;
  let sending = false;
  let run: Promise<void> = Promise.resolve();
  let current: {item: OutboxItem; controller: AbortController} | undefined;
  let endPause: (() => void) | undefined;
  let cancelRound: Cancel | undefined;
  let rounds = 0;

  const nextItem = () => {
    const {items, stuck} = getState().outbox;
    const unsent = (id: string) => queue.find(id)?.type === 'session';
    return items.find(
      item =>
        !item.refusal &&
        !stuck.includes(item.id) &&
        !(item.type === 'reaction' && unsent(item.sessionId)),
    );
  };

  const pause = (delayMs: number) =>
    new Promise<void>(resolve => {
      endPause = resolve;
      scope.after(delayMs, resolve);
    });

  const tryOnce = async (item: OutboxItem) => {
    current = {item, controller: new AbortController()};
    const {signal} = current.controller;
    try {
      // The run's own hold may have expired during an earlier stay in the pocket.
      return await ports.backgroundTime.hold(() => attempt(item, signal));
    } catch (error) {
      ports.crashReports.record(error);
      return 'failed';
    } finally {
      dispatch(uploadMoved(null));
    }
  };

  const sendAll = async () => {
    for (let item = nextItem(); item && !scope.hasEnded(); item = nextItem()) {
      const round = rounds;
      const outcome = await tryOnce(item);
      if (outcome === 'done' || !queue.holds(item) || scope.hasEnded()) {
        continue;
      }
      if (outcome === 'unreachable' && phoneOffline) {
        if (round === rounds) {
          return;
        }
        continue;
      }
      const failed = failures.get(item) ?? 0;
      const delayMs = RETRY_AFTER_MS[failed];
      if (delayMs === undefined) {
        failures.delete(item);
        dispatch(itemSteppedAside(item.id));
      } else {
        failures.set(item, failed + 1);
        await pause(delayMs);
      }
    }
  };

  const loadAndSend = async () => {
    let nextRoundMs = MINUTE_MS;
    try {
      if (!getState().outbox.loaded) {
        await queue.load();
      }
      await sendAll();
    } catch (error) {
      ports.crashReports.record(error);
      nextRoundMs = READ_AGAIN_AFTER_MS;
    }
    sending = false;
    // Counted from here, so that two bad items cannot take turns for ever ahead of a good one.
    if (
      !getState().outbox.loaded ||
      queue.items().some(item => !item.refusal)
    ) {
      cancelRound ??= scope.after(nextRoundMs, startRound);
    }
  };

  /** Resolves when all that can be sent for now has been. */
  const send = () => {
    if (!sending && (!getState().outbox.loaded || nextItem())) {
      sending = true;
      run = ports.backgroundTime.hold(loadAndSend);
    }
    return run;
  };

  /** Items that stood aside take their places again, and a pause between retries ends. */
  const startRound = () => {
    rounds++;
    cancelRound?.();
    cancelRound = undefined;
    dispatch(roundStarted());
    endPause?.();
    return send();
  };

  scope.watch(
    state => state.outbox.items,
    () => {
      if (current && !queue.holds(current.item)) {
        endPause?.();
        // A replaced reaction runs to its end, or it could reach the server after its replacement.
        if (queue.find(current.item.id)?.type === 'deletion') {
          current.controller.abort();
        }
      }
    },
  );
  scope.onEnd(() => {
    current?.controller.abort();
    endPause?.();
  });

  return {
    send,
    startRound,
    /** The phone's word never stops an attempt: it only decides whether a failure spends a retry. */
    setPhoneOffline(offline: boolean) {
      phoneOffline = offline;
    },
  };
};
