import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join, posix} from 'node:path';
import {parse} from '@bacons/xcode/json';
import plist from 'plist';

export const APP = join(__dirname, '../..');
export const IOS = join(APP, 'ios');

/** Paths are relative to ios/. */
export const read = (path: string) => readFileSync(join(IOS, path), 'utf8');
export const readPlist = (path: string) => plist.parse(read(path));

export const filesIn = (folders: string[], pattern: RegExp) =>
  folders
    .flatMap(folder =>
      readdirSync(join(IOS, folder), {recursive: true}).map(
        file => `${folder}/${file}`,
      ),
    )
    .filter(path => pattern.test(path))
    .sort();

export const swiftFiles = filesIn(
  ['WorkoutPartner', 'ProgressWidget', 'Shared'],
  /\.swift$/,
);

export const reactNative = (...args: string[]) =>
  execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    {
      cwd: APP,
      encoding: 'utf8',
    },
  );

export const {objects, rootObject} = parse(
  read('WorkoutPartner.xcodeproj/project.pbxproj'),
);
const root = objects[rootObject];

const pathsUnder = (id: string, folder: string) => {
  const path = posix.join(folder, objects[id].path ?? '');
  return (
    objects[id].children?.flatMap(child => pathsUnder(child, path)) ?? [
      [id, path],
    ]
  );
};
const paths = new Map<string, string>(pathsUnder(root.mainGroup, ''));

const configurationOf = (owner, name: string) =>
  objects[owner.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === name);

const xcconfig = (path: string, configuration: string) =>
  Object.fromEntries(
    [
      ...read(path)
        .replace(/\/\/.*/g, '')
        .matchAll(/^(\w+)(?:\[config=(\w+)\])? *= *(.*)$/gm),
    ]
      .filter(([, , only]) => !only || only === configuration)
      .map(([, name, , value]) => [name, value.trim()]),
  );

/** A target as Xcode would see it in one configuration. */
export const target = (name: string, configuration = 'Release') => {
  const own = root.targets
    .map(id => objects[id])
    .find(each => each.name === name);
  const shared = configurationOf(root, configuration);
  const settings = {
    PRODUCT_MODULE_NAME: name,
    ...xcconfig(paths.get(shared.baseConfigurationReference), configuration),
    ...shared.buildSettings,
    ...configurationOf(own, configuration).buildSettings,
  };
  const expand = (text: string) =>
    text.replace(/\$\((\w*)\)/g, (_, key) =>
      expand(String(settings[key] ?? '')),
    );
  const phases = own.buildPhases.map(id => objects[id]);

  return {
    phases,
    dependencies: own.dependencies.map(id => objects[objects[id].target].name),
    setting: (key: string) => expand(`$(${key})`),
    info: plist.parse(expand(read(settings.INFOPLIST_FILE))),
    entitlements: plist.parse(expand(read(settings.CODE_SIGN_ENTITLEMENTS))),
    files: (phase: 'Sources' | 'Resources' | 'CopyFiles') =>
      phases
        .filter(({isa}) => isa === `PBX${phase}BuildPhase`)
        .flatMap(({files}) => files.map(id => paths.get(objects[id].fileRef)))
        .sort(),
  };
};

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);
