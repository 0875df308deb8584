import type {Db} from './database';
import type {Tables} from './tables';

type SettingName = Tables['settings']['name'];

export const readSetting = async (
  db: Db,
  name: SettingName,
): Promise<string | undefined> =>
  (
    await db
      .selectFrom('settings')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst()
  )?.value;

export const saveSetting = async (
  db: Db,
  name: SettingName,
  value: string,
): Promise<void> => {
  await db
    .insertInto('settings')
    .values({name, value})
    .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
    .execute();
};

/** Names this database until it is restored from a backup. */
export const readEpoch = async (db: Db): Promise<string> =>
  (await readSetting(db, 'epoch')) as string;
