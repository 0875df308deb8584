import {expect, test} from './support';
import {rowsOn} from './support/feed';

test('a photo that is queued when the partner leaves stays in sight until it is deleted', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await alex.page.context().setOffline(true);
  await alex.tap('Log session');
  await alex.tap('Take photo');
  await alex.tap('Submit');
  await expect(rowsOn(alex, 'Gym')).toContainText('Pending');
  await sam.api.call('POST', '/duos/leave');
  await alex.page.context().setOffline(false);

  await expect(alex.heading('Your duo has ended')).toBeVisible();
  await expect(alex.text('1 session not sent')).toBeVisible();
  await alex.page.reload();
  await expect(rowsOn(alex, 'Gym')).toContainText(
    'The duo that it was for has ended',
  );
  await expect(
    alex.button('Open your photo: Gym').locator('img[src^="blob:"]'),
  ).toBeAttached();
  await alex.tap('Delete');
  await alex.tap('Delete session');
  await expect(rowsOn(alex, 'Gym')).toHaveCount(0);
  await expect(alex.text('1 session not sent')).toBeHidden();
});

test('a member who is logging when the partner leaves is told why the screen went', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await alex.tap('Log session');
  await alex.tap('Take photo');
  await expect(alex.button('Submit')).toBeVisible();
  await sam.api.call('POST', '/duos/leave');
  await expect(alex.text('Your history with Sam is kept')).toBeVisible();
});
