import {parseArgs} from 'node:util';
import {runSchedule} from './schedule';

const {values} = parseArgs({
  options: {
    from: {type: 'string', default: '1'},
    count: {type: 'string', default: '1000'},
  },
});
const [from, count] = [Number(values.from), Number(values.count)];

const simulate = async () => {
  const tally = new Map();
  let failed = 0;
  for (let seed = from; seed < from + count; seed++) {
    await runSchedule(seed, tally).catch(error => {
      failed++;
      console.error(
        `Seed ${seed} failed (repeat it with --from ${seed} --count 1): ${error.message}`,
      );
    });
  }
  console.table(Object.fromEntries([...tally].sort()));
  console.log(`${count - failed} of ${count} schedules ended in agreement`);
  process.exitCode = failed > 0 ? 1 : 0;
};

if (Number.isInteger(from) && Number.isInteger(count) && count > 0) {
  void simulate();
} else {
  console.error('--from must be a whole number, and --count a positive one');
  process.exitCode = 2;
}
