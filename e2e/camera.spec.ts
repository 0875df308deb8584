import type {FeedPage, Session} from '@workout-partner/domain';
import {expect, test} from './support';
import type {Account, Phone} from './support';
import {
  camerasOn,
  colourName,
  paintCameras,
  pixelsOf,
  removeCameras,
  rotatedPhoto,
} from './support/cameras';

const HONOUR = 'No photo — word of honour';

const choice = (phone: Phone, name: string) =>
  phone.page.getByRole('radio', {name, exact: true});
const alexsPhotos = (phone: Phone) => phone.button(/^Open Alex's photo/);
const sessionsOf = async (api: Account) =>
  (await api.call<FeedPage>('GET', '/feed')).items as Session[];

const logPhoto = async (phone: Phone) => {
  await phone.tap('Log session');
  await phone.tap('Take photo');
  await phone.tap('Submit');
};

/** The colours on the partner's screen at the photo's two edges, and in the two halves of the inset's place. */
const expectSeen = (partner: Phone, edges: string, corner: string) =>
  expect
    .poll(async () => {
      const pixel = await pixelsOf(alexsPhotos(partner).first());
      const pair = (left: number, right: number, down: number) =>
        `${colourName(pixel(left, down))} ${colourName(pixel(right, down))}`;
      return {edges: pair(0.03, 0.97, 0.5), corner: pair(0.08, 0.33, 0.25)};
    })
    .toEqual({edges, corner});

test('check 3: a back-camera photo reaches the partner in three taps, and the ring shows 1/3', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await sam.openTab('Feed');
  await logPhoto(alex);

  await expect(alexsPhotos(sam)).toBeVisible({timeout: 5000});
  // Chromium's fake camera films a green field. The blob is the photo itself, not its ThumbHash.
  await expect(alexsPhotos(sam).locator('img[src^="blob:"]')).toBeAttached();
  const [red, green, blue] = (await pixelsOf(alexsPhotos(sam)))(0.05, 0.8);
  expect(green! - Math.max(red!, blue!)).toBeGreaterThan(60);
  expect(await sessionsOf(sam.api)).toMatchObject([
    {cameraMode: 'back', status: 'counted', thumbHash: expect.any(String)},
  ]);
  await alex.openTab('Home');
  await expect(alex.ring('You')).toContainText('1/3');
});

test('check 4: a second session that day is in the feed, and done stays the same', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await alex.api.logPhoto('Running');
  await expect(alex.ring('You')).toContainText('1/3');
  await sam.openTab('Feed');
  await alex.tap('Log session');
  await alex.tap('Take photo');
  await expect(
    alex.text('Monday already counts, so this one is an extra.'),
  ).toBeVisible();
  await alex.tap('Submit');

  await expect(alexsPhotos(sam)).toHaveCount(2);
  await expect(sam.text(/^Extra$/)).toBeVisible();
  await alex.openTab('Home');
  await expect(alex.ring('You')).toContainText('1/3');
});

test('check 11: a denied camera offers Settings and word of honour, and recovers once allowed', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo({alex: {permissions: []}});
  await alex.tap('Log session');
  await expect(alex.heading('Camera access is off')).toBeVisible();
  await expect(alex.button('Open Settings')).toBeVisible();
  await alex.tap(HONOUR);
  await alex.tap('Submit');
  await expect
    .poll(() => sessionsOf(sam.api))
    .toMatchObject([{cameraMode: 'none', status: 'awaiting_validation'}]);

  await alex.openTab('Home');
  await alex.tap('Log session');
  await expect(alex.heading('Camera access is off')).toBeVisible();
  await alex.page.context().grantPermissions(['camera']);
  await alex.foreground();
  await expect(alex.button('Take photo')).toBeEnabled();
});

// The front camera's scene is green then blue, and a selfie is mirrored like its viewfinder.
for (const {mode, swap, edges, corner} of [
  {mode: 'Back', edges: 'red yellow', corner: 'red red'},
  {mode: 'Front', edges: 'blue green', corner: 'blue blue'},
  {mode: 'Both', edges: 'red yellow', corner: 'blue green'},
  {mode: 'Both', swap: true, edges: 'blue green', corner: 'red yellow'},
]) {
  test(`${mode}${swap ? ', swapped' : ''}: the partner sees what was framed, and the mode is remembered`, async ({
    openDuo,
  }) => {
    const {alex, sam} = await openDuo();
    await paintCameras(alex);
    await sam.openTab('Feed');
    await alex.tap('Log session');
    await choice(alex, mode).click();
    await alex.tap('Take photo');
    if (swap) {
      await alex.tap('Swap');
    }
    await alex.tap('Submit');
    await expectSeen(sam, edges, corner);
    expect(await sessionsOf(sam.api)).toMatchObject([
      {cameraMode: mode.toLowerCase()},
    ]);
    expect(await camerasOn(alex)).toBe(0);

    await alex.openTab('Home');
    await alex.tap('Log session');
    await expect(choice(alex, mode)).toBeChecked();
  });
}

test('when the selfie fails, the first photo can be kept', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await paintCameras(alex);
  await alex.page.evaluate('window.frontCameraBroken = true');
  await sam.openTab('Feed');
  await alex.tap('Log session');
  await choice(alex, 'Both').click();
  await alex.tap('Take photo');
  await alex.tap('Keep the first photo');
  await alex.tap('Submit');
  await expectSeen(sam, 'red yellow', 'red red');
});

test('with no webcam, a rotated 12 MP picture file arrives upright and small', async ({
  openDuo,
}) => {
  const {alex, sam} = await openDuo();
  await removeCameras(alex);
  await sam.openTab('Feed');
  await alex.tap('Log session');
  const choose = async (buffer: Buffer) => {
    const [chooser] = await Promise.all([
      alex.page.waitForEvent('filechooser'),
      alex.tap('Choose a picture'),
    ]);
    await chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  };
  await choose(Buffer.from('not a picture'));
  await expect(alex.text("That file isn't a picture")).toBeVisible();
  await choose(await rotatedPhoto());
  await alex.tap('Take photo');
  await alex.tap('Submit');
  await expectSeen(sam, 'red yellow', 'red red');
  expect(await sessionsOf(sam.api)).toMatchObject([
    {photoWidth: 1200, photoHeight: 1600},
  ]);
});

test('nothing is sent before Submit or lost without a question, and double taps post once', async ({
  openDuo,
  moveClock,
}) => {
  const {alex, sam} = await openDuo();
  await moveClock('2027-01-05T09:00:00Z');
  const uploads: string[] = [];
  alex.page.on(
    'request',
    request =>
      request.url().includes('/sessions') && uploads.push(request.url()),
  );
  await alex.tap('Log session');
  await alex.button('Take photo').dblclick({delay: 40});
  await alex.field('Caption').fill('x'.repeat(141));
  await alex.tap('Submit');
  await expect(
    alex.text('Caption can have at most 140 characters'),
  ).toBeVisible();
  await alex.field('Caption').fill('Legs 💪');
  await alex.tap('Retake');
  await alex.tap('Take photo');
  await alex.tap('Close');
  await alex.tap('Keep editing');
  await choice(alex, 'Yesterday').click();
  await alex.tap('More sports');
  await alex.field('Another sport').fill('Padel');
  await alex.tap('Use this sport');
  await expect(alex.field('Another sport')).toBeHidden();
  expect(uploads).toEqual([]);

  await alex.button('Submit').dblclick();
  await expect
    .poll(() => sessionsOf(sam.api))
    .toMatchObject([{sport: 'Padel', caption: 'Legs 💪', day: '2027-01-04'}]);
  await alex.openTab('Home');
  await alex.tap('Log session');
  await expect(alex.button('Sport: Padel')).toBeVisible();
  expect(uploads).toHaveLength(1);
});
