import './services/camera/testing/mockNitro';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import * as answers from './core/testing/answers';
import {disk} from './services/camera/testing/fakeImages';
import {installIosModules} from './testing/iosModules';

jest.mock('react-native-maps', () => 'MapView');

const SHOWN = {
  day: '2027-01-06',
  loggedAt: '2027-01-06T09:00:00Z',
  createdAt: '2027-01-06T09:00:00Z',
  photoWidth: 1200,
  photoHeight: 1600,
};
const uploads = [];

const answer = (method: string, url: string, body) => {
  const path = url.replace('https://api.example.com', '').split('?')[0];
  const home = answers.home(Date.now(), 'ana', {
    duo: answers.duo({streakWeeks: 0, bestStreak: 0}),
    subscriptions: [],
    lastClosedWeek: null,
  });
  home.me.notifications = {};
  const [, sessionId] = path.match(/^\/sessions\/(.+)\/photo$/) ?? [];
  if (sessionId) {
    const [{string}, {uri}] = body.formData;
    const file = disk.files.get(decodeURI(uri).replace('file://', ''));
    uploads.push({...JSON.parse(string), shows: file.image.paint(600, 800)});
    return answers.session(2, {
      ...JSON.parse(string),
      ...SHOWN,
      id: sessionId,
      userId: 'ana',
      photoKey: 'mine',
    });
  }
  return {
    'POST /auth/apple': {token: 'token', user: home.me},
    'PATCH /me': home.me,
    'GET /home': home,
    'GET /feed': url.includes('since') ? answers.changes() : answers.page(),
    'GET /places': {places: []},
    'GET /duos/past': {duos: []},
  }[`${method} ${path}`];
};

/** In small steps, so that React renders between one timer and the next. */
const pass = async (ms = 500) => {
  for (let gone = 0; gone < ms; gone += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
};

const tap = async (role: string, name: string | RegExp) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await pass();
};

it('launches with its iOS files, opens every tab, sends a photo and shows the partner’s', async () => {
  jest.useFakeTimers({
    now: answers.START,
    doNotFake: ['setImmediate', 'queueMicrotask'],
  });
  const errors = jest.spyOn(console, 'error');
  const {sendFrame} = installIosModules(answer);
  AppState.currentState = 'active';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const App = register.mock.lastCall[1]();
  render(<App />);
  await pass();

  const {AppleButton} = require('@invertase/react-native-apple-authentication');
  fireEvent.press(screen.UNSAFE_getByType(AppleButton));
  await pass();
  // A new duo is first offered Forfeit Setup.
  await tap('button', 'Back');
  expect(screen.getByLabelText('You: 0 of 3 days')).toBeOnTheScreen();

  for (const tab of ['Feed', 'Trophies', 'Settings']) {
    await tap('tab', tab);
    expect(screen.getByRole('heading', {name: tab})).toBeOnTheScreen();
  }
  await tap('button', /^Sign out/);
  await tap('button', 'Cancel');
  await tap('tab', 'Home');

  await tap('button', 'Log session');
  const {Frame} = require('./screens/LogSession/Frame');
  fireEvent(screen.UNSAFE_getByType(Frame).children[0], 'layout', {
    nativeEvent: {layout: {width: 300, height: 400}},
  });
  await pass(1000);
  await tap('radio', 'Both');
  await tap('button', 'Take photo');
  await pass(4000);
  await tap('button', 'Submit');
  expect(uploads).toMatchObject([{cameraMode: 'both', shows: 'back'}]);
  expect(screen.getByText('Counted')).toBeOnTheScreen();

  const theirs = answers.session(3, {
    ...SHOWN,
    sport: 'Yoga',
    photoKey: 'theirs',
  });
  act(() => sendFrame(answers.created(theirs)));
  await pass();
  await tap('button', /^Open Ben.s photo: Yoga/);
  expect(screen.getByLabelText(/^Ben.s photo: Yoga/).props.source.uri).toBe(
    'file:///Library/Application%20Support/photos/ana.session-3.jpg',
  );
  expect(errors).not.toHaveBeenCalled();
}, 240_000);
