import {openStorage} from '../commands/storage';
import {emptyStorage} from '../testing/testServer';
import {prepared} from './prepared';
import {openSqlite} from './sqlite';

let database;
let discard;
beforeEach(async () => {
  const storage = await emptyStorage();
  discard = storage.discard;
  ({database} = await openStorage(storage.dataDir, storage.databaseUrl));
});
afterEach(async () => {
  await database.close();
  await discard();
});

const insert = prepared((db, row) => db.insertInto('settings').values(row));

test('one build serves other values, a transaction and another database', async () => {
  const build = jest.fn((db, {name}) =>
    db
      .selectFrom('settings')
      .select('value')
      .where('name', '=', name)
      .where('value', '!=', 'hidden'),
  );
  const find = prepared(build);
  await insert.run(database.db, {name: 'a', value: "it's ? and $1"});
  await insert.run(database.db, {name: 'b', value: 'hidden'});

  expect(await find.first(database.db, {name: 'a'})).toEqual({
    value: "it's ? and $1",
  });
  expect(await database.write(db => find.all(db, {name: 'b'}))).toEqual([]);
  expect(build).toHaveBeenCalledTimes(1);

  const other = await openSqlite(':memory:');
  await insert.run(other.db, {name: 'a', value: 'other'});
  expect(await find.first(other.db, {name: 'a'})).toEqual({value: 'other'});
  await other.close();
});

test('an update changes the fields given, and leaves an undefined one alone', async () => {
  const update = prepared((db, {of, ...fields}) =>
    db
      .updateTable('settings')
      .set(fields)
      .where('name', '=', of)
      .returningAll(),
  );
  await insert.run(database.db, {name: 'a', value: 'one'});
  expect(
    await update.first(database.db, {of: 'a', name: 'b', value: 'two'}),
  ).toEqual({name: 'b', value: 'two'});
  expect(
    await update.first(database.db, {of: 'b', name: 'c', value: undefined}),
  ).toEqual({name: 'c', value: 'two'});
});
