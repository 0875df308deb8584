import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Call at the top of a test file. Each test then has an empty folder of its own. */
export const folderPerTest = () => {
  const folder = {path: ''};
  beforeEach(() => {
    folder.path = mkdtempSync(join(tmpdir(), 'workout-partner-'));
  });
  afterEach(() => rmSync(folder.path, {recursive: true, force: true}));
  return folder;
};

export const photoFilesIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.jpg'))
    .map(name => join(folder, name));

/** Spies on a method of every open file. */
export const spyOnFiles = async (method: 'sync' | 'writeFile') => {
  const file = await open(__filename);
  await file.close();
  return jest.spyOn(Object.getPrototypeOf(file), method);
};

/** Until the returned spy is restored, a write stores half its bytes and then fails with ENOSPC. */
export const fillDisk = async () =>
  (await spyOnFiles('writeFile')).mockImplementation(async function (bytes) {
    await this.write(bytes.subarray(0, Math.floor(bytes.length / 2)));
    throw Object.assign(new Error('no space left on device'), {code: 'ENOSPC'});
  });
