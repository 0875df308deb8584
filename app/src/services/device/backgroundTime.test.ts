import {fakeNativeModules} from './testing/nativeModules';

it('holds time for each piece of work until it ends, well or badly', async () => {
  const holds = new Set();
  fakeNativeModules({
    NativeBackgroundTime: {
      beginHold: id => holds.add(id),
      endHold: id => holds.delete(id),
    },
  });
  const {backgroundTime} = require('./backgroundTime');

  let end;
  const slow = backgroundTime.hold(
    () => new Promise(resolve => (end = resolve)),
  );
  await expect(
    backgroundTime.hold(() => Promise.reject(new Error('cut'))),
  ).rejects.toThrow('cut');
  expect(holds.size).toBe(1);

  end('sent');
  expect(await slow).toBe('sent');
  expect(holds.size).toBe(0);
});
