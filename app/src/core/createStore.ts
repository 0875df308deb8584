import {configureStore} from '@reduxjs/toolkit';
import {createTransform, persistReducer, persistStore} from 'redux-persist';
import {api} from '../services/api';
import type {ApiExtra} from '../services/api';
import {boundedFeed} from '../services/feed/feed.slice';
import type {FeedState} from '../services/feed/feed.slice';
import type {Ports} from '../services/ports.types';
import {rootReducer} from './rootReducer';
import type {SliceStates} from './rootReducer';

// Not the outbox: after a failed read, redux-persist writes empty state over what it had stored.
const CACHES: (keyof SliceStates)[] = [
  'userId',
  'clockOffset',
  'home',
  'feed',
  'places',
  'preferences',
];

export const createStore = (
  {storage, crashReports}: Ports,
  extraArgument: ApiExtra,
) => {
  const reducer = persistReducer<SliceStates>(
    {
      key: 'caches',
      version: 1,
      storage,
      whitelist: CACHES,
      transforms: [
        createTransform<FeedState, FeedState>(boundedFeed, feed => feed, {
          whitelist: ['feed'],
        }),
      ],
      timeout: 0,
      writeFailHandler: crashReports.record,
    },
    rootReducer,
  );

  const store = configureStore({
    reducer,
    // The development checks walk the whole feed on every action, upload progress included.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for a frame, and an app in the background draws none.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
  });

  let onRehydrated: () => void;
  const rehydrated = new Promise<void>(resolve => (onRehydrated = resolve));
  const persistor = persistStore(store, null, () => onRehydrated());
  return {store, persistor, rehydrated};
};

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type RootState = SliceStates;
