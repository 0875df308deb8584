import {
  canValidate,
  dayAt,
  daysLeft,
  isBehindPace,
} from '@workout-partner/domain';
import {useConnection} from '../../hooks/useConnection';
import {useHome} from '../../hooks/useHome';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useNudgeMutation} from '../../services/duos.api';
import {errorMessage} from '../../services/errors';
import {selectFeedRows} from '../../services/feed/feedRows';
import type {SessionRow} from '../../services/feed/feedRows';
import {showToast} from '../../utils/toast';
import {outboxWording} from './homeWording';
import {useHomeOffers} from './useHomeOffers';

/** Null for the moment between a duo's end and the navigator leaving Home. */
export const useHomeScreen = () => {
  const {home, me, partner, pro, refresh} = useHome();
  const {offline} = useConnection();
  const outbox = useAppSelector(state => state.outbox);
  const rows = useAppSelector(selectFeedRows);
  const now = useNow();
  const [sendNudge, nudging] = useNudgeMutation();
  useHomeOffers(home, offline);

  if (!home?.duo?.activatedAt || !home.week || !me || !partner) {
    return null;
  }
  const {timezone, activatedAt} = home.duo;
  return {
    ...home,
    duo: home.duo,
    week: home.week,
    me,
    partner,
    pro,
    now,
    offline,
    refresh,
    today: dayAt(now, timezone),
    daysLeft: daysLeft(now, timezone),
    unsent: outboxWording(outbox, offline),
    toValidate: rows.filter(
      (row): row is SessionRow =>
        row.type === 'session' && canValidate(row, me.id),
    ),
    partnerBehind: isBehindPace(partner, {timezone, activatedAt}, now),
    nudging: nudging.isLoading,
    nudge: () =>
      sendNudge()
        .unwrap()
        .then(
          () => showToast(`Nudge sent to ${partner.displayName}`, 'success'),
          error => showToast(errorMessage(error), 'error'),
        ),
  };
};

export type HomeView = NonNullable<ReturnType<typeof useHomeScreen>>;
