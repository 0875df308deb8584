import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

export const isRoot = process.getuid?.() === 0;

export const findProgram = (name, otherFolders = []) =>
  [...(process.env.PATH ?? '').split(delimiter), ...otherFolders]
    .map(folder => join(folder, name))
    .find(path => existsSync(path));

/** Runs a program in the project's root, on this terminal. Resolves with whether it succeeded. */
export const succeeds = async ([program, ...args], env = {}) => {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  const [code] = await once(child, 'exit');
  return code === 0;
};

/** Ends the script with a plain message: a stack trace would tell its reader nothing. */
export const giveUp = message => {
  console.error(message);
  process.exit(1);
};

export const run = async command => {
  if (!(await succeeds(command))) {
    giveUp(`Failed: ${command.join(' ')}`);
  }
};
