import {LIVE_SUBPROTOCOL, Refusal} from '@workout-partner/domain';
import type {FastifyRequest} from 'fastify';
import {callerOf} from '../auth/tokens';
import type {Context} from '../context';
import type {Api} from './api';
import type {RateLimits} from './rateLimits';

const tokenOf = ({headers}: FastifyRequest): string | undefined => {
  const [protocol, offered] =
    headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return (
    /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ??
    (protocol === LIVE_SUBPROTOCOL ? offered : undefined)
  );
};

/** Checks the token and the rate of every request to `api`, before its body is read. */
export const guard = (api: Api, context: Context, limits: RateLimits): void => {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    if (request.routeOptions.config.open) {
      return limits.strangers.spend(request, reply);
    }
    const token = tokenOf(request);
    const caller = token && (await callerOf(context, token));
    if (!caller) {
      await limits.strangers.spend(request, reply);
      throw new Refusal('unauthorized');
    }
    request.caller = caller;
    return (request.method === 'GET' ? limits.reads : limits.writes).spend(
      request,
      reply,
    );
  });
};
