import {hashedNonce, startSignInMock} from '../testing/signInMock';
import {serversPerTest} from '../testing/testServer';

const start = serversPerTest();
const sub = 'apple-user';

let apple;
let server;
beforeEach(async () => {
  apple = await startSignInMock();
  server = await start({services: {signIn: apple.connect()}});
});
afterEach(() => apple.close());

const postSignIn = body => server.request('POST', '/auth/apple', {body});
const postEvent = payload =>
  server.request('POST', '/apple/account-events', {body: {payload}});

const signIn = async (who = sub, authorizationCode = undefined) => {
  const {body} = await postSignIn({
    identityToken: await apple.sign({sub: who, nonce: hashedNonce('raw')}),
    nonce: 'raw',
    authorizationCode,
  });
  return server.memberFor({id: body.user.id, token: body.token});
};

test('one Apple ID is always the same user', async () => {
  const [first, again, other] = [
    await signIn(),
    await signIn(),
    await signIn('other'),
  ];
  expect((await again.home()).me.id).toBe(first.id);
  expect(other.id).not.toBe(first.id);
});

test("a token that is not Apple's, or lacks its nonce, is a 401", async () => {
  for (const identityToken of [
    'anything',
    await apple.sign({sub, nonce: hashedNonce('raw')}),
  ]) {
    expect((await postSignIn({identityToken})).status).toBe(401);
  }
});

test("unreachable keys are a 503 in the spec's words", async () => {
  apple.state.down = true;
  expect(
    await postSignIn({identityToken: await apple.sign({sub})}),
  ).toMatchObject({
    status: 503,
    body: {message: "Can't reach sign-in, try again."},
  });
});

test("deleting an account revokes Apple's token, which a later sign-in with a bad code has not lost", async () => {
  await signIn(sub, apple.authorizationCode(sub));
  const member = await signIn(sub, 'used already');
  expect((await member.delete('/me')).body).toEqual({appleRevoked: true});
  expect(apple.state.revoked).toEqual([`refresh-${sub}`]);
});

test('an account is deleted also while Apple is down, and the answer says so', async () => {
  const member = await signIn(sub, apple.authorizationCode(sub));
  apple.state.down = true;
  expect((await member.delete('/me')).body).toEqual({appleRevoked: false});
  expect((await member.get('/home')).status).toBe(401);
  expect((await signIn()).id).not.toBe(member.id);
});

test.each([
  ['consent-revoked', 'keeps', true],
  ['account-deleted', 'erases', false],
])('%s signs out every phone and %s the account', async (type, _, kept) => {
  const phones = [await signIn(), await signIn()];
  const bystander = await signIn('other');
  const event = await apple.accountEvent(type, sub);

  expect([
    (await postEvent(event)).status,
    (await postEvent(event)).status,
  ]).toEqual([200, 200]);

  const answers = await Promise.all(
    [...phones, bystander].map(phone => phone.get('/home')),
  );
  expect(answers.map(({status}) => status)).toEqual([401, 401, 200]);
  expect((await signIn()).id === phones[0].id).toBe(kept);
});

test('an event with a bad signature, or about email, changes nothing', async () => {
  const member = await signIn();
  const deletion = await apple.accountEvent('account-deleted', sub);
  expect((await postEvent(`${deletion.slice(0, -8)}AAAAAAAA`)).status).toBe(
    401,
  );
  expect(
    (await postEvent(await apple.accountEvent('email-disabled', sub))).status,
  ).toBe(200);
  expect((await member.get('/home')).status).toBe(200);
});
