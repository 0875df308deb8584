import type {Account} from './account';
import type {Phone} from './phone';

export const buyMonthly = (payer: Account) =>
  payer.call('POST', '/subscription', {transaction: 'local:monthly'});

/** What the preview keeps in place of something that iOS holds outside the app. */
export const kept = async <Value>(
  phone: Phone,
  name: 'widget' | 'geofences' | 'notifications',
): Promise<Value | null> =>
  JSON.parse(
    (await phone.page.evaluate<string | null>(
      `localStorage.getItem('${phone.name}:${name}')`,
    )) ?? 'null',
  );
