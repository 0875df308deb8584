import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {openStorage, photoDirIn} from '../commands/storage';
import {createLocalServer} from '../local/createLocalServer';
import {connectTo} from './client';

/** A Wednesday, in 2027-W01. */
export const START = '2027-01-06T09:00:00Z';

const administer = async statement => {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
};

/** An empty data folder and, when the suite runs on PostgreSQL, an empty database. */
export const emptyStorage = async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'workout-partner-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl =
    process.env.TEST_DATABASE_URL &&
    new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
  if (databaseUrl) {
    await administer(`create database ${name}`);
  }
  const discard = async () => {
    await rm(dataDir, {recursive: true, force: true});
    if (databaseUrl) {
      await administer(`drop database ${name} with (force)`);
    }
  };
  return {dataDir, databaseUrl, discard};
};

/** The real server in this process, on loopback. `services` replaces stand-ins, and may be a function of the storage. */
export const startServer = async ({
  now = START,
  rateLimits = false,
  trustProxy = undefined,
  services = {},
  storage = undefined,
} = {}) => {
  const own = storage ?? (await emptyStorage());
  const opened = await openStorage(own.dataDir, own.databaseUrl);
  const {api, context} = await createLocalServer(
    {
      ...opened,
      ...(typeof services === 'function' ? await services(opened) : services),
    },
    {
      startAt: Date.parse(now),
      rateLimits,
      trustProxy,
      logLevel: process.env.LOG_LEVEL ?? 'silent',
    },
  );
  const url = await api.listen({host: '127.0.0.1', port: 0});
  return {
    ...connectTo(url),
    api,
    context,
    dataDir: own.dataDir,
    photoDir: photoDirIn(own.dataDir),
    stop: async () => {
      api.server.closeAllConnections();
      await api.close();
      if (!storage) {
        await own.discard();
      }
    },
  };
};

/** Gives a `startServer` whose servers are stopped after each test. */
export const serversPerTest = () => {
  const running = [];
  afterEach(() => Promise.all(running.splice(0).map(server => server.stop())));
  return async (options?) => {
    const server = await startServer(options);
    running.push(server);
    return server;
  };
};
