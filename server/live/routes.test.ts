import {once} from 'node:events';
import WebSocket from 'ws';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const address = server => `${server.url.replace('http', 'ws')}/live`;

test('a browser gives its token as a subprotocol, and a token in the address is refused', async () => {
  const server = await start();
  const {token} = await server.signIn();
  const browser = new WebSocket(address(server), ['bearer', token]);
  expect(JSON.parse((await once(browser, 'message'))[0]).type).toBe('hello');
  expect(browser.protocol).toBe('bearer');
  await expect(
    once(new WebSocket(`${address(server)}?token=${token}`), 'open'),
  ).rejects.toThrow('401');
});

test('a socket follows its user into a duo, and hears no other duo', async () => {
  const server = await start();
  const {ana} = await server.pair();
  const [cy, di] = [await server.signIn(), await server.signIn()];
  const live = await cy.listen();
  await server.join(cy, di);
  await ana.logPhoto();
  const {body: session} = await di.logPhoto();
  expect(await live.all('session.created')).toMatchObject([{session}]);
});

test('signing out ends that token and its sockets, and no other', async () => {
  const server = await start();
  const [phone, tablet] = [
    await server.signIn('ana'),
    await server.signIn('ana'),
  ];
  const [onPhone, onTablet] = [await phone.listen(), await tablet.listen()];
  await phone.post('/auth/sign-out');
  expect(await onPhone.closed).toBe(4401);
  expect((await phone.get('/home')).status).toBe(401);
  expect(await onTablet.all('hello')).toHaveLength(1);
  expect((await tablet.home()).me.id).toBe(phone.id);
});

test('a silent socket is dropped, and one that speaks is kept', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const [silent, speaking] = [await ana.listen(), await ben.listen()];
  silent.socket.pause();
  server.context.hub.dropSilent();
  await speaking.all('hello');
  server.context.hub.dropSilent();
  expect([ana, ben].map(({id}) => server.context.hub.has(id))).toEqual([
    false,
    true,
  ]);
  silent.socket.terminate();
});

test('a socket that stops reading is dropped before its backlog grows', async () => {
  const server = await start();
  const ana = await server.signIn();
  const {socket} = await ana.listen();
  socket.pause();
  for (let sent = 0; sent < 400; sent++) {
    server.context.hub.deliver({
      userIds: [ana.id],
      frame: {type: 'pong', now: 'x'.repeat(100_000)},
    });
  }
  expect(server.context.hub.has(ana.id)).toBe(false);
  socket.terminate();
});

test('an oversized frame or a flood of frames closes the socket', async () => {
  const ana = await (await start()).signIn();
  const [large, flooding] = [await ana.listen(), await ana.listen()];
  large.socket.send('x'.repeat(1025));
  Array.from({length: 500}, () => flooding.socket.send('{}'));
  expect(await Promise.all([large.closed, flooding.closed])).toEqual([
    1009, 1008,
  ]);
});
