import {generateKeyPairSync} from 'node:crypto';
import {UnsecuredJWT} from 'jose';
import {CREDENTIALS} from '../testing/appleAccount';
import {hashedNonce, startSignInMock} from '../testing/signInMock';

const sub = 'apple-user';
const strangerKey = generateKeyPairSync('rsa', {
  modulusLength: 2048,
}).privateKey;
const unauthorized = {code: 'unauthorized'};

let apple;
let signIn;
beforeEach(async () => {
  apple = await startSignInMock();
  signIn = apple.connect();
});
afterEach(() => {
  jest.restoreAllMocks();
  return apple.close();
});

describe('an identity token', () => {
  test('names its user, and the keys are fetched once', async () => {
    const withNonce = await apple.sign({sub, nonce: hashedNonce('raw')});
    expect(await signIn.verify(withNonce, 'raw')).toEqual({sub});
    expect(await signIn.verify(await apple.sign({sub}))).toEqual({sub});
    expect(apple.state.keyFetches).toBe(1);
  });

  test.each([
    ['is not a token', () => 'hello'],
    ['has another issuer', () => apple.sign({sub, iss: 'https://example.com'})],
    ['is for another app', () => apple.sign({sub, aud: 'other.app'})],
    ['has expired', () => apple.sign({sub, exp: Date.now() / 1000 - 120})],
    ['never expires', () => apple.sign({sub, exp: undefined})],
    ['names no user', () => apple.sign({})],
    ['is signed by a stranger', () => apple.sign({sub}, {}, strangerKey)],
    ['names an unknown key', () => apple.sign({sub}, {kid: 'unknown'})],
    ['is signed with RS512', () => apple.sign({sub}, {alg: 'RS512'})],
    [
      'is signed with HS256',
      () => apple.sign({sub}, {alg: 'HS256'}, Buffer.alloc(32)),
    ],
    [
      'is unsigned',
      () => new UnsecuredJWT({sub, aud: CREDENTIALS.bundleId}).encode(),
    ],
  ])('is refused when it %s', async (_, make) => {
    await expect(signIn.verify(await make())).rejects.toMatchObject(
      unauthorized,
    );
  });

  test.each([
    [hashedNonce('raw'), undefined],
    [hashedNonce('raw'), 'other'],
    [hashedNonce('raw'), hashedNonce('raw')],
    [undefined, 'raw'],
  ])('with nonce %s is refused beside %s', async (nonce, given) => {
    await expect(
      signIn.verify(await apple.sign({sub, nonce}), given),
    ).rejects.toMatchObject(unauthorized);
  });

  test('signed with a new key makes the keys be fetched again', async () => {
    const old = await apple.sign({sub});
    await signIn.verify(old);
    apple.addKey();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
    expect(await signIn.verify(await apple.sign({sub}))).toEqual({sub});
    expect(await signIn.verify(old)).toEqual({sub});
    expect(apple.state.keyFetches).toBe(2);
  });

  test('can be tried again after the keys were unreachable', async () => {
    const token = await apple.sign({sub});
    apple.state.down = true;
    await expect(signIn.verify(token)).rejects.toMatchObject({
      code: 'try_again',
      message: "Can't reach sign-in, try again.",
    });
    apple.state.down = false;
    expect(await signIn.verify(token)).toEqual({sub});
  });
});

describe('the refresh token', () => {
  test('is given once for a code, and can be revoked', async () => {
    const code = apple.authorizationCode(sub);
    const refreshToken = await signIn.exchangeCode(code, sub);
    expect(await signIn.exchangeCode(code, sub)).toBeNull();
    expect(await signIn.revoke(refreshToken)).toBe(true);
    expect(apple.state.revoked).toEqual([`refresh-${sub}`]);
  });

  test("is not taken from someone else's code", async () => {
    expect(
      await signIn.exchangeCode(apple.authorizationCode('other'), sub),
    ).toBeNull();
  });

  test('is neither given nor revoked when Apple refuses our key or is down', async () => {
    const refused = apple.connect({keyId: 'WRONG'});
    expect(
      await refused.exchangeCode(apple.authorizationCode(sub), sub),
    ).toBeNull();
    expect(await refused.revoke('token')).toBe(false);
    apple.state.down = true;
    expect(
      await signIn.exchangeCode(apple.authorizationCode(sub), sub),
    ).toBeNull();
    expect(await signIn.revoke('token')).toBe(false);
  });
});

describe('an account event', () => {
  test.each([
    ['consent-revoked', {sub, type: 'consent-revoked'}],
    ['account-deleted', {sub, type: 'account-deleted'}],
    ['account-delete', {sub, type: 'account-deleted'}],
    ['email-disabled', null],
  ])('%s is read as a string or an object', async (type, event) => {
    expect(
      await signIn.readAccountEvent(await apple.accountEvent(type, sub)),
    ).toEqual(event);
    expect(
      await signIn.readAccountEvent(await apple.sign({events: {type, sub}})),
    ).toEqual(event);
  });

  test('is refused when forged, or when it is an identity token', async () => {
    const events = {type: 'account-deleted', sub};
    for (const payload of [
      await apple.sign({events}, {}, strangerKey),
      await apple.sign({sub}),
    ]) {
      await expect(signIn.readAccountEvent(payload)).rejects.toMatchObject(
        unauthorized,
      );
    }
  });
});
