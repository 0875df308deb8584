import {MINUTE_MS, toIso} from '@workout-partner/domain';
import {instantField} from '@workout-partner/domain/wire';
import {readSetting} from '../db/settings';
import {refuseOtherNames} from '../local/hostCheck';
import {createLocalServer} from '../local/createLocalServer';
import {LOOPBACK, parseFlags, portFlag, switchFlag, textFlag} from './flags';
import {listen} from './listen';
import {openMemoryStorage, openStorage} from './storage';

export const local = async (
  args: string[],
  previewDir: string,
): Promise<void> => {
  const flags = parseFlags(args, {
    host: textFlag.default(LOOPBACK),
    port: portFlag,
    // Apart from `serve`'s folder, so that stand-in accounts never reach real data by default.
    data: textFlag.default('data/local'),
    memory: switchFlag,
    now: instantField.optional(),
    'no-rate-limit': switchFlag,
  });
  const startAt = flags.now ? Date.parse(flags.now) : Date.now();
  const storage = await (flags.memory
    ? openMemoryStorage()
    : openStorage(flags.data, process.env.DATABASE_URL));
  if (await readSetting(storage.database.db, 'servedAt')) {
    throw new Error(
      "This data is in use by `serve`. Local mode's clock and stand-ins would corrupt it.",
    );
  }
  const onLoopback = [LOOPBACK, '::1', 'localhost'].includes(flags.host);
  const server = await createLocalServer(storage, {
    startAt,
    previewDir,
    rateLimits: !flags['no-rate-limit'],
    logLevel: 'warn',
  });

  const now = server.context.clock.now();
  if (now > startAt + MINUTE_MS) {
    console.log(
      `This data's clock had reached ${toIso(now)}, and goes on from there.`,
    );
  }
  if (onLoopback) {
    refuseOtherNames(server.api);
  } else {
    console.log(
      'Local mode checks no identity: anyone on this network can sign in, as anyone.',
    );
  }
  await listen(server, flags.host, flags.port);
};
