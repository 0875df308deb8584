import rateLimit from '@fastify/rate-limit';
import {MINUTE_MS, Refusal} from '@workout-partner/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Api} from './api';

export interface Limit {
  /** Counts the request, and refuses it past the limit. */
  spend(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  refund(request: FastifyRequest): Promise<unknown>;
}

export type RateLimits = Awaited<ReturnType<typeof createRateLimits>>;

const TRACKED_KEYS = 50_000;

export const createRateLimits = async (api: Api, enabled: boolean) => {
  await api.register(rateLimit, {global: false, allowList: () => !enabled});

  const limit = (
    per: 'user' | 'address',
    max: number,
    minutes: number,
  ): Limit => {
    const count = api.createRateLimit({
      max,
      timeWindow: minutes * MINUTE_MS,
      cache: TRACKED_KEYS,
      ...(per === 'user' && {
        keyGenerator: (request: FastifyRequest) => request.caller.userId,
      }),
    } as Parameters<Api['createRateLimit']>[0]);
    return {
      spend: async (request, reply) => {
        const tally = await count(request);
        if (!tally.isAllowed && tally.isExceeded) {
          reply.header('retry-after', tally.ttlInSeconds);
          throw new Refusal('too_fast');
        }
      },
      refund: request => count(request, {refund: true}),
    };
  };

  return {
    reads: limit('user', 3000, 1),
    writes: limit('user', 600, 1),
    /** Requests without a good token, sign-ins among them. */
    strangers: limit('address', 600, 1),
    wrongCodes: [limit('user', 10, 10), limit('address', 10, 10)],
  };
};
