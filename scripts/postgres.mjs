import {execFileSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {findProgram, isRoot} from './system.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';
const READY = 'ready to accept connections';

const findPrograms = () => {
  const debian = (existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [])
    .sort((a, b) => b - a)
    .map(version => join(DEBIAN_HOME, version, 'bin'));
  const initdb = findProgram('initdb', debian);
  if (!initdb) {
    throw new Error(
      'PostgreSQL is not installed: no initdb on PATH. On Debian: apt-get install postgresql',
    );
  }
  return dirname(initdb);
};

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return isRoot ? {uid: id('-u'), gid: id('-g')} : {};
};

/**
 * Starts an empty PostgreSQL on a free loopback port; `stop` also deletes its files.
 * `settings` are postgresql.conf values. Syncing stays on unless they turn it off.
 */
export const startPostgres = async (settings = {}) => {
  const programs = findPrograms();
  const user = unprivileged();
  const home = mkdtempSync(join(tmpdir(), 'workout-partner-postgres-'));
  const password = randomUUID();
  writeFileSync(join(home, 'password'), password);
  if (isRoot) {
    chownSync(home, user.uid, user.gid);
    chownSync(join(home, 'password'), user.uid, user.gid);
  }
  const options = {...user, cwd: home, stdio: ['ignore', 'ignore', 'pipe']};
  execFileSync(
    join(programs, 'initdb'),
    [
      '--pgdata=data',
      '--username=postgres',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    options,
  );

  const port = await freePort();
  const flags = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const server = spawn(
    join(programs, 'postgres'),
    ['-D', 'data', ...flags],
    options,
  );
  const exited = once(server, 'exit').then(() =>
    rmSync(home, {recursive: true, force: true}),
  );
  const shutDown = () => server.kill('SIGQUIT');
  process.once('exit', shutDown);

  await new Promise((resolve, reject) => {
    let log = '';
    server.stderr.on('data', function watch(text) {
      log += text;
      if (log.includes(READY)) {
        server.stderr.off('data', watch).resume();
        resolve();
      }
    });
    exited.then(
      () => reject(new Error(`PostgreSQL did not start:\n${log}`)),
      reject,
    );
  });

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    stop: async () => {
      process.off('exit', shutDown);
      shutDown();
      await exited;
    },
  };
};
