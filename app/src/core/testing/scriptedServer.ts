import {describeWeek, REFUSALS, toIso} from '@workout-partner/domain';

export const ME = 'ana';
/** A Wednesday. The duo's zone is 13 hours ahead of UTC, so its days end at 11:00 UTC. */
export const START = Date.parse('2027-01-06T01:00:00Z');
const ZONE = 'Pacific/Auckland';

const member = (id, displayName, goal) => ({
  id,
  displayName,
  goal,
  pendingGoal: null,
  done: 0,
  days: [],
});

/** Answers the app's requests from fields that a test sets. */
export const createScriptedServer = () => {
  const server = {
    /** 'down' fails each request at once, and 'silent' never answers. */
    link: 'up',
    clockAheadMs: 0,
    duoStatus: 'active',
    proUntil: null,
    placeToggle: true,
    members: [member(ME, 'Ana', 3), member('ben', 'Ben', 2)],
    items: [],
    places: [],
    /** By path, what a request meets: a refusal's code, or 'silence'. */
    faults: {},
    purchases: [],
  };

  const subscription = expiresAt => ({
    payerUserId: ME,
    productId: 'pro.monthly',
    state: Date.parse(expiresAt) > Date.now() ? 'active' : 'expired',
    expiresAt,
  });
  const feed = () => ({
    items: server.items,
    removed: [],
    cursor: 'c',
    version: 0,
    older: null,
    more: false,
  });

  const routes = {
    'POST /auth/apple': () => ({token: 'token', user: {id: ME}}),
    'GET /home': () => ({
      now: toIso(Date.now() + server.clockAheadMs),
      me: {id: ME, notifications: {place: server.placeToggle}},
      duo: {
        id: 'duo',
        status: server.duoStatus,
        timezone: ZONE,
        streakWeeks: 5,
        proUntil: server.proUntil,
        activatedAt: '2026-11-02T00:00:00Z',
      },
      version: 0,
      week: describeWeek('2027-W01', ZONE),
      members: server.members,
      forfeits: {current: null, next: null, proposal: null},
      subscriptions: server.proUntil ? [subscription(server.proUntil)] : [],
    }),
    'GET /feed': feed,
    'GET /places': () => ({places: server.places}),
    // A proof here is just the purchase's expiry.
    'POST /subscription': ({transaction}) => {
      server.purchases.push(transaction);
      server.proUntil = transaction;
      return subscription(transaction);
    },
  };

  const transport = async ({method, path, json, signal}) => {
    const fault = server.faults[path];
    if (server.link === 'silent' || fault === 'silence') {
      await new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    }
    if (server.link === 'down') {
      throw new Error('No network');
    }
    if (fault) {
      const [status, message] = REFUSALS[fault];
      return {status, body: JSON.stringify({code: fault, message})};
    }
    const answer = routes[`${method} ${path.split('?')[0]}`]?.(json);
    return {status: answer ? 200 : 204, body: JSON.stringify(answer)};
  };

  return Object.assign(server, {transport});
};
