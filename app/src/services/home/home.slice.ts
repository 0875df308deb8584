import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Home, IsoWeek, Member} from '@workout-partner/domain';

interface Rings {
  duoId: string;
  version: number;
  isoWeek: IsoWeek;
  members: Member[];
}

interface HomeState {
  answer: Home | null;
  /** From the newest event, for as long as that is newer than `answer`. */
  rings: Rings | null;
}

const initialState: HomeState = {answer: null, rings: null};

export const homeSlice = createSlice({
  name: 'home',
  initialState,
  reducers: {
    homeLoaded(
      state,
      {
        payload,
      }: PayloadAction<{home: Home; ringsWhenAsked: number | undefined}>,
    ) {
      const {home, ringsWhenAsked} = payload;
      const {rings} = state;
      // Only an event that came after the question can be newer: versions go back when a server is restored.
      const overtaken =
        rings?.duoId === home.duo?.id &&
        rings?.version !== ringsWhenAsked &&
        (rings?.version ?? 0) > home.version;
      return {answer: home, rings: overtaken ? rings : null};
    },

    ringsMoved(state, {payload: rings}: PayloadAction<Rings>) {
      const known = state.rings ?? state.answer;
      if (
        known &&
        rings.duoId === state.answer?.duo?.id &&
        rings.version > known.version
      ) {
        state.rings = rings;
      }
    },
  },
});

export const {homeLoaded, ringsMoved} = homeSlice.actions;
