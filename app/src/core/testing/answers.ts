import {describeWeek, toIso} from '@workout-partner/domain';

/** A Wednesday. */
export const START = Date.parse('2027-01-06T09:00:00Z');

const person = (id: string) => ({
  id,
  displayName: id === 'ana' ? 'Ana' : 'Ben',
  avatarKey: null,
  avatarUrl: null,
});

export const members = (anaDone = 0, benDone = 0) => [
  {...person('ana'), goal: 3, pendingGoal: null, done: anaDone, days: []},
  {...person('ben'), goal: 2, pendingGoal: null, done: benDone, days: []},
];

export const duo = (fields = {}) => ({
  id: 'duo',
  status: 'active',
  timezone: 'UTC',
  activatedAt: '2027-01-04T08:00:00Z',
  pro: false,
  proUntil: null,
  ...fields,
});

export const home = (now: number, userId = 'ana', fields = {}) => ({
  now: toIso(now),
  me: {...person(userId), timezone: 'UTC'},
  duo: duo(),
  version: 1,
  week: describeWeek('2027-W01', 'UTC'),
  members: members(),
  forfeits: {current: null, next: null, proposal: null},
  partnerPhoto: null,
  ...fields,
});

/** Ben's session at this position in the feed. */
export const session = (position: number, fields = {}) => ({
  type: 'session',
  id: `session-${position}`,
  duoId: 'duo',
  userId: 'ben',
  position,
  version: position,
  status: 'counted',
  photoKey: null,
  reactions: [],
  ...fields,
});

/** Newest first. */
export const sessions = (
  from: number,
  to: number,
  fields = (_position: number) => ({}),
) =>
  Array.from({length: to - from + 1}, (_, index) =>
    session(to - index, fields(to - index)),
  );

export const page = (items = [], fields = {}) => ({
  items,
  cursor: 'cursor',
  version: items[0]?.version ?? 1,
  older: null,
  olderNeedsPro: false,
  ...fields,
});

export const changes = (fields = {}) => ({
  items: [],
  removed: [],
  cursor: 'cursor',
  version: 1,
  more: false,
  ...fields,
});

export const created = (item, fields = {}) => ({
  type: 'session.created',
  duoId: 'duo',
  version: item.version,
  session: item,
  isoWeek: '2027-W01',
  members: members(0, 1),
  ...fields,
});

export const deleted = (sessionId: string, version: number) => ({
  type: 'session.deleted',
  duoId: 'duo',
  version,
  sessionId,
  isoWeek: '2027-W01',
  members: members(),
});
