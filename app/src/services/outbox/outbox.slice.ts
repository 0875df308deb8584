import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {OutboxItem} from './outbox.types';

interface OutboxState {
  /** In the order of sending. Every one is on disk. */
  items: OutboxItem[];
  /** Until what earlier launches left has been read, nothing is sent: it has to go first. */
  loaded: boolean;
  /** Ids that have spent their retries, and stand aside until the next round. */
  stuck: string[];
  upload: {id: string; fraction: number} | null;
}

const initialState: OutboxState = {
  items: [],
  loaded: false,
  stuck: [],
  upload: null,
};

const inOrder = (items: OutboxItem[]) =>
  items.sort((a, b) => a.order - b.order);

const drop = (state: OutboxState, id: string) => {
  state.items = state.items.filter(item => item.id !== id);
  state.stuck = state.stuck.filter(stuckId => stuckId !== id);
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded(state, {payload}: PayloadAction<OutboxItem[]>) {
      const earlier = payload.filter(
        stored => !state.items.some(item => item.id === stored.id),
      );
      state.items = inOrder([...earlier, ...state.items]);
      state.loaded = true;
    },
    itemQueued(state, {payload: item}: PayloadAction<OutboxItem>) {
      drop(state, item.id);
      state.items = inOrder([...state.items, item]);
    },
    itemDropped(state, {payload: id}: PayloadAction<string>) {
      drop(state, id);
    },
    itemSteppedAside(state, {payload: id}: PayloadAction<string>) {
      state.stuck.push(id);
    },
    roundStarted(state) {
      state.stuck.length = 0;
    },
    uploadMoved(state, {payload}: PayloadAction<OutboxState['upload']>) {
      state.upload = payload;
    },
  },
});

export const {
  outboxLoaded,
  itemQueued,
  itemDropped,
  itemSteppedAside,
  roundStarted,
  uploadMoved,
} = outboxSlice.actions;
