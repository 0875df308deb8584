import {forfeitWording, outboxWording, toGoWording} from './homeWording';

const sam = {id: 'sam', displayName: 'Sam'};
const current = {text: 'Dishes'};
const next = {text: 'Laundry'};
const mine = {text: 'Cook', proposedBy: 'alex'};
const theirs = {text: 'Bins', proposedBy: 'sam'};

test.each([
  [{}, 'No forfeit set', 'Agree what a missed goal costs'],
  [{proposal: mine}, 'Forfeit waiting for Sam', 'Cook'],
  [{next}, 'Forfeit from next week', 'Laundry'],
  [{current, next, proposal: mine}, 'Forfeit at stake', 'Dishes'],
  [{current, proposal: theirs}, 'Sam proposes a forfeit', 'Bins'],
])('forfeits %j read "%s"', (forfeits, title, detail) => {
  expect(forfeitWording(forfeits, sam)).toEqual({title, detail});
});

test('days to go never fall below none', () => {
  expect(toGoWording({goal: 3, done: 2})).toBe('1 day to go');
  expect(toGoWording({goal: 3, done: 5})).toBe('Goal met');
});

test('the outbox is counted by kind, and a refusal is told before the rest', () => {
  const items = [{type: 'message'}, {type: 'session'}, {type: 'session'}];
  expect(outboxWording({items: [], stuck: []}, true)).toBeNull();
  expect(outboxWording({items, stuck: []}, true).title).toBe(
    '2 sessions, 1 message waiting',
  );
  expect(
    outboxWording(
      {
        items: [...items, {type: 'session', refusal: 'This duo has ended'}],
        stuck: [],
      },
      false,
    ),
  ).toEqual({
    refused: true,
    title: '1 session not sent',
    detail: 'This duo has ended',
  });
});

test('an item that has spent its retries is not said to be sending', () => {
  const items = [{id: 'a', type: 'session'}];
  expect(outboxWording({items, stuck: []}, false).detail).toBe('Sending now');
  expect(outboxWording({items, stuck: ['a']}, false).detail).toBe(
    'Saved here, and we will keep trying',
  );
});
