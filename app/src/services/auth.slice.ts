import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

interface AuthState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** The name that Apple gave at sign-in, for Onboarding. */
  suggestedName: string | null;
}

const initialState: AuthState = {status: 'starting', suggestedName: null};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (
      _,
      {payload}: PayloadAction<{userId: string; suggestedName: string | null}>,
    ): AuthState => ({
      status: 'signedIn',
      suggestedName: payload.suggestedName,
    }),
    signedOut: (): AuthState => ({status: 'signedOut', suggestedName: null}),
  },
});

export const {signedIn, signedOut} = authSlice.actions;

/** Whose the persisted caches are. The token is never in the store. */
export const userIdSlice = createSlice({
  name: 'userId',
  initialState: null as string | null,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(signedIn, (_, {payload}) => payload.userId),
});
