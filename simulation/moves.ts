import {REACTIONS} from '@workout-partner/domain';
import {selectFeedRows} from '../app/src/services/feed/feedRows';
import {labelOf} from './member';

const ask = (list, wish, saving) => {
  const record = {...wish, saved: false};
  list.push(record);
  saving.then(
    () => (record.saved = true),
    () => {},
  );
  return record;
};

const sessionsOn = ({phone}) =>
  selectFeedRows(phone.state()).filter(row => row.type === 'session');

const log = ({dice, jpegs}, member, withPhoto) => {
  const {phone, posts, name} = member;
  const label = `${name} ${posts.length}`;
  const jpeg = withPhoto ? dice.pick(jpegs) : null;
  const session = {
    sport: 'Gym',
    caption: label,
    when: 'today',
    loggedAt: phone.engine.now(),
    photo: jpeg && phone.shoot(jpeg),
  };
  return ask(posts, {label, jpeg}, phone.outbox().logSession(session));
};

const say = ({phone, posts, name}) => {
  const label = `${name} ${posts.length}`;
  return ask(posts, {label}, phone.outbox().sendMessage(label));
};

const remove = (member, row) => {
  ask(
    member.deletions,
    {label: labelOf(row)},
    member.phone.outbox().remove(row.type, row.id),
  );
};

/** What a member does, when their app is open and signed in. */
export const MEMBER_MOVES = {
  logPhoto: (world, member) => log(world, member, true),
  logHonour: (world, member) => log(world, member, false),

  message: (_, member) => say(member),

  react({dice}, member) {
    const row = dice.pick(sessionsOn(member));
    const emoji = dice.pick([...REACTIONS, null]);
    if (row) {
      ask(
        member.reactions,
        {label: labelOf(row), emoji},
        member.phone.outbox().react(row.id, emoji),
      );
    }
  },

  validate({dice}, member) {
    const row = dice.pick(
      sessionsOn(member).filter(
        ({status, userId}) =>
          status === 'awaiting_validation' && userId !== member.id,
      ),
    );
    if (row) {
      void member.phone.engine
        .user()
        .request({method: 'POST', path: `/sessions/${row.id}/validate`});
    }
  },

  deleteSession({dice}, member) {
    const row = dice.pick(
      sessionsOn(member).filter(({userId}) => userId === member.id),
    );
    if (row) {
      remove(member, row);
    }
  },

  deleteAfterLostAnswer(world, member) {
    // With the event lost too, the card still says "pending" although the server has the item.
    member.link.sockets.forEach(socket => (socket.silent = true));
    member.link.scripted.push('stalledAnswer');
    const {label} = world.dice.pick([true, false])
      ? log(world, member, true)
      : say(member);
    world.time.after(2500, () => {
      const row =
        member.isReady() &&
        selectFeedRows(member.phone.state()).find(
          each => each.pending && labelOf(each) === label,
        );
      if (row) {
        world.count('pendingItemDeleted');
        remove(member, row);
      }
    });
  },

  logAndBeKilled(world, member) {
    member.stepsToLive = world.dice.between(1, 14);
    log(world, member, true);
  },

  logAndPocket(world, member) {
    log(world, member, true);
    member.phone.setActive(false);
  },

  logWithBadUploads(world, member) {
    member.link.scripted.push(
      ...Array.from({length: 4}, () => world.dice.pick(['cut', 'busy'])),
    );
    log(world, member, true);
  },
};

/** What happens to a member's phone, or to the server. */
export const MISHAPS = {
  killApp: (_, member) => member.kill(),

  flightMode({time, dice}, {link, phone}) {
    link.up = false;
    phone.setOnline(false);
    time.after(dice.between(1000, 90_000), () => {
      link.up = true;
      phone.setOnline(true);
    });
  },

  // The phone still believes that it is online.
  basement({time, dice}, {link}) {
    link.up = false;
    time.after(dice.between(1000, 60_000), () => (link.up = true));
  },

  silentSocket: (_, {link}) =>
    link.sockets.forEach(socket => (socket.silent = true)),
  cutSocket: (_, {link}) => link.sockets.forEach(socket => socket.cut()),
  backgroundWake(_, {phone}) {
    void phone.emit('wake');
  },

  async tokenRefused({server}, member) {
    const {credentials} = member.phone;
    if (credentials && server.isUp()) {
      member.lostCaches = true;
      await server.handle({
        method: 'POST',
        path: '/auth/sign-out',
        token: credentials.token,
      });
    }
  },

  async restartServer({server, time, dice}) {
    await server.stop();
    time.after(dice.between(500, 30_000), server.start);
  },
};
