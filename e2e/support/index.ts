import {test as base, expect} from '@playwright/test';
import type {BrowserContext, BrowserContextOptions} from '@playwright/test';
import {createAccount, pairAccounts} from './account';
import type {Account} from './account';
import {Phone} from './phone';
import {startServer} from './server';
import type {Server} from './server';

interface PhoneOptions extends BrowserContextOptions {
  /** Where the phone finds the server, when that is through a proxy. */
  origin?: string;
}

type Member = Phone & {api: Account};

interface Fixtures {
  /** Where the server's clock starts; set it with test.use. */
  startsAt: string;
  server: Server;
  /** Opens a phone on Sign-in, with its own storage. Its name is its user. */
  openPhone: (name: string, options?: PhoneOptions) => Promise<Phone>;
  /** Alex and Sam, paired through the API, each on Home. */
  openDuo: (options?: {
    goals?: [number, number];
    alex?: PhoneOptions;
    sam?: PhoneOptions;
  }) => Promise<{alex: Member; sam: Member}>;
  /** Moves the server's clock forward, and has every phone catch up. */
  moveClock: (now: string) => Promise<void>;
  phones: Phone[];
}

export const test = base.extend<Fixtures>({
  // A Monday.
  startsAt: ['2027-01-04T09:00:00Z', {option: true}],

  server: async ({startsAt}, provide) => {
    const server = await startServer(startsAt);
    await provide(server);
    await server.stop();
  },

  phones: ({}, provide) => provide([]),

  openPhone: async ({browser, server, phones}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (name, {origin = server.url, ...options} = {}) => {
      const context = await browser.newContext({
        permissions: ['camera'],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', event =>
        uncaught.push(`${name}: ${event.error().stack}`),
      );
      const phone = new Phone(await context.newPage(), name);
      phones.push(phone);
      await phone.page.goto(
        `${origin}/phone.html?phone=${encodeURIComponent(name)}`,
      );
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaught, 'uncaught errors on the phones').toEqual([]);
  },

  openDuo: ({server, openPhone}, provide) =>
    provide(async ({goals = [3, 3], ...options} = {}) => {
      const alexApi = await createAccount(server, 'Alex', {goal: goals[0]});
      const samApi = await createAccount(server, 'Sam', {goal: goals[1]});
      await pairAccounts(alexApi, samApi);
      const open = async (
        name: string,
        api: Account,
        phoneOptions?: PhoneOptions,
      ) => {
        const phone = await openPhone(name, phoneOptions);
        await phone.signIn();
        await phone.skipForfeitSetup();
        return Object.assign(phone, {api});
      };
      const [alex, sam] = await Promise.all([
        open('Alex', alexApi, options.alex),
        open('Sam', samApi, options.sam),
      ]);
      return {alex, sam};
    }),

  moveClock: ({server, phones}, provide) =>
    provide(async now => {
      await server.call('POST', '/local/clock', {now});
      await Promise.all(phones.map(phone => phone.foreground()));
    }),
});

export {createAccount, expect, pairAccounts};
export type {Account, Phone, Server};
