import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {buyPro, restorePro} from '../../core/purchases';
import type {PurchaseOutcome} from '../../core/purchases';
import {useHome} from '../../hooks/useHome';
import {useAppSelector} from '../../hooks/useStore';
import type {Product} from '../../services/device/billingService.types';
import {errorMessage} from '../../services/errors';
import {selectSubscription} from '../../services/home/selectSubscription';
import {useProductsQuery} from '../../services/products.api';
import {showToast} from '../../utils/toast';

type Step = 'buy' | 'restore';

export const usePaywall = (close: () => void) => {
  const {home, partner} = useHome();
  const payerId = useAppSelector(selectSubscription)?.payerUserId;
  const plans = useProductsQuery(undefined, {skip: !!payerId});
  const focused = useIsFocused();
  const [openedFree] = useState(!payerId);
  const [last, setLast] = useState<{
    step: Step;
    outcome: PurchaseOutcome | null;
  } | null>(null);

  // Also when an approval, or the partner's purchase, comes while this is open.
  useEffect(() => {
    if (openedFree && payerId && focused) {
      showToast('Pro is unlocked', 'success');
      close();
    }
  }, [openedFree, payerId, focused, close]);

  const take = async (step: Step, work: () => Promise<PurchaseOutcome>) => {
    setLast({step, outcome: null});
    setLast({step, outcome: await work()});
  };

  const outcomeOf = (step: Step) => (last?.step === step ? last.outcome : null);

  return {
    /** Who pays already, in words; null while nobody does. */
    payer: payerId
      ? payerId === home?.me.id
        ? 'you'
        : (partner?.displayName ?? 'your partner')
      : null,
    products: plans.data,
    error:
      plans.isError && !plans.isFetching ? errorMessage(plans.error) : null,
    reload: plans.refetch,
    busy: last?.outcome === null ? last.step : null,
    bought: outcomeOf('buy'),
    restored: outcomeOf('restore'),
    buy: ({id}: Product) => take('buy', () => buyPro(id)),
    restore: () => take('restore', restorePro),
  };
};
