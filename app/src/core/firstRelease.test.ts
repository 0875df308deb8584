import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {selectHome} from '../services/home/selectHome';
import {createScriptedPhone, hang} from './testing/scriptedPhone';

// What the first release left on Ana's phone while it was offline. Every later release must open it: never write it again.
const FIXTURE = join(__dirname, '../../../fixtures/phone-v1');
const ANA = '59354a7f-202c-4dfc-a2ac-d03186279edb';

const openFixture = async () => {
  const app = createScriptedPhone();
  const {phone} = app;
  phone.credentials = {token: 'token-Ana', userId: ANA};
  phone.storage = new Map(
    Object.entries(
      JSON.parse(readFileSync(join(FIXTURE, 'storage.json'), 'utf8')),
    ),
  );
  for (const name of readdirSync(join(FIXTURE, 'photos'))) {
    phone.files.set(name, readFileSync(join(FIXTURE, 'photos', name)));
  }
  await app.setOnline(false);
  await app.finish(phone.launch());
  return app;
};

test("the first release's caches, photos and preferences show offline", async () => {
  const app = await openFixture();
  const state = app.phone.state();
  expect(selectHome(state).members).toMatchObject([
    {displayName: 'Ana', done: 1},
    {displayName: 'Ben', done: 1},
  ]);
  expect(state.preferences).toMatchObject({
    cameraMode: 'both',
    recentSports: ['Running'],
  });
  expect(app.rows()).toMatchObject([
    {text: 'No signal down here'},
    {caption: 'Forgot my phone', day: '2027-01-05'},
    {caption: 'Basement', status: 'pending_upload'},
    {caption: "Ben's run", reactions: [{userId: ANA, emoji: '🔥'}]},
  ]);
  for (const {photoKey} of app.rows().slice(2)) {
    await app.finish(app.photos().view(photoKey, () => {}));
    expect(app.phone.read(app.photos().read(photoKey).uri)).toBeDefined();
  }
});

test("the first release's outbox is sent, in order", async () => {
  const app = await openFixture();
  app.routes.home = hang;
  app.requests.length = 0;
  await app.setOnline(true);
  expect(app.requests.filter(({method}) => method !== 'GET')).toMatchObject([
    {
      route: 'log',
      upload: {
        fields: {session: expect.stringContaining('"caption":"Basement"')},
      },
    },
    {route: 'log', json: {caption: 'Forgot my phone', when: 'yesterday'}},
    {route: 'message', json: {text: 'No signal down here'}},
    {route: 'react', json: {emoji: '🔥'}},
    {route: 'delete'},
  ]);
  expect([app.records(), app.phone.crashes]).toEqual([[], []]);
});
