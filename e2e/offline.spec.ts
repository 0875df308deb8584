import type {FeedPage} from '@workout-partner/domain';
import {test as base, expect} from './support';
import type {Account, Phone} from './support';
import {startFaultProxy} from './support/faultProxy';
import type {FaultProxy} from './support/faultProxy';
import {rowsOn} from './support/feed';

const test = base.extend<{proxies: {alex: FaultProxy; sam: FaultProxy}}>({
  proxies: async ({server}, provide) => {
    const alex = await startFaultProxy(server.url);
    const sam = await startFaultProxy(server.url);
    await provide({alex, sam});
    await Promise.all([alex.stop(), sam.stop()]);
  },
});

const BANNER = 'Offline. Showing what was saved.';

const logPhoto = async (phone: Phone, caption: string) => {
  await phone.openTab('Home');
  await phone.tap('Log session');
  await phone.tap('Take photo');
  await phone.field('Caption').fill(caption);
  await phone.tap('Submit');
  await expect(rowsOn(phone, caption)).toBeVisible();
};

const expectPhotoDrawn = (phone: Phone, caption: string) =>
  expect
    .poll(() =>
      rowsOn(phone, caption)
        .locator('img[src^="blob:"]')
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);

const captionsOnServer = async (account: Account) =>
  (await account.call<FeedPage>('GET', '/feed')).items.map(item =>
    item.type === 'session' ? item.caption : item.text,
  );

const setOffline = (phone: Phone, offline: boolean) =>
  phone.page.context().setOffline(offline);

/** The app itself is installed on a phone, so its files are there without a network. Nothing else is. */
const relaunch = async ({page}: Phone) => {
  await page.route(/\/(phone\.html|assets\/)/, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.reload();
};

test('check 10: a photo session logged in airplane mode is pending, then counted', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await sam.openTab('Feed');
  const photoRequests: string[] = [];
  alex.page.on(
    'request',
    request =>
      request.url().includes('/photos/') && photoRequests.push(request.url()),
  );

  await setOffline(alex, true);
  await expect(alex.text(BANNER)).toBeVisible();
  await logPhoto(alex, 'Basement');
  await expect(rowsOn(alex)).toHaveText([/Pending/]);
  await expectPhotoDrawn(alex, 'Basement');
  const address = await rowsOn(alex)
    .locator('img[src^="blob:"]')
    .getAttribute('src');
  expect(await captionsOnServer(sam.api)).toEqual([]);

  await setOffline(alex, false);
  await expect(rowsOn(alex)).toHaveText([/Counted/]);
  await expect(rowsOn(alex).locator('img[src^="blob:"]')).toHaveAttribute(
    'src',
    address!,
  );
  await expectPhotoDrawn(sam, 'Basement');
  await alex.openTab('Home');
  await expect(alex.ring('You')).toHaveText('1/3');
  await expect(alex.text(BANNER)).toBeHidden();
  expect(photoRequests).toEqual([]);
});

test('check 10: also when the app is started again while offline', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await sam.api.logPhoto('Yoga');
  await alex.openTab('Feed');
  await expectPhotoDrawn(alex, 'Yoga');
  await setOffline(alex, true);
  await logPhoto(alex, 'Before the restart');

  await relaunch(alex);
  await expect(alex.text(BANNER)).toBeVisible();
  await expect(alex.ring('Sam')).toHaveText('1/3');
  await expect(alex.button(/^1 session waiting/)).toBeVisible();
  await logPhoto(alex, 'After the restart');
  await expect(rowsOn(alex, 'Pending')).toHaveCount(2);
  await expectPhotoDrawn(alex, 'Before the restart');
  await expectPhotoDrawn(alex, 'Yoga');

  await setOffline(alex, false);
  await expect(rowsOn(alex, 'Before the restart')).toContainText('Counted');
  await expect(rowsOn(alex, 'After the restart')).toContainText('Extra');
  expect(await captionsOnServer(sam.api)).toEqual([
    'After the restart',
    'Before the restart',
    null,
  ]);
  await expect(sam.ring('Alex')).toHaveText('1/3');
});

test('through a proxy that cuts and stalls, each session arrives once and in order', async ({
  proxies,
  openDuo,
  server,
}) => {
  test.slow();
  const {alex, sam} = await openDuo({
    alex: {origin: proxies.alex.origin},
    sam: {origin: proxies.sam.origin},
  });
  await sam.openTab('Feed');

  // Alex's socket is down, so only an answer or a catch-up can tell that phone that a session arrived.
  proxies.alex.refuseLive(true);
  proxies.alex.breakUploads('stall', 'loseAnswer', 'cut');
  await logPhoto(alex, 'First');
  await expect(rowsOn(alex)).toHaveText([/Pending/]);
  expect(await captionsOnServer(sam.api)).toEqual([]);
  await logPhoto(alex, 'Second');

  await expect(rowsOn(alex)).toHaveText([/Extra/, /Counted/], {
    timeout: 60_000,
  });
  expect(proxies.alex.uploads.slice(0, 4)).toEqual([
    'stall',
    'loseAnswer',
    'cut',
    'pass',
  ]);
  await expect(rowsOn(sam)).toHaveText([/Second/, /First/]);

  // Sam's socket goes silent with a session on its way: the heartbeat has to find that out.
  expect(proxies.sam.silenceLive()).toBe(1);
  await logPhoto(alex, 'Third');
  await expect(rowsOn(sam)).toHaveText([/Third/, /Second/, /First/], {
    timeout: 30_000,
  });
  await expectPhotoDrawn(sam, 'Third');
  expect(await captionsOnServer(sam.api)).toEqual(['Third', 'Second', 'First']);
  expect(await server.pushes()).toHaveLength(3);
  await sam.openTab('Home');
  await expect(sam.ring('Alex')).toHaveText('1/3');
});
