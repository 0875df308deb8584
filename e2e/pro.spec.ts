import {randomUUID} from 'node:crypto';
import type {WidgetSnapshot} from '../app/src/services/device/widget.types';
import {expect, test} from './support';
import type {Phone} from './support';
import {buyMonthly, kept} from './support/pro';

const trophy = (phone: Phone, label: RegExp) => phone.page.getByLabel(label);

const widgetOf = async (phone: Phone) =>
  (await kept<WidgetSnapshot>(phone, 'widget'))?.entries[0];

const openPaywall = async (phone: Phone) => {
  await phone.openTab('Trophies');
  await phone.tap('Unlock with Pro');
  await expect(phone.heading('One purchase unlocks you both')).toBeVisible();
};

test('check 9: one member buys the monthly plan and the other’s Trophies tab unlocks', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await sam.api.logPhoto();
  await sam.openTab('Trophies');
  await expect(trophy(sam, /^First session, locked/)).toBeVisible();

  await openPaywall(alex);
  await expect(alex.text('7 days free, then £29.99 a year')).toBeVisible();
  await alex.page
    .getByRole('radio', {name: 'Pro Monthly, £3.99 a month'})
    .click();
  await alex.tap('Subscribe');

  await expect(sam.heading('1 of 6 earned')).toBeVisible({timeout: 30_000});
  await expect(
    trophy(sam, /^First session, Log a session that counts/),
  ).toBeVisible();
  await expect(
    trophy(sam, /^Perfect week, locked, Meet your weekly goal/),
  ).toBeVisible();
  await expect(alex.heading('0 of 6 earned')).toBeVisible();
  expect((await sam.api.home()).subscriptions).toMatchObject([
    {payerUserId: alex.api.id, productId: 'pro.monthly'},
  ]);

  await alex.api.logPhoto();
  await expect(alex.heading('1 of 6 earned')).toBeVisible();
});

test('an open paywall closes when the partner pays', async ({openDuo}) => {
  const {alex, sam} = await openDuo();
  await openPaywall(sam);
  await sam.tap('Restore');
  await expect(sam.text('no active subscription')).toBeVisible();

  await buyMonthly(alex.api);

  await expect(sam.heading('0 of 6 earned')).toBeVisible();
  await expect(sam.button('Start free trial')).toBeHidden();
});

test('a purchase that does not reach the server leaves the duo free, and is posted again', async ({
  openDuo,
}) => {
  const {alex} = await openDuo();
  await openPaywall(alex);
  await alex.page.route('**/subscription', route => route.abort());
  await alex.tap('Start free trial');

  await expect(alex.text("couldn't confirm it yet")).toBeVisible();
  await expect(alex.button('Try again')).toBeVisible();
  expect((await alex.api.home()).duo?.pro).toBe(false);

  await alex.page.unroute('**/subscription');
  await alex.foreground();
  await expect(alex.heading('0 of 6 earned')).toBeVisible();
});

test('either member edits the reward, and both see it as typed', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await buyMonthly(alex.api);
  await expect.poll(() => widgetOf(sam)).toMatchObject({state: 'progress'});

  await sam.tap(/^Shared reward/);
  await sam.field('Shared reward').fill('ab');
  await sam.tap('Save');
  await expect(sam.text('Reward needs at least 3 characters')).toBeVisible();
  await sam.field('Shared reward').fill('<b>Pizza</b> & 🍦');
  await sam.tap('Back');
  await sam.tap('Keep editing');

  await sam.page.route('**/duos/reward', route => route.abort(), {times: 1});
  await sam.tap('Save');
  await expect(sam.text('This needs a connection')).toBeVisible();
  await sam.tap('Save');
  await expect(sam.button('Shared reward: <b>Pizza</b> & 🍦')).toBeVisible();

  await alex.tap('Shared reward: <b>Pizza</b> & 🍦');
  await expect(alex.field('Shared reward')).toHaveValue('<b>Pizza</b> & 🍦');
  await alex.field('Shared reward').fill('A weekend away');
  await alex.tap('Save');
  await expect(sam.button('Shared reward: A weekend away')).toBeVisible();
});

test('expiry locks the paid features, and buying again brings their data back', async ({
  openDuo,
  moveClock,
}) => {
  const {alex, sam} = await openDuo({alex: {permissions: ['geolocation']}});
  await buyMonthly(sam.api);
  await alex.api.logPhoto();
  await alex.api.call('PUT', '/duos/reward', {text: 'Pizza night'});
  await alex.api.call('PUT', `/places/${randomUUID()}`, {
    label: 'Lido',
    lat: 51.45,
    lng: -0.1,
  });
  await alex.foreground();
  await expect.poll(() => kept(alex, 'geofences')).toHaveLength(1);
  await expect
    .poll(() => widgetOf(alex))
    .toMatchObject({me: {name: 'Alex', done: 1, goal: 3}});

  await moveClock('2027-02-10T09:00:00Z');
  // From the summary of the week that closed meanwhile.
  await alex.tap('Back');
  await expect(alex.button('Shared reward: Unlock with Pro')).toBeVisible();
  await expect.poll(() => widgetOf(alex)).toMatchObject({state: 'locked'});
  await expect.poll(() => kept(alex, 'geofences')).toEqual([]);
  await alex.openTab('Trophies');
  await expect(trophy(alex, /^First session, locked/)).toBeVisible();
  await alex.openTab('Settings');
  await alex.tap(/^Places/);
  await expect(alex.text('Lido')).toBeVisible();
  await expect(alex.button('Add place')).toBeDisabled();

  await alex.tap('Unlock with Pro');
  await alex.tap('Start free trial');
  await expect(alex.button('Edit Lido')).toBeVisible();
  await expect.poll(() => kept(alex, 'geofences')).toHaveLength(1);
  await alex.tap('Back');
  await alex.openTab('Trophies');
  await expect(alex.heading('1 of 6 earned')).toBeVisible();
  await alex.openTab('Home');
  await expect(alex.text('Pizza night')).toBeVisible();
});
