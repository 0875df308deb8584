import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {IOS} from './testing/iosProject';

const run = (script: string, settings: Record<string, string>) =>
  spawnSync('/bin/sh', [join(IOS, 'scripts', script)], {
    env: {PATH: process.env.PATH, CONFIGURATION: 'Release', ...settings},
    encoding: 'utf8',
  });

describe('the release check', () => {
  const check = (changes: Record<string, string>) =>
    run('check-release-settings.sh', {
      APP_BUNDLE_ID: 'test.publisher.workoutpartner',
      SERVER_ADDRESS: 'https://api.publisher.test:8443',
      TERMS_ADDRESS: 'https://publisher.test/terms',
      PRIVACY_ADDRESS: 'https://publisher.test/privacy',
      REPORT_ADDRESS: 'mailto:help@publisher.test',
      ...changes,
    });

  it('passes a publisher’s own settings', () => {
    expect(check({})).toMatchObject({status: 0, stderr: ''});
  });

  it.each([
    ['APP_BUNDLE_ID', 'com.example.workoutpartner'],
    ['SERVER_ADDRESS', 'http://api.publisher.test'],
    ['SERVER_ADDRESS', 'https://api.example.com'],
    // What is left when the slashes are read as a comment.
    ['SERVER_ADDRESS', 'https:'],
    ['TERMS_ADDRESS', 'https://example.com/terms'],
    ['PRIVACY_ADDRESS', ''],
    ['REPORT_ADDRESS', 'mailto:support@example.com'],
  ])('refuses %s = %s, by name', (name, value) => {
    expect(check({[name]: value})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`error: ${name} `),
    });
  });

  it('lets a debug build use a local server', () => {
    expect(
      check({CONFIGURATION: 'Debug', SERVER_ADDRESS: 'http://127.0.0.1:3000'})
        .status,
    ).toBe(0);
  });
});

describe('the Crashlytics phase', () => {
  const PLIST = 'GoogleService-Info.plist';
  let folder: string;
  const bundled = () => join(folder, 'My App.app', PLIST);
  const build = () =>
    run('crashlytics.sh', {
      SRCROOT: folder,
      PODS_ROOT: folder,
      TARGET_BUILD_DIR: folder,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'My App.app',
    });

  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'crashlytics-'));
    mkdirSync(join(folder, 'My App.app'));
    mkdirSync(join(folder, 'FirebaseCrashlytics'));
    writeFileSync(
      join(folder, 'FirebaseCrashlytics/run'),
      '#!/bin/sh\necho uploaded',
      {mode: 0o755},
    );
  });
  afterEach(() => rmSync(folder, {recursive: true}));

  it('passes without a configuration file, and removes an earlier build’s', () => {
    writeFileSync(bundled(), '');
    expect(build()).toMatchObject({
      status: 0,
      stdout: expect.not.stringContaining('uploaded'),
    });
    expect(existsSync(bundled())).toBe(false);
  });

  it('bundles the file and uploads symbols when there is one', () => {
    writeFileSync(join(folder, PLIST), '');
    expect(build()).toMatchObject({status: 0, stdout: 'uploaded\n'});
    expect(existsSync(bundled())).toBe(true);
  });
});
