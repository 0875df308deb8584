import {act, fireEvent, screen} from '@testing-library/react-native';
import {engine} from '../../core/store';
import {clockTicked} from '../../services/clock.slice';
import {refreshEnded} from '../../services/connection.slice';
import {UNREACHABLE} from '../../services/errors';
import {itemArrived} from '../../services/feed/feed.slice';
import {homeLoaded, ringsMoved} from '../../services/home/home.slice';
import {
  itemQueued,
  itemSteppedAside,
  uploadMoved,
} from '../../services/outbox/outbox.slice';
import {preferencesChanged} from '../../services/preferences.slice';
import {SessionCard} from './SessionCard';
import {home, members, NOW, session, showFeed} from './testing/feedOnScreen';

jest.mock('../../core/store', () => {
  const user = {
    refresh: jest.fn(),
    outbox: {
      actions: {sendMessage: jest.fn(), retry: jest.fn(), remove: jest.fn()},
    },
  };
  return {engine: {user: () => user}};
});
jest.mock('./SessionCard', () => ({
  SessionCard: jest.fn(jest.requireActual('./SessionCard').SessionCard),
}));

const {refresh, outbox} = engine.user();

const queued = {
  type: 'session',
  id: 'queued',
  duoId: 'duo',
  order: 1,
  queuedAt: NOW,
  loggedAt: NOW,
  day: '2027-01-06',
  sport: 'Rowing',
  photo: {width: 1200, height: 1600, cameraMode: 'back'},
  refusal: null,
};

const tap = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

/** The cards that were drawn during `happening`. */
const drawnBy = (happening: () => void) => {
  SessionCard.mockClear();
  happening();
  act(() => jest.advanceTimersByTime(1000));
  return SessionCard.mock.calls.map(([props]) => props.session.id);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('one event draws one row, and other changes draw none', () => {
  const receive = showFeed([session(2), session(1)]);
  const rings = ringsMoved({
    duoId: 'duo',
    version: 3,
    isoWeek: '2027-W01',
    members: members(1),
  });
  const reacted = session(1, {
    version: 4,
    reactions: [{userId: 'Sam', emoji: '🔥'}],
  });

  expect(drawnBy(() => receive(itemArrived(session(3)), rings))).toEqual([
    'session-3',
  ]);
  expect(drawnBy(() => receive(itemArrived(reacted)))).toEqual(['session-1']);
  expect(
    drawnBy(() =>
      receive(
        homeLoaded({home: home()}),
        clockTicked(Date.parse(NOW) + 60_000),
        preferencesChanged({messageDraft: 'Hi'}),
      ),
    ),
  ).toEqual([]);
});

test('at midnight, today becomes yesterday', () => {
  const receive = showFeed([session(1)]);
  expect(screen.getByText('Today, 10:00')).toBeVisible();
  receive(clockTicked(Date.parse('2027-01-07T00:00:00Z')));
  expect(screen.getByText('Yesterday, 10:00')).toBeVisible();
});

test.each([
  [{}, 'Counted'],
  [{extra: true}, 'Extra'],
  [{late: true}, 'Arrived too late'],
  [{status: 'rejected'}, 'Rejected'],
  [
    {status: 'awaiting_validation', cameraMode: 'none', photoKey: null},
    'Word of honour',
  ],
  [{photoKey: null}, 'Photo removed'],
])('a session with %j reads "%s"', (changes, label) => {
  showFeed([session(1, changes)]);
  expect(screen.getByText(label)).toBeVisible();
});

test('a queued session is pending at once, and its progress redraws no card', () => {
  const receive = showFeed([session(1)]);
  receive(itemQueued(queued));
  expect(screen.getByText('Pending')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();

  expect(
    drawnBy(() => receive(uploadMoved({id: 'queued', fraction: 0.4}))),
  ).toEqual([]);
  expect(
    screen.getByRole('progressbar', {name: 'Uploading'}),
  ).toHaveAccessibilityValue({now: 40});
});

test('a stuck session can be retried, or deleted after a question', async () => {
  const receive = showFeed([]);
  receive(itemQueued(queued), itemSteppedAside('queued'));
  expect(screen.getByText('Pending')).toBeVisible();
  await tap('Retry');
  expect(outbox.actions.retry).toHaveBeenCalledWith('queued');

  await tap('Delete');
  expect(outbox.actions.remove).not.toHaveBeenCalled();
  await tap('Delete session');
  expect(outbox.actions.remove).toHaveBeenCalledWith('session', 'queued');
});

test('a refused session says why', () => {
  showFeed([])(itemQueued({...queued, refusal: 'This duo has ended'}));
  expect(screen.getByText('Not sent')).toBeVisible();
  expect(screen.getByText('This duo has ended')).toBeVisible();
});

test('a feed that has never loaded shows a skeleton, then why it failed', async () => {
  const receive = showFeed();
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  receive(refreshEnded(UNREACHABLE));
  expect(screen.getByText(UNREACHABLE.message)).toBeVisible();
  await tap('Try again');
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a pull refreshes the feed', async () => {
  showFeed([session(1)]);
  await act(() =>
    screen.getByTestId('feed').props.refreshControl.props.onRefresh(),
  );
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('a message that cannot be stored stays in the box', async () => {
  showFeed([]);
  outbox.actions.sendMessage.mockRejectedValueOnce(
    new Error('The disk is full'),
  );
  fireEvent.changeText(screen.getByLabelText('Message'), 'Well done');
  await tap('Send');
  expect(screen.getByText('The disk is full')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Well done');
});

test('a double tap sends once, and what is typed meanwhile is kept', async () => {
  showFeed([]);
  let stored;
  outbox.actions.sendMessage.mockReturnValueOnce(
    new Promise(resolve => (stored = resolve)),
  );
  fireEvent.changeText(screen.getByLabelText('Message'), 'One.');
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'One.Two');
  await act(async () => stored());
  expect(outbox.actions.sendMessage.mock.calls).toEqual([['One.']]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Two');
});
