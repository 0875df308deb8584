import {setImmediate as turn} from 'node:timers/promises';
import {shareRuns} from './folderSync';

const heldRuns = () => {
  const runs = [];
  const sync = shareRuns(
    () => new Promise((finish, fail) => runs.push({finish, fail})),
  );
  return {runs, sync};
};

test('callers that arrive during a run share the next one, and wait for it', async () => {
  const {runs, sync} = heldRuns();
  const done = [];
  ['first', 'second', 'third'].forEach(name =>
    sync().then(() => done.push(name)),
  );
  runs[0].finish();
  await turn();
  expect(done).toEqual(['first']);
  runs[1].finish();
  await turn();
  expect(done).toEqual(['first', 'second', 'third']);
  expect(runs).toHaveLength(2);
});

test('a failed run fails only its own callers', async () => {
  const {runs, sync} = heldRuns();
  const [first, second] = [sync(), sync()];
  runs[0].fail(new Error('disk'));
  await expect(first).rejects.toThrow('disk');
  await turn();
  runs[1].finish();
  await expect(second).resolves.toBeUndefined();
});
