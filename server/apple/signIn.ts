import {createHash, createPrivateKey} from 'node:crypto';
import {Refusal} from '@workout-partner/domain';
import {SignJWT, createRemoteJWKSet, errors, jwtVerify} from 'jose';
import type {JWTPayload, JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import type {AppleCredentials} from './credentials';

interface AccountEvent {
  sub: string;
  type: 'consent-revoked' | 'account-deleted';
}

export interface SignInService {
  verify(identityToken: string, nonce?: string | null): Promise<{sub: string}>;
  /** The refresh token that `revoke` needs, or null on any failure. */
  exchangeCode(code: string, sub: string): Promise<string | null>;
  revoke(refreshToken: string): Promise<boolean>;
  /** Null for a genuine event that asks nothing of us. */
  readAccountEvent(payload: string): Promise<AccountEvent | null>;
}

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;
// Tokens with made-up key ids cause at most one fetch in this time.
const REFETCH_PAUSE_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;

const EVENT_TYPES = new Map<string, AccountEvent['type']>([
  ['consent-revoked', 'consent-revoked'],
  ['account-deleted', 'account-deleted'],
  // Not in Apple's documentation, but seen in its events.
  ['account-delete', 'account-deleted'],
]);

const eventSchema = z.object({type: z.string(), sub: z.string()});
const grantSchema = z.object({refresh_token: z.string(), id_token: z.string()});

const refuse = (cause: unknown): never => {
  throw cause instanceof Refusal
    ? cause
    : new Refusal('unauthorized', "Apple's token was refused", {cause});
};

const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('hex');

export const createAppleSignIn = ({
  bundleId,
  teamId,
  keyId,
  privateKey,
  origin = ISSUER,
}: AppleCredentials & {origin?: string}): SignInService => {
  const signingKey = createPrivateKey(privateKey);
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: TIMEOUT_MS,
    cooldownDuration: REFETCH_PAUSE_MS,
  });

  const findKey: JWTVerifyGetKey = (header, token) =>
    appleKeys(header, token).catch(cause => {
      const tokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault
        ? cause
        : new Refusal('try_again', "Can't reach sign-in, try again.", {cause});
    });

  const readClaims = async (
    token: string,
    requiredClaims: string[],
  ): Promise<JWTPayload> => {
    const {payload} = await jwtVerify(token, findKey, {
      algorithms: ['RS256'],
      issuer: ISSUER,
      audience: bundleId,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      requiredClaims,
    }).catch(refuse);
    return payload;
  };

  const post = async (path: string, fields: Record<string, string>) => {
    const secret = await new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: bundleId,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return {ok: response.ok, body: await response.text()};
  };

  return {
    async verify(identityToken, nonce) {
      const claims = await readClaims(identityToken, ['exp']);
      if (!claims.sub || claims.nonce !== (nonce ? sha256(nonce) : undefined)) {
        return refuse('The subject is missing or the nonce does not match');
      }
      return {sub: claims.sub};
    },

    async exchangeCode(code, sub) {
      try {
        const {body} = await post('/auth/token', {
          grant_type: 'authorization_code',
          code,
        });
        const grant = grantSchema.parse(JSON.parse(body));
        const owner = await readClaims(grant.id_token, ['exp']);
        return owner.sub === sub ? grant.refresh_token : null;
      } catch {
        return null;
      }
    },

    revoke: token =>
      post('/auth/revoke', {token, token_type_hint: 'refresh_token'}).then(
        ({ok}) => ok,
        () => false,
      ),

    async readAccountEvent(payload) {
      const {events} = await readClaims(payload, ['events']);
      // Apple's documentation shows an object; its servers send that object as a string.
      const {sub, type: name} = eventSchema.parse(
        typeof events === 'string' ? JSON.parse(events) : events,
      );
      const type = EVENT_TYPES.get(name);
      return type ? {sub, type} : null;
    },
  };
};
