import fc from 'fast-check';
import moment from 'moment-timezone';
import {startServer} from '../testing/testServer';
import {runDueWork} from './dueWork';

// Zones whose clocks change at midnight, by half an hour, or not at all.
const zone = fc.constantFrom(
  'Europe/Paris',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'America/Havana',
);
const step = fc.record({
  hours: fc.oneof(fc.integer({min: 0, max: 40}), fc.constantFrom(1, 24, 400)),
  who: fc.nat(1),
  queuedHours: fc.constantFrom(0, 0, 0, 9, 30),
  kind: fc.constantFrom('photo', 'photo', 'untouched', 'rejected'),
  travelTo: fc.option(zone),
});

/** Plays a history against the server, and keeps its own account with moment's calendar. */
const play = async (server, timezone, steps) => {
  const {ana, ben} = await server.pair(
    {timezone, weeklyGoal: 1},
    {weeklyGoal: 2},
  );
  const members = [ana, ben];
  await ana.post('/subscription', {transaction: 'local:annual'});
  const paired = moment.tz(await server.now(), timezone);
  const now = paired.clone();
  const trained = [];
  for (const {hours, who, queuedHours, kind, travelTo} of steps) {
    await server.moveClock(now.add(hours, 'hours').toISOString());
    if (travelTo) {
      await members[who].patch('/me', {timezone: travelTo});
    }
    const loggedAt = moment
      .max(paired, now.clone().subtract(queuedHours, 'hours'))
      .clone();
    const {body} = await members[who][
      kind === 'photo' ? 'logPhoto' : 'logHonour'
    ]({loggedAt: loggedAt.toISOString()});
    if (kind === 'rejected') {
      await members[1 - who].post(`/sessions/${body.id}/reject`);
    } else if (
      now.isBefore(loggedAt.clone().endOf('isoWeek').add(24, 'hours'))
    ) {
      trained.push({
        who,
        week: loggedAt.format('GGGG-[W]WW'),
        day: loggedAt.format('YYYY-MM-DD'),
      });
    }
  }
  await server.moveClock(now.clone().add(9, 'days').toISOString());
  const weeks = [];
  for (
    const day = paired.clone().startOf('isoWeek').hour(12);
    day.isSameOrBefore(now, 'day');
    day.add(1, 'week')
  ) {
    weeks.push(day.format('GGGG-[W]WW'));
  }
  return {ana, weeks, trained};
};

test(
  'results and streaks match an independent count, over clock changes, week 53, travel and downtime',
  () =>
    fc.assert(
      fc.asyncProperty(
        zone,
        fc.constantFrom(
          '2026-12-23T12:30:00Z',
          '2027-03-10T12:30:00Z',
          '2027-03-26T12:30:00Z',
          '2027-09-01T12:30:00Z',
        ),
        fc.array(step, {minLength: 8, maxLength: 20}),
        async (timezone, now, steps) => {
          const server = await startServer({now});
          try {
            const {ana, weeks, trained} = await play(server, timezone, steps);
            // The same close again, twice at once, as two nodes would run it.
            await server.context.database.write(db =>
              db.updateTable('duos').set({dueAt: now}).execute(),
            );
            await Promise.all([
              runDueWork(server.context),
              runDueWork(server.context),
            ]);

            let streakWeeks = 0;
            for (const week of weeks) {
              const done = [0, 1].map(
                who =>
                  new Set(
                    trained
                      .filter(each => each.who === who && each.week === week)
                      .map(each => each.day),
                  ).size,
              );
              streakWeeks = done[0] >= 1 && done[1] >= 2 ? streakWeeks + 1 : 0;
              expect((await ana.get(`/weeks/${week}`)).body).toMatchObject({
                settled: true,
                streakWeeks,
                results: done.map(count => ({done: count})),
              });
            }
          } finally {
            await server.stop();
          }
        },
      ),
      {seed: 53, numRuns: 12, endOnFailure: true},
    ),
  300_000,
);
