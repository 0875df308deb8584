import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '@workout-partner/domain';

/** Server time minus phone time. */
export const clockOffsetSlice = createSlice({
  name: 'clockOffset',
  initialState: 0,
  reducers: {clockCorrected: (_, {payload}: PayloadAction<number>) => payload},
});

/** Server time as of the last minute's tick, so that selectors stay pure. */
export const nowSlice = createSlice({
  name: 'now',
  initialState: 0,
  reducers: {clockTicked: (_, {payload}: PayloadAction<Instant>) => payload},
});

export const {clockCorrected} = clockOffsetSlice.actions;
export const {clockTicked} = nowSlice.actions;
