import {createFakePhone} from '../app/src/testing/fakePhone';
import {createLink} from './network';

export class DiskFault extends Error {}

/** A member, their phone with its faulty disk, and a record of all that they were told had been saved. */
export const createMember = async (world, name: string) => {
  const {time, server, dice, count} = world;
  const {token, user} = await server.call(undefined, 'POST', '/auth/apple', {
    identityToken: name,
  });
  await server.call(token, 'PATCH', '/me', {displayName: name, weeklyGoal: 3});
  const link = createLink(world);
  const phone = createFakePhone({
    time,
    network: link.open,
    identity: name,
    random: dice.random,
  });
  phone.clockErrorMs = dice.pick([0, 0, -3_600_000, 90_000]);
  let stagedCaches = null;

  const member = {
    name,
    id: user.id,
    /** The simulation's own token, for looking at the server. */
    token,
    link,
    phone,
    diskFaultRate: 0,
    /** The app is killed just before or just after this many more disk operations. */
    stepsToLive: Infinity,
    /** True once the phone has had to lose its caches. */
    lostCaches: false,
    diskFailed: false,
    /** What was asked for, in order; `saved` once the app has said so. */
    posts: [],
    deletions: [],
    reactions: [],
    /** The labels of posts that spent their retries, and so may be out of order. */
    steppedAside: new Set(),

    isReady: () =>
      phone.isRunning() && !!phone.engine.user() && !!phone.state().feed.duoId,

    kill() {
      member.stepsToLive = Infinity;
      member.lostCaches = true;
      stagedCaches = null;
      phone.kill();
      link.sockets.forEach(socket => socket.cut());
    },

    launch() {
      void phone.launch();
      const {store} = phone.engine;
      store.subscribe(() => {
        const {items, stuck} = store.getState().outbox;
        items
          .filter(item => stuck.includes(item.id))
          .forEach(item => member.steppedAside.add(labelOf(item)));
      });
    },

    /** redux-persist writes on a real timer. Holding its writes until here keeps a seed repeatable, and the caches stale. */
    saveCaches() {
      void phone.engine.persistor.flush();
      stagedCaches?.();
    },
  };

  const step = () => {
    if (--member.stepsToLive <= 0) {
      count('killedAtAStep');
      member.kill();
    }
  };

  phone.onDisk = async (operation, key, perform) => {
    if (operation === 'setItem' && key.startsWith('persist:')) {
      stagedCaches = perform;
      return;
    }
    // Like a real disk, it keeps its operations in order.
    await time.wait(2);
    if (!operation.includes('Keychain') && dice.chance(member.diskFaultRate)) {
      member.diskFailed = true;
      throw new DiskFault(count('diskFault'));
    }
    step();
    const result = perform();
    step();
    return result;
  };

  return member;
};

/** Every post has its own text, by which it is known even if the server were to give it a second id. */
export const labelOf = item => item.caption ?? item.text;
