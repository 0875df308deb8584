import {fakeNativeModules} from './testing/nativeModules';

it('copies to the system’s pasteboard', async () => {
  const setString = jest.fn();
  fakeNativeModules({RNCClipboard: {setString}});
  await require('./clipboard').clipboard.copy('ABC234');
  expect(setString).toHaveBeenCalledWith('ABC234');
});
