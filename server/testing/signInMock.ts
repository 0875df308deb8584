import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {SignJWT, jwtVerify} from 'jose';
import {createAppleSignIn} from '../apple/signIn';
import {ACCOUNT_PUBLIC_KEY, CREDENTIALS} from './appleAccount';

const ISSUER = 'https://appleid.apple.com';

export const hashedNonce = (nonce: string) =>
  createHash('sha256').update(nonce).digest('hex');

const newKey = () => ({
  kid: randomUUID(),
  ...generateKeyPairSync('rsa', {modulusLength: 2048}),
});

const isOurClient = async (form: URLSearchParams) =>
  form.get('client_id') === CREDENTIALS.bundleId &&
  jwtVerify(form.get('client_secret'), ACCOUNT_PUBLIC_KEY, {
    algorithms: ['ES256'],
    issuer: CREDENTIALS.teamId,
    subject: CREDENTIALS.bundleId,
    audience: ISSUER,
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({protectedHeader}) => protectedHeader.kid === CREDENTIALS.keyId,
    () => false,
  );

/** Apple's sign-in server as its documentation describes it, on loopback. */
export const startSignInMock = async () => {
  const keys = [newKey()];
  const codes = new Map<string, string>();
  const state = {down: false, keyFetches: 0, revoked: [] as string[]};

  const sign = (claims: object, header = {}, key = keys[0].privateKey) =>
    new SignJWT({
      iss: ISSUER,
      aud: CREDENTIALS.bundleId,
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid: keys[0].kid, ...header})
      .sign(key);

  const answer = async (path: string, form: URLSearchParams) => {
    if (state.down) {
      return [503];
    }
    if (path === '/auth/keys') {
      state.keyFetches++;
      const published = keys.map(({kid, publicKey}) => ({
        ...publicKey.export({format: 'jwk'}),
        kid,
        alg: 'RS256',
        use: 'sig',
      }));
      return [200, {keys: published}];
    }
    if (!(await isOurClient(form))) {
      return [400, {error: 'invalid_client'}];
    }
    if (
      path === '/auth/revoke' &&
      form.get('token_type_hint') === 'refresh_token'
    ) {
      state.revoked.push(form.get('token'));
      return [200];
    }
    const sub = codes.get(form.get('code'));
    codes.delete(form.get('code'));
    return path === '/auth/token' &&
      form.get('grant_type') === 'authorization_code' &&
      sub
      ? [200, {refresh_token: `refresh-${sub}`, id_token: await sign({sub})}]
      : [400, {error: 'invalid_grant'}];
  };

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(
      request.url,
      new URLSearchParams(await text(request)),
    );
    response.writeHead(status, {connection: 'close'}).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    state,
    /** The real service, pointed at this mock. */
    connect: (changes = {}) =>
      createAppleSignIn({...CREDENTIALS, origin, ...changes}),
    sign,
    accountEvent: (type: string, sub: string) =>
      sign({events: JSON.stringify({type, sub})}),
    authorizationCode: (sub: string) => {
      const code = randomUUID();
      codes.set(code, sub);
      return code;
    },
    addKey: () => keys.unshift(newKey()),
    close: () => new Promise(closed => server.close(closed)),
  };
};
