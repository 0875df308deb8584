import {useIsFocused} from '@react-navigation/native';
import type {Home} from '@workout-partner/domain';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {navigateWhenReady} from '../../services/navigation';
import {preferencesChanged} from '../../services/preferences.slice';

/**
 * Opens Forfeit Setup once for a new duo, and Week Summary once after a close.
 * Both wait until Home is showing, so that neither interrupts logging a session.
 */
export const useHomeOffers = (home: Home | null, offline: boolean): void => {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const offeredFor = useAppSelector(
    state => state.preferences.forfeitOfferedFor,
  );
  const seenWeek = useAppSelector(
    state => state.preferences.lastSeenSummaryWeek,
  );
  const duoId = home?.duo?.id;
  const closedWeek = home?.lastClosedWeek;
  const agreed = !!(home?.forfeits.current ?? home?.forfeits.next);

  useEffect(() => {
    if (!focused || offline || !duoId) {
      return;
    }
    if (closedWeek && closedWeek !== seenWeek) {
      navigateWhenReady('WeekSummary', {isoWeek: closedWeek});
      dispatch(preferencesChanged({lastSeenSummaryWeek: closedWeek}));
    } else if (!closedWeek && !agreed && duoId !== offeredFor) {
      navigateWhenReady('ForfeitSetup');
      dispatch(preferencesChanged({forfeitOfferedFor: duoId}));
    }
  }, [
    dispatch,
    focused,
    offline,
    duoId,
    closedWeek,
    agreed,
    seenWeek,
    offeredFor,
  ]);
};
