import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {parseOrExplain} from './flags';

const required = (what: string) => z.string(`is missing: ${what}`).trim();

const appleId = (what: string) =>
  required(what).regex(
    /^[A-Z0-9]{10}$/,
    `must be 10 capitals or digits: ${what}`,
  );

const file = (what: string, check: (bytes: Buffer) => unknown) =>
  required(`the path of ${what}`).transform((path, context) => {
    try {
      const bytes = readFileSync(path);
      check(bytes);
      return bytes;
    } catch (error) {
      context.addIssue({
        code: 'custom',
        message: `cannot be read as ${what}: ${(error as Error).message}`,
      });
      return z.NEVER;
    }
  });

const settingsSchema = z.object({
  APPLE_BUNDLE_ID: required("the app's bundle id").regex(
    /^[\w-]+(\.[\w-]+)+$/,
    'must be a bundle id such as com.example.app',
  ),
  APPLE_APP_ID: required("the app's number in App Store Connect")
    .regex(/^\d+$/, 'must be a number')
    .transform(Number),
  APPLE_TEAM_ID: appleId("the developer team's id"),
  APPLE_KEY_ID: appleId('the id of the key for Sign in with Apple and push'),
  APPLE_KEY_FILE: file("that key's .p8 file", createPrivateKey),
  APPLE_ROOT_CERT_FILE: file(
    'the Apple Root CA - G3 certificate',
    bytes => new X509Certificate(bytes),
  ),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  // `serve` listens on loopback by default, so a proxy on the same machine is the usual set-up.
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info'], 'must be error, warn or info')
    .default('info'),
});

/** A setting left empty counts as not set. */
export const readSettings = (environment: NodeJS.ProcessEnv) =>
  parseOrExplain(
    settingsSchema,
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value?.trim()),
    ),
  );
