import type {KeyValueStorage} from '../device/storage.types';
import type {OutboxItem} from './outbox.types';

// One record an item, so that no write depends on a read: a slow or failed read cannot wipe the
// queue, and a damaged record harms no other.
const FORMAT = 1;
const KEY = /^outbox\/([^/]+)\/(.+)$/;

const keyOf = (userId: string, id: string) => `outbox/${userId}/${id}`;

/** Every user's records, readable or not. */
export const listRecords = async (storage: KeyValueStorage) =>
  (await storage.getAllKeys()).flatMap(key => {
    const [, userId, id] = KEY.exec(key) ?? [];
    return userId && id ? [{userId, id}] : [];
  });

const decode = (text: string): OutboxItem => {
  const {format, item} = JSON.parse(text);
  if (format !== FORMAT) {
    throw new Error(`An outbox record has format ${format}, not ${FORMAT}`);
  }
  return item;
};

export const openRecords = (storage: KeyValueStorage, userId: string) => {
  const ids = async () =>
    (await listRecords(storage))
      .filter(record => record.userId === userId)
      .map(record => record.id);
  const remove = (id: string) => storage.removeItem(keyOf(userId, id));

  return {
    /** Rejects when storage does. A record that this version cannot understand is reported and left as it is. */
    async readAll(report: (error: unknown) => void): Promise<OutboxItem[]> {
      const texts = await Promise.all(
        (await ids()).map(id => storage.getItem(keyOf(userId, id))),
      );
      return texts.flatMap(text => {
        try {
          return text === null ? [] : [decode(text)];
        } catch (error) {
          report(error);
          return [];
        }
      });
    },
    write: (item: OutboxItem) =>
      storage.setItem(
        keyOf(userId, item.id),
        JSON.stringify({format: FORMAT, item}),
      ),
    remove,
    removeAll: async () => Promise.all((await ids()).map(remove)),
  };
};
