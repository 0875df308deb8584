import {toIso} from '@workout-partner/domain';
import {createAppStore} from '../apple/appStore';
import {createApnsGateway} from '../apple/push';
import {createAppleSignIn} from '../apple/signIn';
import {createServer} from '../createServer';
import type {Server} from '../createServer';
import {saveSetting} from '../db/settings';
import {createDevicePush} from '../push/sender';
import {LOOPBACK, parseFlags, portFlag, textFlag} from './flags';
import {listen} from './listen';
import {readSettings} from './settings';
import {openStorage, SERVE_DATA_DIR} from './storage';

export const serve = async (args: string[]): Promise<void> => {
  const flags = parseFlags(args, {
    host: textFlag.default(LOOPBACK),
    port: portFlag,
    data: textFlag.default(SERVE_DATA_DIR),
  });
  const settings = readSettings(process.env);
  const credentials = {
    bundleId: settings.APPLE_BUNDLE_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_KEY_FILE,
  };
  const storage = await openStorage(flags.data, settings.DATABASE_URL);
  await storage.database.write(db =>
    saveSetting(db, 'servedAt', toIso(Date.now())),
  );

  const gateway = createApnsGateway({
    ...credentials,
    onFailure: reason => server.api.log.warn({reason}, 'a push was dropped'),
  });
  const server: Server = await createServer(
    {
      ...storage,
      clock: {now: Date.now},
      signIn: createAppleSignIn(credentials),
      push: createDevicePush(storage.database, gateway),
      appStore: createAppStore({
        bundleId: settings.APPLE_BUNDLE_ID,
        appAppleId: settings.APPLE_APP_ID,
        rootCertificates: [settings.APPLE_ROOT_CERT_FILE],
        onlineChecks: true,
      }),
    },
    {
      rateLimits: true,
      logLevel: settings.LOG_LEVEL,
      trustProxy: settings.TRUST_PROXY,
    },
  );
  await listen(server, flags.host, flags.port);
};
