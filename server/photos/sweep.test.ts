import {utimesSync} from 'node:fs';
import {basename} from 'node:path';
import {photoFilesIn} from '../testing/disk';
import {plainJpeg} from '../testing/images';
import {serversPerTest} from '../testing/testServer';
import {sweepPhotos} from './sweep';

const start = serversPerTest();

const storedKeys = server =>
  photoFilesIn(server.photoDir)
    .map(file => basename(file, '.jpg'))
    .sort();
const ageAllFiles = server =>
  photoFilesIn(server.photoDir).forEach(file => utimesSync(file, 0, 0));
const saveOrphan = async server =>
  server.context.photos.save(await plainJpeg());

test('an old file that no row points to is swept; photos in use and young files stay', async () => {
  const server = await start();
  const {ana, ben} = await server.pair();
  const {photoKey} = (await ana.logPhoto()).body;
  const {avatarKey} = (await ben.setAvatar(await plainJpeg())).body;
  await ana.post('/duos/leave');
  await saveOrphan(server);
  ageAllFiles(server);
  const young = await saveOrphan(server);

  await sweepPhotos(server.context);

  expect(storedKeys(server)).toEqual([photoKey, avatarKey, young].sort());
});

test('nothing is swept by another database that is pointed at the same folder', async () => {
  const [server, mistaken] = [await start(), await start()];
  const {ana} = await server.pair();
  const {photoKey} = (await ana.logPhoto()).body;
  await mistaken.pair();
  ageAllFiles(server);

  await sweepPhotos({...mistaken.context, photos: server.context.photos});

  expect(storedKeys(server)).toEqual([photoKey]);
});
