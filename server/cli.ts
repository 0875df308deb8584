#!/usr/bin/env node
import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {backup, restore} from './commands/backup';
import {local} from './commands/local';
import {serve} from './commands/serve';

const USAGE = `Usage: workout-partner COMMAND

  local    Stand-ins for Apple, with the browser preview
           [--host H] [--port N] [--data DIR] [--memory] [--now ISO] [--no-rate-limit]
  serve    Production, with its settings in the environment (docs/server.md)
           [--host H] [--port N] [--data DIR]
  backup   Copy the database and photos into a new folder, while serving
           --to DIR [--data DIR]
  restore  Fill an empty database and data folder from a backup
           --from DIR [--data DIR]`;

// This file runs from server/ or, once built, from dist/.
const previewDir = resolve(
  process.env.PREVIEW_DIR ??
    fileURLToPath(new URL('../dist/preview', import.meta.url)),
);

const COMMANDS = new Map([
  ['local', (args: string[]) => local(args, previewDir)],
  ['serve', serve],
  ['backup', backup],
  ['restore', restore],
]);

const [name = '', ...args] = process.argv.slice(2);
const command = COMMANDS.get(name);

if (process.argv.includes('--help')) {
  console.log(USAGE);
} else if (command) {
  // Photos and the database are for this account alone.
  process.umask(0o077);
  command(args).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
