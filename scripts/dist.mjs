import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fingerprint} from './fingerprint.mjs';
import {ROOT, readJson, run} from './system.mjs';

const DIST = join(ROOT, 'dist');
export const CLI = join(DIST, 'cli.mjs');

const SHARED_SOURCES = [
  'domain',
  'package.json',
  'package-lock.json',
  'scripts/dist.mjs',
];

const bundleServer = () =>
  run([
    'npx',
    'esbuild',
    'server/cli.ts',
    `--outfile=${CLI}`,
    '--bundle',
    '--platform=node',
    '--target=node20',
    '--format=esm',
    '--log-level=warning',
    // domain/ is not published, so it goes into the bundle; the root's dependencies are installed beside it.
    ...Object.keys(readJson(join(ROOT, 'package.json')).dependencies).map(
      name => `--external:${name}`,
    ),
  ]);

const bundlePreview = () =>
  run([
    'npx',
    'vite',
    'build',
    '-c',
    'app/preview/vite.config.mts',
    '--logLevel=warn',
  ]);

const TARGETS = [
  {name: 'server', source: 'server', output: CLI, bundle: bundleServer},
  {
    name: 'preview',
    source: 'app',
    output: join(DIST, 'preview/index.html'),
    bundle: bundlePreview,
  },
];

export const buildWhatIsStale = async () => {
  for (const {name, source, output, bundle} of TARGETS) {
    const stamp = join(DIST, `${name}.stamp`);
    const sources = fingerprint(ROOT, [source, ...SHARED_SOURCES]);
    const fresh =
      [output, stamp].every(existsSync) &&
      readFileSync(stamp, 'utf8') === sources;
    if (!fresh) {
      console.error(`Building the ${name}.`);
      rmSync(stamp, {force: true});
      await bundle();
      writeFileSync(stamp, sources);
    }
  }
};
