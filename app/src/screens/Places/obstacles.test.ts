import {firstObstacle} from './obstacles';

const READY = {
  paired: true,
  pro: true,
  location: 'always',
  notifications: 'granted',
  switchedOn: true,
} as const;

it('finds none when everything is allowed', () => {
  expect(firstObstacle(READY)).toBeNull();
});

it.each([
  [{paired: false, pro: false}, 'a duo', undefined],
  [{pro: false, location: 'denied'}, 'Pro', 'paywall'],
  [{location: 'unasked'}, 'Always', 'askLocation'],
  [{location: 'whileUsing'}, 'Always', 'openSettings'],
  [{location: 'denied'}, 'Always', 'openSettings'],
  [{location: 'imprecise'}, 'Precise Location', 'openSettings'],
  [{switchedOn: false}, 'switched off', 'turnOn'],
  [{notifications: 'unasked'}, 'notifications', 'askNotifications'],
  [{notifications: 'denied'}, 'notifications', 'openSettings'],
] as const)('explains %j with “%s”', (changes, words, remedy) => {
  const obstacle = firstObstacle({...READY, ...changes});
  expect(obstacle?.title).toContain(words);
  expect(obstacle?.step?.remedy).toBe(remedy);
});
