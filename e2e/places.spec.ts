import {randomUUID} from 'node:crypto';
import type {Places} from '@workout-partner/domain';
import {expect, test} from './support';
import type {Phone} from './support';
import {buyMonthly, kept} from './support/pro';

const GYM = {latitude: 51.5, longitude: -0.12};
const AWAY = {latitude: 51.52, longitude: -0.12};
const ALLOWED = {
  permissions: ['geolocation', 'notifications'],
  geolocation: GYM,
};

const openPlaces = async (phone: Phone) => {
  await phone.openTab('Settings');
  await phone.tap(/^Places/);
};

const tapMap = (phone: Phone) =>
  phone.page
    .getByRole('application', {name: 'Map'})
    .click({position: {x: 60, y: 60}});

test('a member pins, edits and deletes up to three places, which the partner never sees', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo({alex: ALLOWED});
  await buyMonthly(sam.api);
  await openPlaces(alex);

  await alex.tap('Add place');
  await alex.tap('Save');
  await expect(alex.page.getByRole('alert')).toHaveText([
    'The place needs a pin: tap the map',
    'Place name is required',
  ]);
  await alex.tap('Pin where I am');
  await alex.field('Place name').fill('Gym');
  await alex.tap('Save');
  for (const label of ['Pool', 'Park']) {
    await alex.tap('Add place');
    await tapMap(alex);
    await alex.field('Place name').fill(label);
    await alex.tap('Save');
  }
  await expect(alex.text('Delete one to add another')).toBeVisible();
  await expect(alex.button('Add place')).toBeHidden();

  await alex.tap('Edit Gym');
  await alex.field('Place name').fill('Climbing wall');
  await alex.tap('Save');
  await alex.tap('Delete Pool');
  await alex.tap('Delete');
  await expect(alex.button('Add place')).toBeEnabled();

  await expect
    .poll(() => kept(alex, 'geofences'))
    .toMatchObject([
      {
        label: 'Climbing wall',
        lat: GYM.latitude,
        lng: GYM.longitude,
        radiusM: 150,
      },
      {label: 'Park'},
    ]);
  expect(await sam.api.call<Places>('GET', '/places')).toEqual({places: []});
});

test('arriving at a place shows the reminder', async ({openDuo}) => {
  const {alex} = await openDuo({alex: {...ALLOWED, geolocation: AWAY}});
  await buyMonthly(alex.api);
  await alex.api.call('PUT', `/places/${randomUUID()}`, {
    label: 'Gym',
    lat: GYM.latitude,
    lng: GYM.longitude,
  });
  await openPlaces(alex);
  await expect(alex.text('On, within 150 m')).toBeVisible();
  await expect.poll(() => kept(alex, 'geofences')).toHaveLength(1);
  expect(await kept(alex, 'notifications')).toBeNull();

  await alex.page.context().setGeolocation(GYM);

  await expect
    .poll(() => kept(alex, 'notifications'))
    .toMatchObject([{title: "You're at Gym"}]);
});

test('without “Always” places are off and say why, until the member comes back from Settings', async ({
  openDuo,
}) => {
  const {alex} = await openDuo();
  await buyMonthly(alex.api);
  await alex.api.call('PATCH', '/me', {notifications: {place: false}});
  await openPlaces(alex);
  await expect(
    alex.heading('Reminders need location set to “Always”'),
  ).toBeVisible();
  await expect(alex.button('Add place')).toBeDisabled();

  await alex.page.context().grantPermissions(ALLOWED.permissions);
  await alex.foreground();

  await expect(alex.button('Add place')).toBeEnabled();
  await alex.tap('Switch on');
  await expect(alex.heading('Place reminders are switched off')).toBeHidden();
  expect((await alex.api.home()).me.notifications.place).toBe(true);
});
