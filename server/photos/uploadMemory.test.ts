import {setImmediate as settle} from 'node:timers/promises';
import {uploadMemory} from './uploadMemory';

test('past the shared memory, large uploads go on one at a time and small ones never wait', async () => {
  const withinMemory = uploadMemory({
    smallBytes: 10,
    sharedBytes: 100,
    atOnce: 1,
  });
  const reading = [];
  const upload = (name, bytes) => {
    let cut;
    withinMemory(async hold => {
      await hold(bytes);
      reading.push(name);
      await new Promise((_, reject) => (cut = reject));
    }).catch(() => {});
    return async () => {
      cut();
      await settle();
    };
  };

  const cutFirst = upload('within', 100);
  const cutSecond = upload('in turn', 11);
  upload('waiting', 11);
  upload('small', 10);
  await settle();
  expect(reading.splice(0).sort()).toEqual(['in turn', 'small', 'within']);

  await cutSecond();
  expect(reading.splice(0)).toEqual(['waiting']);

  await cutFirst();
  upload('within again', 79);
  await settle();
  expect(reading).toEqual(['within again']);
});
