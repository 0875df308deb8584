import {MINUTE_MS} from '@workout-partner/domain';
import type {Instant} from '@workout-partner/domain';
import type {RootState} from '../core/createStore';
import {clockCorrected, clockTicked} from './clock.slice';
import type {Cancel, Ports, UserScope} from './ports.types';

const TOLERANCE_MS = 500;

export type ServerClock = ReturnType<typeof createServerClock>;

export const serverNow = (ports: Ports, state: RootState): Instant =>
  ports.phoneTime() + state.clockOffset;

export const createServerClock = ({
  ports,
  getState,
  dispatch,
  after,
}: UserScope) => {
  let cancelTick: Cancel | undefined;

  const now = () => serverNow(ports, getState());

  /** Now, and then on the minute, which is when days and weeks end. */
  const tick = () => {
    cancelTick?.();
    cancelTick = after(MINUTE_MS - (now() % MINUTE_MS), tick);
    dispatch(clockTicked(now()));
  };

  /**
   * The server read its clock some time between the question and now, which bounds the offset.
   * So a slow answer, being vague, cannot spoil a good offset.
   */
  const observe = (serverTime: string, askedAt: Instant) => {
    const offset = getState().clockOffset;
    const least = Date.parse(serverTime) - ports.phoneTime();
    const most = Date.parse(serverTime) - askedAt;
    const nearest = Math.max(least, Math.min(offset, most));
    if (Math.abs(nearest - offset) > TOLERANCE_MS) {
      dispatch(clockCorrected(nearest));
      tick();
    }
  };

  return {now, tick, observe};
};
