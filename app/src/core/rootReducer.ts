import {combineSlices} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {
  authSlice,
  signedIn,
  signedOut,
  userIdSlice,
} from '../services/auth.slice';
import {clockOffsetSlice, nowSlice} from '../services/clock.slice';
import {connectionSlice} from '../services/connection.slice';
import {feedSlice} from '../services/feed/feed.slice';
import {homeSlice} from '../services/home/home.slice';
import {outboxSlice} from '../services/outbox/outbox.slice';
import {placesSlice} from '../services/places.slice';
import {preferencesSlice} from '../services/preferences.slice';

const slices = combineSlices(
  api,
  authSlice,
  userIdSlice,
  clockOffsetSlice,
  nowSlice,
  connectionSlice,
  homeSlice,
  feedSlice,
  outboxSlice,
  placesSlice,
  preferencesSlice,
);

export type SliceStates = ReturnType<typeof slices>;

/** Every slice starts afresh when its user leaves or another arrives. */
export const rootReducer = (
  state: SliceStates | undefined,
  action: Parameters<typeof slices>[1],
): SliceStates => {
  const userChanged =
    signedOut.match(action) ||
    (signedIn.match(action) && action.payload.userId !== state?.userId);
  // RTK Query has a reset of its own, which also clears its timers.
  return slices(userChanged && state ? {api: state.api} : state, action);
};
