import {expect, test} from './support';
import type {Phone} from './support';

const openForfeit = async (phone: Phone) => {
  await phone.openTab('Settings');
  await phone.tap('Forfeit');
};

const propose = async (phone: Phone, text: string) => {
  await phone.field('Forfeit').fill(text);
  await phone.tap('Propose');
};

test('the first forfeit applies this week, and its replacement from the next', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await Promise.all([alex, sam].map(openForfeit));

  await propose(alex, 'Buys coffee');
  await expect(alex.heading('Waiting for Sam to accept')).toBeVisible();
  await expect(alex.button('Accept')).toBeHidden();
  await expect(sam.heading('Alex proposes')).toBeVisible();

  await propose(sam, 'Cooks dinner');
  await expect(alex.heading('Sam proposes')).toBeVisible();
  await expect(alex.text('Buys coffee')).toBeHidden();
  await expect(alex.text('it starts this week')).toBeVisible();
  await alex.tap('Accept');
  await expect(sam.heading('At stake this week')).toBeVisible();

  await propose(alex, 'Washes the car');
  await expect(sam.heading('Alex proposes')).toBeVisible();
  await sam.tap('Accept');
  for (const phone of [alex, sam]) {
    await expect(phone.heading('Agreed for next week')).toBeVisible();
    await expect(
      phone.text(/^It starts next week, on Monday 11 January/),
    ).toBeVisible();
  }
  expect((await alex.api.home()).forfeits).toMatchObject({
    current: {text: 'Cooks dinner'},
    next: {text: 'Washes the car'},
    proposal: null,
  });
});

test('a forfeit can be skipped, and typed text survives a refusal and a slip', async ({
  openDuo,
  moveClock,
}) => {
  const {alex} = await openDuo();
  await moveClock('2027-01-10T09:00:00Z');
  await openForfeit(alex);
  await expect(alex.text('it starts next week')).toBeVisible();

  await propose(alex, 'ab');
  await expect(alex.text('Forfeit needs at least 3 characters')).toBeVisible();
  await alex.page.context().setOffline(true);
  await propose(alex, 'Cooks dinner');
  await expect(alex.text(/connection/)).toBeVisible();

  await alex.tap('Skip for now');
  await alex.tap('Keep editing');
  await expect(alex.field('Forfeit')).toHaveValue('Cooks dinner');
  await alex.tap('Skip for now');
  await alex.tap('Discard');
  await expect(alex.heading('Settings')).toBeVisible();
});
