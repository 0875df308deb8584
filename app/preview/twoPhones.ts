import {
  DAY_MS,
  formatInstant,
  toIso,
  weekAt,
  weekClosesAt,
} from '@workout-partner/domain';
import type {Instant, PushPayload} from '@workout-partner/domain';
import {clockChannel} from './clockChannel';

const POLL_MS = 2000;
// A duo made on this page keeps its weeks in this browser's zone.
const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const element = (id: string) => document.getElementById(id)!;

const local = async <Answer>(path: string, body?: object): Promise<Answer> => {
  const response = await fetch(
    `/local/${path}`,
    body && {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  const answer = await response.json();
  if (!response.ok) {
    throw new Error(answer.message);
  }
  return answer;
};

const serverTime = async () =>
  Date.parse((await local<{now: string}>('clock')).now);

const draw = async () => {
  const [now, pushes] = await Promise.all([
    serverTime(),
    local<{payload: PushPayload}[]>('pushes'),
  ]);
  element('now').textContent = formatInstant(
    now,
    zone,
    'dddd D MMMM YYYY, HH:mm',
  );
  element('pushes').replaceChildren(
    ...pushes.reverse().map(({payload}) =>
      Object.assign(document.createElement('li'), {
        textContent: `${payload.title}\n${payload.body}`,
      }),
    ),
  );
};

const jump = async (to: (now: Instant) => Instant) => {
  await local('clock', {now: toIso(to(await serverTime()))});
  clockChannel.postMessage('moved');
  await draw();
};

const report = (work: Promise<void>) =>
  work.then(
    () => (element('problem').textContent = ''),
    error => (element('problem').textContent = `Server: ${error.message}`),
  );

element('next-day').onclick = () => report(jump(now => now + DAY_MS));
element('week-close').onclick = () =>
  report(jump(now => weekClosesAt(weekAt(now, zone), zone)));

report(draw());
setInterval(() => report(draw()), POLL_MS);
