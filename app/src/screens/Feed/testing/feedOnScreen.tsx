import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {rootReducer} from '../../../core/rootReducer';
import {api} from '../../../services/api';
import {signedIn} from '../../../services/auth.slice';
import {clockTicked} from '../../../services/clock.slice';
import {firstPageLoaded} from '../../../services/feed/feed.slice';
import {homeLoaded} from '../../../services/home/home.slice';
import {FeedScreen} from '../FeedScreen';

export const NOW = '2027-01-06T10:00:00.000Z';

export const members = (done = 0) =>
  ['Alex', 'Sam'].map(name => ({
    id: name,
    displayName: name,
    avatarKey: null,
    goal: 3,
    done,
    days: [],
  }));

/** Sam's counted photo session, unless `changes` say otherwise. */
export const session = (position: number, changes = {}) => ({
  type: 'session',
  id: `session-${position}`,
  duoId: 'duo',
  userId: 'Sam',
  position,
  version: position,
  createdAt: NOW,
  loggedAt: NOW,
  day: '2027-01-06',
  sport: `Sport ${position}`,
  cameraMode: 'back',
  photoKey: `photo-${position}`,
  photoWidth: 1200,
  photoHeight: 1600,
  status: 'counted',
  reactions: [],
  ...changes,
});

export const home = () => ({
  now: NOW,
  version: 0,
  me: members()[0],
  members: members(),
  duo: {id: 'duo', status: 'active', timezone: 'UTC'},
  week: {isoWeek: '2027-W01', endsAt: '2027-01-11T00:00:00.000Z'},
});

const Stack = createNativeStackNavigator();

/** Alex's Feed over the real reducers. Without `items`, its first page has not come. */
export const showFeed = (items?) => {
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults => defaults().concat(api.middleware),
  });
  store.dispatch(signedIn({userId: 'Alex', suggestedName: null}));
  store.dispatch(clockTicked(Date.parse(NOW)));
  store.dispatch(homeLoaded({home: home()}));
  if (items) {
    const page = {items, cursor: 'cursor', version: 0, older: null};
    store.dispatch(firstPageLoaded({page, reach: 'all', newestWhenAsked: 0}));
  }
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Feed" component={FeedScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return (...actions) =>
    act(() => actions.forEach(action => store.dispatch(action)));
};
