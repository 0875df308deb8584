import {unlockingSubscription} from '@workout-partner/domain';
import type {Subscription} from '@workout-partner/domain';
import type {RootState} from '../../core/createStore';

/** The member's or the partner's running subscription. Unlike the duo's Pro, it is there between duos too. */
export const selectSubscription = ({
  home,
  now,
}: RootState): Subscription | null =>
  unlockingSubscription(home.answer?.subscriptions ?? [], now);
