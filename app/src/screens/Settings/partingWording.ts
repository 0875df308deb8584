import {plural} from '../../utils/plural';

export type Parting = 'leave' | 'signOut' | 'delete';

interface Circumstances {
  /** Null without a complete duo. */
  partnerName: string | null;
  paying: boolean;
  /** Sessions, messages and reactions still on this phone. */
  unsent: number;
}

const BILLING_CONTINUES =
  'Apple keeps billing you for Pro until you cancel it in your Apple account.';

const paragraphs = (...texts: (string | false | null)[]) =>
  texts.filter(Boolean).join('\n\n');

/** What a member has to know before leaving the duo, signing out or deleting the account. */
export const partingWording = (
  parting: Parting,
  {partnerName, paying, unsent}: Circumstances,
) => {
  const unsentItems = unsent > 0 && `You have ${plural(unsent, 'unsent item')}`;
  const them = unsent === 1 ? 'it' : 'them';
  switch (parting) {
    case 'leave':
      return {
        title: 'Leave this duo?',
        confirmLabel: 'Yes, leave',
        message: paragraphs(
          `The duo ends for ${partnerName ?? 'your partner'} too, with its streak, and this week no longer counts. You both keep the history to read.`,
          unsentItems &&
            `${unsentItems}. If you leave now, nobody receives ${them}.`,
          paying && BILLING_CONTINUES,
        ),
      };
    case 'signOut':
      return {
        title: 'Sign out?',
        confirmLabel: 'Yes, sign out',
        message: paragraphs(
          'This phone stops getting your notifications. Your duo and its history stay as they are.',
          unsentItems &&
            `${unsentItems}. This phone keeps ${them}, and sends ${them} only when you sign in here again.`,
        ),
      };
    case 'delete':
      return {
        title: 'Delete your account?',
        confirmLabel: 'Yes, delete everything',
        message: paragraphs(
          'Your name, photos, messages, places and trophies are erased. This cannot be undone.',
          partnerName && `Your duo with ${partnerName} ends.`,
          unsentItems && `${unsentItems}, which will be erased too.`,
          paying && BILLING_CONTINUES,
        ),
      };
  }
};
