import {createAccount, expect, test} from './support';

test("Home shows the partner's photo, ring and word of honour as they come", async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo({goals: [3, 2]});
  const arc = sam.ring('Alex').locator('[stroke-dasharray]');
  const filled = async () =>
    1 -
    Number(await arc.getAttribute('stroke-dashoffset')) /
      parseFloat((await arc.getAttribute('stroke-dasharray'))!);

  await alex.api.logPhoto('Rowing');

  await expect(sam.ring('Alex')).toHaveText('1/3');
  await expect.poll(filled).toBeCloseTo(1 / 3);
  await expect(
    sam.button(/^Alex's latest photo: Rowing/).locator('img[src^="blob:"]'),
  ).toBeAttached();
  await expect(sam.page.getByRole('tab', {name: 'Feed, unread'})).toBeVisible();

  await sam.api.logHonour('Yoga');

  await alex.tap(/^1 session to validate/);
  await alex.tap('Validate');
  await expect(sam.ring('You')).toHaveText('1/2');
  await alex.openTab('Home');
  await expect(alex.ring('Sam')).toHaveText('1/2');
  await expect(alex.button(/to validate/)).toBeHidden();
});

test('offline on the smallest phone, Log session needs no scrolling and Home says what is waiting', async ({
  openDuo,
  moveClock,
}) => {
  const {alex} = await openDuo({alex: {viewport: {width: 320, height: 568}}});
  await moveClock('2027-01-06T09:00:00Z');
  await expect(alex.button('Nudge')).toBeVisible();
  await alex.page.context().setOffline(true);

  await expect(alex.text('Offline. Showing what was saved.')).toBeVisible();
  const button = (await alex.button('Log session').boundingBox())!;
  const tabBar = (await alex.page.getByRole('tablist').boundingBox())!;
  expect(button.y + button.height).toBeLessThan(tabBar.y);
  await alex.tap('Nudge');
  await expect(alex.text(/needs a connection/)).toBeVisible();

  await alex.tap('Log session');
  await alex.tap('No photo — word of honour');
  await alex.tap('Submit');
  await alex.openTab('Home');
  await expect(alex.button(/^1 session waiting/)).toBeVisible();
  await alex.page.context().setOffline(false);
  await expect(alex.button(/^1 session waiting/)).toBeHidden();
});

test('a first load that fails says so, and the app goes on once the server answers', async ({
  openPhone,
  server,
}) => {
  await createAccount(server, 'Alex');
  const alex = await openPhone('Alex');
  await alex.page.route('**/home', request =>
    request.fulfill({status: 503, json: {code: 'try_again', message: 'Busy'}}),
  );
  await alex.signIn();
  await expect(alex.heading("That didn't load")).toBeVisible();
  await expect(alex.button('Try again')).toBeVisible();

  await alex.page.unroute('**/home');

  await expect(alex.button('Create duo')).toBeVisible();
});
