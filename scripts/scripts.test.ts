import {mkdirSync, renameSync, utimesSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {folderPerTest} from '../server/testing/disk';
import {fingerprint} from './fingerprint.mjs';
import {jestCounts, playwrightCounts, summary, tally} from './tally.mjs';

const folder = folderPerTest();

test('a build is stale after an edit or a rename, but not after a touch or a new test', () => {
  const path = name => join(folder.path, 'src', name);
  const current = () => fingerprint(folder.path, ['src']);
  mkdirSync(path(''));
  writeFileSync(path('a.ts'), 'one');
  const built = current();

  utimesSync(path('a.ts'), 0, 0);
  writeFileSync(path('a.test.ts'), '');
  expect(current()).toBe(built);

  writeFileSync(path('a.ts'), 'two');
  const edited = current();
  renameSync(path('a.ts'), path('b.ts'));
  expect(new Set([built, edited, current()]).size).toBe(3);
});

test('the last line counts failed checks, crashed suites and flaky tests as failures', () => {
  const jestReport = {
    numPassedTests: 10,
    numFailedTests: 1,
    numRuntimeErrorTestSuites: 1,
  };
  const playwrightReport = {
    stats: {expected: 5, unexpected: 0, flaky: 1},
    errors: [],
  };
  expect(
    summary([
      tally(true),
      tally(false),
      tally(false, jestCounts(jestReport)),
      tally(true, playwrightCounts(playwrightReport)),
      tally(false, {passed: 2, failed: 0}),
    ]),
  ).toBe('18 passed, 5 failed');
});
