import {dayAt, isPlaceReminderDue} from '@workout-partner/domain';
import type {Day, Place} from '@workout-partner/domain';
import {crashReports} from '../services/device/crashReports';
import {foreground} from '../services/device/foreground';
import {geofences} from '../services/device/geofences';
import {localNotifications} from '../services/device/localNotifications';
import {locationAccess} from '../services/device/locationAccess';
import {selectFeedRows} from '../services/feed/feedRows';
import {selectHome, selectPro} from '../services/home/selectHome';
import {placesApi} from '../services/places.api';
import {preferencesChanged} from '../services/preferences.slice';
import type {RootState} from './createStore';
import {onSignIn} from './onSignIn';
import {engine, persistor, store} from './store';
import {watchStore} from './watchStore';

// iOS allows about ten seconds for an arrival.
const CATCH_UP_MS = 4000;

const NONE: Place[] = [];

const selectWatchedPlaces = (state: RootState): Place[] => {
  const home = state.home.answer;
  const wanted =
    selectPro(state) &&
    home?.duo?.status === 'active' &&
    home.me.notifications.place;
  return (wanted && state.places) || NONE;
};

/** A session counts as logged while it is queued or awaits validation, but not once it is rejected. */
const selectLoggedDays = (state: RootState): Day[] => [
  ...(selectHome(state)?.members.find(({id}) => id === state.userId)?.days ??
    []),
  ...selectFeedRows(state).flatMap(row =>
    row.type === 'session' &&
    row.userId === state.userId &&
    row.status !== 'rejected'
      ? row.day
      : [],
  ),
];

/** Also to be called when the location permission may have changed. Never rejects. */
export const syncGeofences = (): Promise<void> =>
  locationAccess
    .check()
    .then(status =>
      geofences.replace(
        status === 'always' ? selectWatchedPlaces(store.getState()) : NONE,
      ),
    )
    .catch(crashReports.record);

/** The caches may be days old, but they decide when the server is slow or out of reach. */
const catchUpBriefly = () =>
  new Promise<void>(resolve => {
    const deadline = setTimeout(resolve, CATCH_UP_MS);
    void Promise.resolve(engine.user()?.wake()).finally(() => {
      clearTimeout(deadline);
      resolve();
    });
  });

const remind = async (placeId: string): Promise<void> => {
  await catchUpBriefly();
  const state = store.getState();
  const place = selectWatchedPlaces(state).find(({id}) => id === placeId);
  const duo = state.home.answer?.duo;
  // An unread outbox may hold today's session.
  if (!place || !duo || !state.outbox.loaded) {
    return;
  }
  const today = dayAt(engine.now(), duo.timezone);
  if (
    isPlaceReminderDue(
      today,
      state.preferences.placeRemindedOn,
      selectLoggedDays(state),
    )
  ) {
    // Noted first: overlapping places arrive together, and iOS may end the app straight after.
    store.dispatch(preferencesChanged({placeRemindedOn: today}));
    await persistor.flush();
    await localNotifications.show({
      id: 'place',
      title: `You're at ${place.label}`,
      body: 'Training today? Remember to log your session.',
    });
  }
};

export const startPlaceReminders = (): void => {
  geofences.onEnter(placeId => remind(placeId).catch(crashReports.record));
  // Never unsubscribed, so that the places are fetched again whenever the phone catches up.
  onSignIn(() => store.dispatch(placesApi.endpoints.places.initiate()));
  watchStore(store, selectWatchedPlaces, syncGeofences);
  foreground.onChange(active => active && syncGeofences());
  void syncGeofences();
};
