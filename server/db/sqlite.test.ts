import {sql} from 'kysely';
import {saveSetting} from './settings';
import {openSqlite} from './sqlite';

const namesIn = async ({db}) =>
  (
    await db.selectFrom('settings').select('name').orderBy('name').execute()
  ).map(row => row.name);

test('writes that share a commit fail alone', async () => {
  const database = await openSqlite(':memory:');
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map(name =>
      database.write(async db => {
        await saveSetting(db, name, '');
        if (name === 'b') {
          throw new Error('refused');
        }
      }),
    ),
  );
  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await namesIn(database)).toEqual(['a', 'c', 'epoch']);
});

test('on a full disk only what was stored is acknowledged, and later writes work', async () => {
  const database = await openSqlite(':memory:');
  await sql`pragma max_page_count = 1`.execute(database.db);
  const [small, large] = await Promise.allSettled([
    database.write(db => saveSetting(db, 'small', '')),
    database.write(db => saveSetting(db, 'large', 'x'.repeat(100_000))),
  ]);
  expect(large.reason.code).toBe('SQLITE_FULL');
  expect((await namesIn(database)).includes('small')).toBe(
    small.status === 'fulfilled',
  );

  await database.write(db => saveSetting(db, 'later', ''));
  expect(await namesIn(database)).toContain('later');
});
