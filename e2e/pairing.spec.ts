import type {Duo} from '@workout-partner/domain';
import {createAccount, expect, pairAccounts, test} from './support';
import type {Phone} from './support';

const skipPermissions = async (phone: Phone) => {
  await expect(phone.heading('Step 2 of 3')).toBeVisible();
  await phone.tap('Skip');
  await expect(phone.heading('Step 3 of 3')).toBeVisible();
  await phone.tap('Skip');
};

const onboard = async (phone: Phone, goal = 3) => {
  await phone.signIn();
  await phone.field('Name').fill(phone.name);
  for (let days = 3; days < goal; days++) {
    await phone.tap('More days');
  }
  await phone.tap('Continue');
  await skipPermissions(phone);
};

const createDuo = async (phone: Phone) => {
  await phone.tap('Create duo');
  await expect(phone.text('Waiting for partner')).toBeVisible();
  return (await phone.page.getByLabel(/^Your code/).textContent())!;
};

const join = async (phone: Phone, code: string) => {
  await phone.field("Partner's code").fill(code);
  await phone.tap('Join with code');
};

test('check 1: a member creates a duo, the partner joins, and both see each other on Home', async ({
  openPhone,
  server,
}) => {
  const alex = await openPhone('Alex', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const sam = await openPhone('Sam');
  await Promise.all([onboard(alex), onboard(sam, 5)]);

  const code = await createDuo(alex);
  await alex.tap('Copy');
  await expect(alex.text('Code copied')).toBeVisible();
  expect(await alex.page.evaluate('navigator.clipboard.readText()')).toBe(code);
  await join(sam, `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());

  await Promise.all([alex.skipForfeitSetup(), sam.skipForfeitSetup()]);
  await expect(alex.ring('You')).toHaveText('0/3');
  await expect(alex.ring('Sam')).toHaveText('0/5');
  await expect(sam.ring('You')).toHaveText('0/5');
  await expect(sam.ring('Alex')).toHaveText('0/3');
  const {duo} = await (await createAccount(server, 'Alex')).home();
  expect(duo?.status).toBe('active');
});

test('check 2: a third user is told that the duo is full', async ({
  openPhone,
  server,
}) => {
  const alex = await createAccount(server, 'Alex');
  const sam = await createAccount(server, 'Sam');
  const {code} = await pairAccounts(alex, sam);
  const kim = await openPhone('Kim');
  await onboard(kim);

  await join(kim, code!);

  await expect(kim.text('This duo is full')).toBeVisible();
  await expect(kim.button('Create duo')).toBeVisible();
  expect((await alex.home()).duo?.memberIds.sort()).toEqual(
    [alex.id, sam.id].sort(),
  );
});

test('check 8: a nudge sends one push, and a second that day is refused', async ({
  openDuo,
  moveClock,
  server,
}) => {
  const {alex, sam} = await openDuo();
  await expect(alex.button('Nudge')).toBeHidden();
  await moveClock('2027-01-06T09:00:00Z');

  await alex.tap('Nudge');
  await expect(alex.text('Nudge sent to Sam')).toBeVisible();
  await alex.tap('Nudge');

  await expect(alex.text('Already nudged today')).toBeVisible();
  expect(await server.pushes()).toMatchObject([
    {userId: sam.api.id, payload: {type: 'nudge'}},
  ]);
  await sam.api.logPhoto();
  await expect(alex.button('Nudge')).toBeHidden();
});

test("the code field keeps only the code's alphabet, and a cancelled duo's code is not found", async ({
  openPhone,
}) => {
  const [alex, sam] = [await openPhone('Alex'), await openPhone('Sam')];
  await Promise.all([onboard(alex), onboard(sam)]);
  const code = await createDuo(alex);
  await alex.tap('Cancel duo');
  await expect(alex.button('Create duo')).toBeVisible();

  await join(sam, 'a0b1o!i2');
  await expect(sam.field("Partner's code")).toHaveValue('AB2');
  await expect(sam.text('A code has 6 characters')).toBeVisible();
  await join(sam, code);
  await expect(sam.text('Code not found')).toBeVisible();
});

test('a member who made a duo on another phone is told that they are already in one', async ({
  openPhone,
  server,
}) => {
  const [alexElsewhere, sam] = [
    await createAccount(server, 'Alex'),
    await createAccount(server, 'Sam'),
  ];
  const {code} = await sam.call<Duo>('POST', '/duos');
  const alex = await openPhone('Alex');
  await alex.signIn();
  await alex.page.route('**/duos/join', async request => {
    await alexElsewhere.call('POST', '/duos');
    await request.continue();
  });

  await join(alex, code!);

  await expect(alex.text('You are already in a duo')).toBeVisible();
});

test('onboarding needs a name, keeps the goal within 1 to 7, and loses nothing when saving fails', async ({
  openPhone,
  server,
}) => {
  const alex = await openPhone('Alex');
  await alex.signIn();
  await alex.field('Name').fill('  ');
  await alex.tap('Continue');
  await expect(alex.text('Name is required')).toBeVisible();
  await alex.field('Name').fill('Álex 💪');
  await alex.tap('Fewer days');
  await alex.tap('Fewer days');
  await expect(alex.button('Fewer days')).toBeDisabled();
  await alex.pickAvatar();
  await alex.tap('Continue');

  await alex.page.route('**/me', request => request.abort());
  await skipPermissions(alex);
  await expect(alex.text(/connection/)).toBeVisible();
  await alex.page.unroute('**/me');
  await alex.tap('Skip');

  await expect(alex.button('Create duo')).toBeVisible();
  expect(
    await server.call('POST', '/auth/apple', {identityToken: 'Alex'}),
  ).toMatchObject({
    user: {
      displayName: 'Álex 💪',
      weeklyGoal: 1,
      avatarKey: expect.any(String),
    },
  });
});

test('cancelling sign-in changes nothing', async ({openPhone}) => {
  const alex = await openPhone('Alex');
  await alex.page.goto(`${alex.page.url()}&signIn=cancel`);
  const posts: string[] = [];
  alex.page.on(
    'request',
    request => request.method() === 'POST' && posts.push(request.url()),
  );

  await alex.signIn();
  await alex.signIn();

  await expect(alex.button('Sign in with Apple')).toBeEnabled();
  await expect(alex.page.getByRole('alert')).toHaveCount(0);
  expect(posts).toEqual([]);
});

test('an unreachable sign-in says so, and works when tried again', async ({
  openPhone,
}) => {
  const alex = await openPhone('Alex');
  await alex.page.route('**/auth/apple', request => request.abort(), {
    times: 1,
  });

  await alex.signIn();
  await expect(alex.text("Can't reach sign-in, try again.")).toBeVisible();
  await alex.signIn();

  await expect(alex.heading('About you')).toBeVisible();
});

test('a refused token returns the app to Sign-in', async ({
  openPhone,
  server,
}) => {
  const alex = await openPhone('Alex');
  const signedIn = alex.page.waitForResponse('**/auth/apple');
  await onboard(alex);
  await expect(alex.button('Create duo')).toBeVisible();
  const {token} = await (await signedIn).json();

  await server.call('POST', '/auth/sign-out', undefined, token);

  await expect(alex.button('Sign in with Apple')).toBeVisible();
});

test.describe('on Sunday noon in London, when it is Monday in Auckland', () => {
  test.use({startsAt: '2027-01-10T12:00:00Z'});

  test("both members get the creator's week", async ({openPhone}) => {
    const alex = await openPhone('Alex', {timezoneId: 'Pacific/Auckland'});
    const sam = await openPhone('Sam', {timezoneId: 'Europe/London'});
    await Promise.all([onboard(alex), onboard(sam)]);

    await join(sam, await createDuo(alex));

    for (const phone of [alex, sam]) {
      await phone.skipForfeitSetup();
      await expect(phone.heading('11 – 17 Jan')).toBeVisible();
      await expect(phone.page.getByLabel('7 days left')).toBeVisible();
    }
  });
});
