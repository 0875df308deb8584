import {randomUUID} from 'node:crypto';
import {runSchedule} from './schedule';

const seeds = (count: number) =>
  Array.from({length: count}, (_, index) => index + 1);

/** A fault shows in several ways, and which comes first depends on the schedule. */
const firstFailureLike = async (
  symptom: RegExp,
  tamper: () => Parameters<typeof runSchedule>[2],
) => {
  for (const seed of seeds(10)) {
    await runSchedule(seed, undefined, tamper()).catch(error => {
      if (symptom.test(error.message)) {
        throw error;
      }
    });
  }
};

test.each(seeds(20))(
  'schedule %i ends with both phones equal to the server',
  seed => runSchedule(seed),
);

test('a seed gives the same run each time', async () => {
  const [first, second] = [new Map(), new Map()];
  await runSchedule(3, first);
  await runSchedule(3, second);
  expect(second).toEqual(first);
});

test('it finds doubles when the server does not recognise a repeat', async () => {
  const withoutIdempotency = () => {
    const seen = new Set();
    return (request, handle) => {
      const id =
        request.json?.id ?? (request.form && request.path.split('/')[2]);
      if (!id || !seen.has(id)) {
        seen.add(id);
        return handle(request);
      }
      const fresh = randomUUID();
      return handle({
        ...request,
        path: request.path.replace(id, fresh),
        json: request.json && {...request.json, id: fresh},
      });
    };
  };
  await expect(
    firstFailureLike(/^(Doubled|Back after deletion)/, withoutIdempotency),
  ).rejects.toThrow();
});

test('it finds a stale feed when catching up brings nothing', async () => {
  const withoutCatchUp = () => async (request, handle) => {
    const answer = await handle(request);
    return request.path.includes('since=') && answer.status === 200
      ? {
          ...answer,
          body: JSON.stringify({
            ...JSON.parse(answer.body),
            items: [],
            removed: [],
          }),
        }
      : answer;
  };
  await expect(
    firstFailureLike(/^Stale: \w+'s feed/, withoutCatchUp),
  ).rejects.toThrow();
});
