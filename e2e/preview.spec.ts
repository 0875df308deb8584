import {createAccount, expect, pairAccounts, test} from './support';

test('the preview shows two separate phones, moves their clock and lists pushes, all from one host', async ({
  openPhone,
  server,
}) => {
  const alexApi = await createAccount(server, 'Alex');
  await pairAccounts(alexApi, await createAccount(server, 'Sam'));
  const {page} = await openPhone('Alex', {
    viewport: {width: 1280, height: 860},
  });
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto(server.url);
  const alex = page.getByTitle("Alex's phone").contentFrame();
  const sam = page.getByTitle("Sam's phone").contentFrame();
  for (const phone of [alex, sam]) {
    await phone.getByRole('button', {name: 'Sign in with Apple'}).click();
    await phone.getByRole('button', {name: 'Back'}).click();
  }

  await alexApi.logPhoto('Rowing');
  await expect(alex.getByLabel('You: 1 of 3 days')).toBeVisible();
  await expect(sam.getByLabel('Alex: 1 of 3 days')).toBeVisible();
  await expect(page.getByRole('list', {name: 'Pushes'})).toContainText(
    'Rowing',
  );

  await page.getByRole('button', {name: 'Jump a day'}).click();
  await expect(sam.getByLabel('6 days left')).toBeVisible();
  await page.getByRole('button', {name: "Jump to the week's close"}).click();
  await expect(page.getByText('Monday 11 January 2027, 00:00')).toBeVisible();
  await alex.getByRole('button', {name: 'Back'}).click();
  await expect(alex.getByRole('heading', {name: '11 – 17 Jan'})).toBeVisible();

  // A data: address has the origin "null".
  origins.delete('null');
  expect([...origins]).toEqual([server.url]);
});
