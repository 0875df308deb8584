import {idField} from '@workout-partner/domain/wire';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Caller} from '../auth/tokens';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `open`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Every route needs a token unless it says this. */
    open?: true;
  }
}

export const OPEN = {open: true} as const;

export const idParams = z.object({id: idField});
