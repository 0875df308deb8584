import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT, readJson, run} from './system.mjs';

// npm's own record of what it has put in node_modules.
const INSTALLED = join(ROOT, 'node_modules/.package-lock.json');

const matchesLockfile = () => {
  if (!existsSync(INSTALLED)) {
    return false;
  }
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson(join(ROOT, 'package-lock.json')).packages)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, {version, optional, devOptional}]) =>
      installed[path] && existsSync(join(ROOT, path))
        ? installed[path].version === version
        : optional || devOptional,
    );
};

// It is compiled for one version of Node.
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'], {
    cwd: ROOT,
  }).status === 0;

export const installPackages = async () => {
  if (!matchesLockfile()) {
    console.error('Installing packages. The first time takes a few minutes.');
    await run([
      'npm',
      'install',
      '--include=dev',
      '--no-save',
      '--no-audit',
      '--no-fund',
    ]);
  }
  if (!sqliteLoads()) {
    console.error('Compiling SQLite for this version of Node.');
    await run(['npm', 'rebuild', 'better-sqlite3']);
  }
};
