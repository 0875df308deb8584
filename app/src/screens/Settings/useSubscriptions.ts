import {subscriptionStateAt} from '@workout-partner/domain';
import {useHome} from '../../hooks/useHome';
import {useNow} from '../../hooks/useNow';
import {phoneZone} from '../../services/device/phoneZone';
import {subscriptionWording} from './subscriptionWording';

export const useSubscriptions = () => {
  const {home} = useHome();
  const now = useNow();
  const subscriptions = (home?.subscriptions ?? []).map(subscription => ({
    ...subscriptionWording(subscription, now, phoneZone()),
    mine: subscription.payerUserId === home?.me.id,
    running: subscriptionStateAt(subscription, now) !== 'expired',
  }));
  return {
    subscriptions,
    paying: subscriptions.some(({mine, running}) => running && mine),
    partnerPaying: subscriptions.some(({mine, running}) => running && !mine),
  };
};
