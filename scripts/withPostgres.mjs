// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL.
import {startPostgres} from './postgres.mjs';
import {giveUp, succeeds} from './system.mjs';

const command = process.argv.slice(2);
if (command.length === 0) {
  giveUp('Usage: node scripts/withPostgres.mjs COMMAND [ARGUMENT...]');
}
// Tests stop servers, never the machine, so they need no syncing to disk.
const postgres = await startPostgres({fsync: 'off'}).catch(error =>
  giveUp(error.message),
);
// Ctrl-C reaches the command too; outliving it lets the files be deleted.
process.on('SIGINT', () => {});
try {
  const passed = await succeeds(command, {TEST_DATABASE_URL: postgres.url});
  process.exitCode = passed ? 0 : 1;
} finally {
  await postgres.stop();
}
