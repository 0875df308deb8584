import {fakeNativeModules, nativeError} from './testing/nativeModules';

const pick = (openPicker: (options: object) => Promise<object>) => {
  fakeNativeModules({RNCImageCropPicker: {openPicker}});
  return require('./avatarPicker').avatarPicker.pick();
};
const failWith = (code: string) =>
  pick(() => Promise.reject(nativeError(code)));

it('gives the cropped square as a file address', async () => {
  expect(
    await pick(async options => ({...options, path: '/tmp/a.jpg'})),
  ).toEqual({
    uri: 'file:///tmp/a.jpg',
    width: 512,
    height: 512,
  });
});

it('is null when cancelled, and otherwise says what to do', async () => {
  expect(await failWith('E_PICKER_CANCELLED')).toBeNull();
  await expect(failWith('E_NO_LIBRARY_PERMISSION')).rejects.toThrow(
    'in Settings',
  );
  await expect(failWith('E_NO_IMAGE_DATA_FOUND')).rejects.toThrow(
    'Try another',
  );
});
