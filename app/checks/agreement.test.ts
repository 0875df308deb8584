import {readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join, relative} from 'node:path';
import {PRODUCT_IDS} from '@workout-partner/domain';
import {pushPayloadSchema} from '@workout-partner/domain/wire';
import {LOOPBACK, portFlag} from '../../server/commands/flags';
import {name as rootComponent} from '../app.json';
import {
  captures,
  filesIn,
  IOS,
  read,
  readPlist,
  swiftFiles,
  target,
} from './testing/iosProject';

const app = target('WorkoutPartner');
const widget = target('ProgressWidget');
const GROUPS = 'com.apple.security.application-groups';
const appSource = filesIn(['../src'], /(?<!\.test|\.web)\.tsx?$/)
  .map(read)
  .join('\n');
const distinct = (names: string[]) => [...new Set(names)].sort();

describe.each(['Debug', 'Release'])(
  'in %s, the app and the widget',
  configuration => {
    const [host, extension] = ['WorkoutPartner', 'ProgressWidget'].map(name =>
      target(name, configuration),
    );

    it('take their identifiers and versions from the one xcconfig', () => {
      const bundleId = host.setting('APP_BUNDLE_ID');
      expect(host.info.CFBundleIdentifier).toBe(bundleId);
      expect(extension.info.CFBundleIdentifier).toBe(`${bundleId}.widget`);
      for (const key of ['CFBundleShortVersionString', 'CFBundleVersion']) {
        expect(host.info[key]).toMatch(/^\d/);
        expect(extension.info[key]).toBe(host.info[key]);
      }
    });

    it('share one App Group', () => {
      const group = `group.${host.info.CFBundleIdentifier}`;
      for (const {info, entitlements} of [host, extension]) {
        expect(info.AppGroup).toBe(group);
        expect(entitlements[GROUPS]).toEqual([group]);
      }
    });

    it('are for iPhone only', () => {
      expect(host.setting('TARGETED_DEVICE_FAMILY')).toBe('1');
      expect(extension.setting('TARGETED_DEVICE_FAMILY')).toBe('1');
    });
  },
);

describe('the app', () => {
  it('is entitled to Apple sign-in and push, and woken for background fetch', () => {
    expect(app.entitlements).toMatchObject({
      'com.apple.developer.applesignin': ['Default'],
      'aps-environment': 'development',
    });
    expect(app.info.UIBackgroundModes).toEqual(['fetch']);
    expect(app.info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.transistorsoft.fetch',
    ]);
  });

  it('names a scene delegate and a root component that exist', () => {
    const [{UISceneDelegateClassName}] =
      app.info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [module, delegate] = UISceneDelegateClassName.split('.');
    expect(module).toBe('WorkoutPartner');
    expect(read(`WorkoutPartner/${delegate}.swift`)).toContain(
      `class ${delegate}:`,
    );
    expect(read('WorkoutPartner/AppDelegate.swift')).toContain(
      `withModuleName: "${rootComponent}"`,
    );
    expect(read('../index.ts')).toMatch(
      new RegExp(`app\\.json|'${rootComponent}'`),
    );
  });

  it('tells React Native of light and dark under the names that it listens for', () => {
    const constants = readFileSync(
      join(
        dirname(require.resolve('react-native/package.json')),
        'React/Base/RCTConstants.m',
      ),
      'utf8',
    );
    const names = captures(
      constants,
      /RCTUserInterfaceStyleDidChange\w+ =\s*@"(\w+)"/g,
    );
    expect(
      captures(read('WorkoutPartner/SceneDelegate.swift'), /"(\w+)"/g),
    ).toEqual(names);
  });

  it('has a value for every setting that Swift reads, under the names in the spec', () => {
    const swift = read('WorkoutPartner/Native/BuildSettings.swift');
    expect(
      captures(swift, /setting\("(\w+)"\)/g).filter(key => !app.info[key]),
    ).toEqual([]);
    expect(captures(swift, /"(\w+)": /g)).toEqual(
      captures(
        read('../src/services/native/NativeBuildSettings.ts'),
        /(\w+): string/g,
      ),
    );
  });

  it('sets up and explains every permission that it asks for', () => {
    const library = join(
      dirname(require.resolve('react-native-permissions/package.json')),
      'ios',
    );
    const handlers = captures(
      read('Podfile'),
      /setup_permissions\(%w\[([^\]]+)/g,
    )[0]
      .trim()
      .split(/\s+/);
    const sources = handlers
      .flatMap(handler =>
        filesIn([relative(IOS, join(library, handler))], /\.mm$/),
      )
      .map(read)
      .join();
    const asked = distinct([
      ...captures(appSource, /PERMISSIONS\.IOS\.(\w+)/g),
      ...captures(appSource, /\b(LOCATION_(?:ALWAYS|WHEN_IN_USE))\b/g),
      ...captures(appSource, /\bcheck(LocationAccuracy|Notifications)\b/g).map(
        name => name.replace(/\B[A-Z]/, '_$&').toUpperCase(),
      ),
    ]);

    expect(distinct(captures(sources, /@"ios\.permission\.(\w+)"/g))).toEqual(
      asked,
    );
    expect(
      captures(sources, /@"(NS\w+UsageDescription\w*)"/g).filter(
        key => !app.info[key],
      ),
    ).toEqual([]);
  });

  it('lists every font that it carries', () => {
    const icons = dirname(
      require.resolve('@react-native-vector-icons/material-design-icons/package.json'),
    );
    const fonts = [
      ...app.files('Resources'),
      ...readdirSync(join(icons, 'fonts')),
    ]
      .filter(file => file.endsWith('.ttf'))
      .map(file => basename(file));
    expect(distinct(app.info.UIAppFonts)).toEqual(distinct(fonts));
  });

  it('looks for the server where `npm start` listens, in a debug build only', () => {
    expect(target('WorkoutPartner', 'Debug').info.ServerAddress).toBe(
      `http://${LOOPBACK}:${portFlag.parse(undefined)}`,
    );
    expect(app.info.ServerAddress).toMatch(/^https:\/\/\w/);
  });

  it('reads the keys that the server puts in a push', () => {
    const keys = captures(
      read('WorkoutPartner/Native/Push.swift'),
      /payload\["(\w+)"\]/g,
    );
    expect(keys).toEqual(['type', 'sessionId']);
    expect(Object.keys(pushPayloadSchema.shape)).toEqual(
      expect.arrayContaining(keys),
    );
  });
});

describe('the widget', () => {
  it('opens a link that the app owns and follows', () => {
    const [link] = captures(
      swiftFiles.map(read).join(),
      /widgetURL\(URL\(string: "(.+)"/g,
    );
    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      link.split(':')[0],
    ]);
    expect(appSource).toContain(`'${link}'`);
    expect(widget.info.NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  it('decodes the fields and states that TypeScript writes', () => {
    const swift = read('Shared/WidgetSnapshot.swift');
    const [types] = read('../src/services/device/widget.types.ts').split(
      'export interface Widget ',
    );
    const shape = types.replace(/\/\*\*[^]*?\*\/|^import .*/gm, '');
    expect(distinct(captures(swift, /\blet (\w+): /g))).toEqual(
      distinct(captures(shape, /(\w+): /g)),
    );
    expect(distinct(captures(swift, /case (.+)/g)[0].split(', '))).toEqual(
      distinct(captures(shape, /'(\w+)'/g)),
    );
  });

  it.each(['WorkoutPartner', 'ProgressWidget'])(
    '%s declares its use of the App Group’s defaults',
    folder => {
      expect(
        readPlist(`${folder}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes,
      ).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
      });
    },
  );
});

describe('docs/ios.md', () => {
  const guide = read('../../docs/ios.md');
  const firstColumn = captures(guide, /^\| (`.+?) +\|/gm).join();

  it('explains every setting that a publisher fills in', () => {
    const filledIn = captures(
      read('Settings.xcconfig'),
      /^(?!APP_GROUP)([A-Z_]+)/gm,
    );
    expect(distinct(captures(firstColumn, /`([A-Z_]+)`/g))).toEqual(
      distinct(filledIn),
    );
  });

  it('lists every native module', () => {
    expect(captures(firstColumn, /`(Native\w+)`/g)).toEqual(
      filesIn(['../src/services/native'], /\/Native\w+\.ts$/).map(file =>
        basename(file, '.ts'),
      ),
    );
  });

  it('names the products that the app and the server know', () => {
    expect(distinct(captures(guide, /`(pro\.\w+)`/g))).toEqual(
      distinct(Object.values(PRODUCT_IDS)),
    );
  });

  it('names the routes on which the server hears from Apple', () => {
    const routes = filesIn(['../../server'], /\/routes\.ts$/)
      .map(read)
      .join();
    expect(distinct(captures(guide, /`(\/apple\/[\w-]+)`/g))).toEqual(
      distinct(captures(routes, /'(\/apple\/[\w-]+)'/g)),
    );
  });
});
