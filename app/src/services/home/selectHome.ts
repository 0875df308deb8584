import {createSelector} from '@reduxjs/toolkit';
import {isPro, rollOver} from '@workout-partner/domain';
import type {Home, Session} from '@workout-partner/domain';
import type {RootState} from '../../core/createStore';

const selectRolledOver = createSelector(
  [(state: RootState) => state.home.answer, (state: RootState) => state.now],
  (answer, now) => answer && rollOver(answer, now),
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

const selectPartnerPhoto = ({
  home,
  feed,
  userId,
}: RootState): Session | null => {
  const inFeed = feed.items.find(
    (item): item is Session =>
      item.type === 'session' &&
      item.userId !== userId &&
      item.photoKey !== null,
  );
  const answered = home.answer?.partnerPhoto;
  const standing =
    answered && !feed.removed.includes(answered.id) ? answered : null;
  return inFeed && inFeed.position >= (standing?.position ?? 0)
    ? inFeed
    : standing;
};

/** Home as it stands: the last answer, moved on by the clock and by the events since. */
export const selectHome = createSelector(
  [
    selectRolledOver,
    (state: RootState) => state.home.rings,
    selectPartnerPhoto,
  ],
  (home, rings, partnerPhoto): Home | null =>
    home && {
      ...home,
      members:
        rings && rings.isoWeek === home.week?.isoWeek
          ? rings.members
          : home.members,
      partnerPhoto,
    },
);

export const selectPro = ({home, now}: RootState): boolean =>
  isPro(home.answer?.duo, now);
