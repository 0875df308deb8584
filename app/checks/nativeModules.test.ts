import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {dependencies} from '../package.json';
import {
  APP,
  captures,
  reactNative,
  read,
  swiftFiles,
  target,
} from './testing/iosProject';

const specs = readdirSync(join(APP, 'src/services/native'))
  .filter(file => /^Native\w+\.ts$/.test(file))
  .map(file => basename(file, '.ts'));
const glue = read('WorkoutPartner/Native/TurboModules.mm');

const block = (text: string, opening: string) =>
  captures(text, new RegExp(`${opening}\\b([^]*?)@end`, 'g'))[0];
/** Whole declarations, so that types are compared along with selectors. */
const methodsIn = (text: string) =>
  captures(text, /^- (\([^;{]+)/gm)
    .map(method => method.replace(/\s+/g, ' ').trim())
    .sort();

describe('codegen', () => {
  let header: string;
  let providers: string;

  beforeAll(() => {
    const folder = mkdtempSync(join(tmpdir(), 'codegen-'));
    reactNative('codegen', '--platform', 'ios', '--outputPath', folder);
    const generated = (file: string) =>
      readFileSync(
        join(folder, 'build/generated/ios/ReactCodegen', file),
        'utf8',
      );
    header = generated(captures(glue, /#import <(\w+Specs\/\w+\.h)>/g)[0]);
    providers = generated('RCTModuleProviders.mm');
    rmSync(folder, {recursive: true});
  });

  it.each(specs)('%s has a registered class with exactly its methods', spec => {
    const [provider] = captures(
      providers,
      new RegExp(`@"${spec}": @"(\\w+)"`, 'g'),
    );
    const implementation = block(glue, `@implementation ${provider}`);
    const declared = methodsIn(block(header, `@protocol ${spec}Spec`));

    expect(glue).toContain(`@interface ${provider} : NSObject <${spec}Spec>`);
    expect(implementation).toContain(`WP_TURBO_MODULE(${spec})`);
    expect(declared).not.toEqual([]);
    expect(methodsIn(implementation)).toEqual(declared);
  });
});

it('the glue calls exactly the selectors that Swift exposes', () => {
  const called = [...glue.matchAll(/\[(WP\w+)\.shared ([^\]]+)\]/g)].map(
    ([, owner, call]) => `${owner} ${call.replace(/:\w+ ?/g, ':')}`,
  );
  const exposed = swiftFiles.flatMap(file => {
    const [owner, ...selectors] = captures(read(file), /@objc\((.+)\)/g);
    return selectors.map(selector => `${owner} ${selector}`);
  });
  expect(called.length).toBeGreaterThanOrEqual(specs.length);
  expect(called.sort()).toEqual(exposed.sort());
});

describe('autolinking', () => {
  let config;
  beforeAll(() => {
    config = JSON.parse(reactNative('config', '--platform', 'ios'));
  });

  it('finds the project, and the pod of every dependency that has one', () => {
    const withPods = Object.keys(dependencies).filter(
      name =>
        name !== 'react-native' &&
        [
          join(APP, 'node_modules', name),
          join(APP, '../node_modules', name),
        ].some(
          folder =>
            existsSync(folder) &&
            readdirSync(folder).some(file => file.endsWith('.podspec')),
        ),
    );
    const linked = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms.ios,
    );
    expect(config.project.ios.xcodeProject.name).toMatch(/^WorkoutPartner\./);
    expect(withPods).toContain('react-native-vision-camera');
    expect(linked.sort()).toEqual(withPods.sort());
  });

  it('links no pod that needs a newer iOS than the app', () => {
    const oldest = Number(
      target('WorkoutPartner').setting('IPHONEOS_DEPLOYMENT_TARGET'),
    );
    const needed = Object.values(config.dependencies).flatMap(({platforms}) =>
      captures(
        readFileSync(platforms.ios.podspecPath, 'utf8'),
        /\bios(?:\.deployment_target)?\W+(\d+\.\d+)["']/g,
      ),
    );
    expect(needed).not.toEqual([]);
    expect(Math.max(...needed.map(Number))).toBeLessThanOrEqual(oldest);
  });

  it('leaves out the Crashlytics phase that needs a configuration file', () => {
    const {ios} =
      config.dependencies['@react-native-firebase/crashlytics'].platforms;
    expect(ios.podspecPath).toMatch(/RNFBCrashlytics\.podspec$/);
    expect(ios.scriptPhases).toEqual([]);
  });
});
