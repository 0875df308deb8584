import {fakeNativeModules} from './testing/nativeModules';

const FILE = '/tmp/workout-partner.png';

const load = (access = 'granted') => {
  const native = {
    open: jest.fn(async () => ({success: false})),
    writeFile: jest.fn(),
    saveToCameraRoll: jest.fn(),
  };
  fakeNativeModules({
    RNShare: {open: native.open, getConstants: () => ({})},
    ReactNativeFs: {
      writeFile: native.writeFile,
      getConstants: () => ({TemporaryDirectoryPath: '/tmp/'}),
    },
    RNCCameraRoll: {saveToCameraRoll: native.saveToCameraRoll},
    RNCCameraRollPermission: {},
    RNPermissions: {request: async () => access},
  });
  return {...require('./sharing'), ...native};
};

it('shares text and a PNG file, and takes a dismissed sheet calmly', async () => {
  const {sharing, open, writeFile} = load();
  await sharing.shareText('ABC234');
  await sharing.shareImage('cG5n');
  expect(writeFile).toHaveBeenCalledWith(FILE, 'cG5n', expect.anything());
  expect(open.mock.calls.flat()).toMatchObject([
    {message: 'ABC234'},
    {urls: [`file://${FILE}`]},
  ]);
});

it.each([
  ['granted', 'saved', [`file://${FILE}`]],
  ['limited', 'saved', [`file://${FILE}`]],
  ['blocked', 'denied', []],
])('with %s access, saving answers %s', async (access, answer, saved) => {
  const {sharing, saveToCameraRoll} = load(access);
  expect(await sharing.saveImage('cG5n')).toBe(answer);
  expect(saveToCameraRoll.mock.calls.map(([uri]) => uri)).toEqual(saved);
});
