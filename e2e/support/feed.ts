import {randomUUID} from 'node:crypto';
import type {Account} from './account';
import type {Phone} from './phone';

/** The feed's rows that are mounted, or those that hold `text`. */
export const rowsOn = (phone: Phone, text?: string | RegExp) =>
  phone.page.getByRole('article').filter({hasText: text});

export const listOn = (phone: Phone) =>
  phone.page.getByTestId('feed').filter({visible: true});

export const scrollFeed = (phone: Phone, pixels: number) =>
  listOn(phone).evaluate((list, by) => {
    list.scrollTop += by;
  }, pixels);

export const sendMessages = async (account: Account, ...texts: string[]) => {
  const {duo} = await account.home();
  for (const text of texts) {
    await account.call('POST', '/messages', {
      id: randomUUID(),
      duoId: duo?.id,
      text,
    });
  }
};

/** "Note 1" to "Note `count`". */
export const notes = (count: number) =>
  Array.from({length: count}, (_, index) => `Note ${index + 1}`);
