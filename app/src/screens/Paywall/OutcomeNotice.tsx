import {Txt} from '../../components';
import type {PurchaseOutcome} from '../../core/purchases';

const FAILURES: Partial<Record<PurchaseOutcome, string>> = {
  offline: "Can't reach the server, so nothing was bought. Try again.",
  storeFailed: "The App Store couldn't complete that. Try again.",
  unconfirmed:
    "Your purchase is safe, but we couldn't confirm it yet. Try again: you won't be charged twice.",
  refused:
    "We couldn't verify your purchase. Try again: you won't be charged twice.",
  taken:
    'This Apple account’s subscription belongs to another member. Sign in as them to use it.',
};

const NEWS: Partial<Record<PurchaseOutcome, string>> = {
  awaitingApproval:
    'Your purchase is waiting for approval. Pro unlocks as soon as it is approved.',
  noSubscription: 'This Apple account has no active subscription.',
};

interface OutcomeNoticeProps {
  outcome: PurchaseOutcome | null;
}

export const OutcomeNotice = ({outcome}: OutcomeNoticeProps) => {
  const text = outcome && (FAILURES[outcome] ?? NEWS[outcome]);
  return text ? (
    <Txt
      role="alert"
      variant="label"
      colour={outcome in FAILURES ? 'danger' : 'text'}
      centred>
      {text}
    </Txt>
  ) : null;
};
