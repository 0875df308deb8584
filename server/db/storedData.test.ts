import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {now, member, seen} from '../../fixtures/server-v1/expected.json';
import {everythingSeenBy} from '../testing/fullDuo';
import {folderPerTest} from '../testing/disk';
import {startServer} from '../testing/testServer';

const folder = folderPerTest();

test('the database and photos of format 1 open whole, and take new sessions', async () => {
  cpSync(join(__dirname, '../../fixtures/server-v1/data'), folder.path, {
    recursive: true,
  });
  const server = await startServer({now, storage: {dataDir: folder.path}});
  try {
    const ben = server.memberFor(member);
    expect(await everythingSeenBy(ben)).toMatchObject(seen);
    await ben.logPhoto();
    expect(await ben.done()).toBe(1);
  } finally {
    await server.stop();
  }
});
