import {photoFiles} from './photoFiles';

const FOLDER = '/Library/Application Support/photos';
const mockDisk = {
  files: new Set<string>(),
  folders: new Map(),
  onResumable: new Set<(event: object) => void>(),
  download: jest.fn(),
};

jest.mock('./serverAddress', () => ({serverAddress: 'https://server.test'}));
jest.mock(
  '../../../../node_modules/@dr.pogodin/react-native-fs/lib/module/NativeReactNativeFs.js',
  () => ({
    __esModule: true,
    default: {
      getConstants: () => ({LibraryDirectoryPath: '/Library'}),
      mkdir: async (path, options) => mockDisk.folders.set(path, options),
      exists: async path => mockDisk.files.has(path),
      readDir: async folder =>
        [...mockDisk.files]
          .filter(path => path.startsWith(folder))
          .map(path => ({name: path.slice(folder.length + 1)})),
      copyFile: (from, to) =>
        mockDisk.files.has(from)
          ? Promise.resolve(mockDisk.files.add(to))
          : Promise.reject(new Error('ENOENT')),
      unlink: path =>
        mockDisk.files.delete(path)
          ? Promise.resolve()
          : Promise.reject(new Error('ENOENT')),
      downloadFile: options => mockDisk.download(options),
      onDownloadResumable(listener) {
        mockDisk.onResumable.add(listener);
        return {remove: () => mockDisk.onResumable.delete(listener)};
      },
    },
  }),
);

beforeEach(() => mockDisk.files.clear());

test('a shot is copied to a folder that iOS neither purges nor backs up', async () => {
  mockDisk.files.add('/tmp/shot.jpg');
  await photoFiles.copyIn('a.jpg', 'file:///tmp/shot.jpg');
  await photoFiles.release('file:///tmp/shot.jpg');
  expect([...mockDisk.files]).toEqual([`${FOLDER}/a.jpg`]);
  expect(mockDisk.folders.get(FOLDER)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(await photoFiles.list()).toEqual(['a.jpg']);
  expect(await photoFiles.locate('a.jpg')).toBe(
    'file:///Library/Application%20Support/photos/a.jpg',
  );
});

test('a file that is not there has no address, and removing it is no error', async () => {
  await photoFiles.remove('a.jpg');
  expect(await photoFiles.locate('a.jpg')).toBeNull();
});

test("a download carries the token, stays out of iOS's own cache and gives the status", async () => {
  mockDisk.download.mockResolvedValue({statusCode: 404});
  expect(await photoFiles.download('a.jpg', '/photos/key', 'secret')).toBe(404);
  expect(mockDisk.download.mock.lastCall[0]).toMatchObject({
    fromUrl: 'https://server.test/photos/key',
    toFile: `${FOLDER}/a.jpg`,
    headers: {Authorization: 'Bearer secret'},
    cacheable: false,
  });
});

test('a cut download that iOS could resume fails instead of hanging', async () => {
  mockDisk.download.mockImplementation(({jobId}) => {
    mockDisk.onResumable.forEach(listener => listener({jobId}));
    return new Promise(() => {});
  });
  await expect(
    photoFiles.download('a.jpg', '/photos/key', 'secret'),
  ).rejects.toThrow('cut');
});
