import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {join} from 'node:path';
import {ensureBrowser} from './browser.mjs';
import {CLI, buildWhatIsStale} from './dist.mjs';
import {installPackages} from './install.mjs';
import {ROOT, readJson, succeeds} from './system.mjs';
import {jestCounts, playwrightCounts, summary, tally} from './tally.mjs';

const MAX_JEST_WORKERS = 4;
const {TEST_DATABASE_URL} = process.env;
// Only the PostgreSQL pass may see it.
delete process.env.TEST_DATABASE_URL;

const check = script => async () =>
  tally(await succeeds(['npm', 'run', '--silent', script]));

/** `runTests` is given the file to write its JSON report to. */
const withReport = async (count, runTests) => {
  const folder = mkdtempSync(join(tmpdir(), 'workout-partner-report-'));
  const file = join(folder, 'report.json');
  const succeeded = await runTests(file);
  const result = existsSync(file)
    ? tally(succeeded, count(readJson(file)))
    : tally(false);
  rmSync(folder, {recursive: true});
  return result;
};

const jest = (args, env) => () =>
  withReport(jestCounts, file =>
    succeeds(
      [
        'npx',
        'jest',
        '--ci',
        '--json',
        `--outputFile=${file}`,
        `--maxWorkers=${Math.min(availableParallelism(), MAX_JEST_WORKERS)}`,
        ...args,
      ],
      env,
    ),
  );

const playwright = async () => {
  const CHROME_PATH = await ensureBrowser();
  return withReport(playwrightCounts, file =>
    succeeds(
      ['npx', 'playwright', 'test', '--forbid-only', '--reporter=list,json'],
      {
        CHROME_PATH,
        WORKOUT_PARTNER_CLI: CLI,
        PLAYWRIGHT_JSON_OUTPUT_FILE: file,
      },
    ),
  );
};

const STEPS = {
  Lint: check('lint'),
  Types: check('types'),
  Jest: jest([]),
  ...(TEST_DATABASE_URL && {
    'Server tests on PostgreSQL': jest(
      ['--selectProjects=node', `--roots=${join(ROOT, 'server')}`],
      {TEST_DATABASE_URL},
    ),
  }),
  'iOS bundle': check('check:ios'),
  'Browser tests': playwright,
};

await installPackages();
await buildWhatIsStale();

const results = [];
for (const [name, step] of Object.entries(STEPS)) {
  console.log(`\n== ${name}`);
  const result = await step().catch(error => {
    console.error(error.message);
    return tally(false);
  });
  results.push({name, ...result});
}

console.log();
for (const {name, passed, failed} of results) {
  console.log(
    `${failed > 0 ? 'FAIL' : 'ok  '} ${name} (${passed} of ${passed + failed})`,
  );
}
if (!TEST_DATABASE_URL) {
  console.log(
    'The server tests ran on SQLite only: the PostgreSQL pass did not run. To add it, set TEST_DATABASE_URL, or install PostgreSQL and run: node scripts/withPostgres.mjs npm test',
  );
}
console.log(summary(results));
process.exitCode = results.some(({failed}) => failed > 0) ? 1 : 0;
