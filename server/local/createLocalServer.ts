import serveFiles from '@fastify/static';
import {DAY_MS, Refusal, toIso} from '@workout-partner/domain';
import type {Instant} from '@workout-partner/domain';
import {instantField} from '@workout-partner/domain/wire';
import {z} from 'zod';
import type {Services} from '../context';
import {createServer} from '../createServer';
import type {Server, ServerOptions} from '../createServer';
import {runDueWork} from '../weeks/dueWork';
import {openLocalClock} from './clock';
import {createLocalAppStore, createPushLog, localSignIn} from './standIns';

interface LocalOptions extends ServerOptions {
  startAt: Instant;
  previewDir?: string;
}

// Every week in between has to close, so a mistyped year must not be obeyed.
const MAX_JUMP_YEARS = 20;

/** The real server with stand-ins for Apple, a clock that can be moved, and the preview. */
export const createLocalServer = async (
  given: Pick<Services, 'database' | 'photos'> &
    Partial<Omit<Services, 'clock'>>,
  options: LocalOptions,
): Promise<Server> => {
  const clock = await openLocalClock(given.database, options.startAt);
  const push = createPushLog();
  const server = await createServer(
    {
      clock,
      push,
      signIn: localSignIn,
      appStore: createLocalAppStore(clock),
      ...given,
    },
    options,
  );
  const {api, context} = server;
  const time = () => ({now: toIso(clock.now())});

  api.get('/local/pushes', () => push.sent);
  api.get('/local/clock', time);
  api.post(
    '/local/clock',
    {schema: {body: z.object({now: instantField})}},
    async ({body}) => {
      const target = Date.parse(body.now);
      if (target - clock.now() > MAX_JUMP_YEARS * 366 * DAY_MS) {
        throw new Refusal(
          'invalid',
          `now: the clock moves at most ${MAX_JUMP_YEARS} years at a time`,
        );
      }
      await clock.moveTo(target);
      await runDueWork(context);
      return time();
    },
  );

  if (options.previewDir) {
    await api.register(serveFiles, {root: options.previewDir});
  }
  return server;
};
