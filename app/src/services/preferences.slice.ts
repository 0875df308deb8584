import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {CameraMode, Day, IsoWeek} from '@workout-partner/domain';

const RECENT_SPORTS = 5;

interface Preferences {
  cameraMode: CameraMode;
  flash: boolean;
  /** Latest first. */
  recentSports: string[];
  lastSeenSummaryWeek: IsoWeek | null;
  /** The duo for which Forfeit Setup has been offered. */
  forfeitOfferedFor: string | null;
  placeRemindedOn: Day | null;
  messageDraft: string;
}

const initialState: Preferences = {
  cameraMode: 'back',
  flash: false,
  recentSports: [],
  lastSeenSummaryWeek: null,
  forfeitOfferedFor: null,
  placeRemindedOn: null,
  messageDraft: '',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, {payload}: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
    sportUsed(state, {payload: sport}: PayloadAction<string>) {
      const others = state.recentSports.filter(
        recent => recent.toLowerCase() !== sport.toLowerCase(),
      );
      state.recentSports = [sport, ...others].slice(0, RECENT_SPORTS);
    },
  },
});

export const {preferencesChanged, sportUsed} = preferencesSlice.actions;
