import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from './errors';

interface ConnectionState {
  /** The server did not answer the last time that it was asked. */
  offline: boolean;
  /** Why Home or the feed could not be fetched the last time. */
  refreshError: ApiError | null;
}

const initialState: ConnectionState = {offline: false, refreshError: null};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached(state, {payload}: PayloadAction<boolean>) {
      state.offline = !payload;
    },
    refreshEnded(state, {payload}: PayloadAction<ApiError | null>) {
      state.refreshError = payload;
    },
  },
});

export const {serverReached, refreshEnded} = connectionSlice.actions;
