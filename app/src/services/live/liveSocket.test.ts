import {home, START} from '../../core/testing/answers';
import {
  hang,
  heldRoute,
  refuse,
  signedInPhone,
} from '../../core/testing/scriptedPhone';

test('a socket that answers is kept', async () => {
  const {time, sockets} = await signedInPhone();
  await time.advance(600_000);
  expect(sockets).toMatchObject([{closed: false}]);
});

test('a silent socket is found within 15 s, and its replacement catches up', async () => {
  const app = await signedInPhone();
  app.server.speaks = false;
  await app.time.advance(14_000);
  expect([app.sockets[0].closed, app.phone.state().connection.offline]).toEqual(
    [true, true],
  );

  app.server.speaks = true;
  app.requests.length = 0;
  await app.time.advance(1000);
  expect(app.requests.map(({route}) => route)).toEqual(['home', 'changes']);
  expect(app.phone.state().connection.offline).toBe(false);
});

test('a pong that is late behind a moving upload does not cost the socket', async () => {
  const app = await signedInPhone({log: hang});
  await app.log();
  app.server.speaks = false;
  for (let tenth = 1; tenth < 10; tenth++) {
    await app.time.advance(4000);
    app.sent('log')[0].onProgress(tenth / 10);
  }
  expect(app.sockets[0].closed).toBe(false);
  await app.time.advance(15_000);
  expect(app.sockets[0].closed).toBe(true);
});

test('reconnecting backs off up to a limit', async () => {
  const {server, sockets, time} = await signedInPhone();
  server.reachable = false;
  sockets[0].drop();
  await time.advance(70_000);
  const pauses = sockets.slice(1).map(({at}, index) => at - sockets[index].at);
  expect(pauses).toEqual([750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
});

test.each(['setActive', 'setOnline'])(
  '%s(true) replaces the socket at once',
  async change => {
    const {phone, sockets} = await signedInPhone();
    phone[change](true);
    expect(sockets).toMatchObject([{closed: true}, {closed: false}]);
  },
);

test('the background holds no socket', async () => {
  const {phone, sockets, time} = await signedInPhone();
  phone.setActive(false);
  phone.setOnline(true);
  await time.advance(60_000);
  expect(sockets).toMatchObject([{closed: true}]);
});

test('a handshake that fails over the token leads to Sign-in', async () => {
  const app = await signedInPhone();
  app.routes.home = refuse('unauthorized');
  app.server.speaks = false;
  app.phone.setOnline(true);
  await app.finish(app.sockets[1].drop());
  expect(app.phone.state().auth.status).toBe('signedOut');
});

describe("the server's clock", () => {
  test('is followed, and remembered with no network', async () => {
    const app = await signedInPhone();
    app.phone.clockErrorMs = -86_400_000;
    await app.time.advance(10_000);
    app.server.reachable = false;
    await app.relaunch();
    expect(app.phone.engine.now()).toBe(app.time.now());
  });

  test('is not put back by a slow answer', async () => {
    const app = await signedInPhone();
    const slow = (app.routes.home = heldRoute());
    void app.phone.engine.user().refresh();
    await app.time.advance(12_000);
    await app.finish(slow.release(home(START)));
    expect(app.phone.engine.now()).toBe(app.time.now());
  });
});
