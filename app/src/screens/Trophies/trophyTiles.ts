import {TROPHIES, TROPHY_KINDS} from '@workout-partner/domain';
import type {Trophy, TrophyKind} from '@workout-partner/domain';
import type {IconName, Tile} from '../../components';

const ICONS: Record<TrophyKind, IconName> = {
  first_session: 'flag-checkered',
  perfect_week: 'calendar-star',
  streak_4: 'fire',
  streak_12: 'crown',
  sessions_50: 'medal',
  all_honour_validated: 'handshake',
};

/** A tile for every trophy, locked unless it is among those earned. */
export const trophyTiles = (earned: readonly Trophy[]): Tile[] =>
  TROPHY_KINDS.map(kind => ({
    icon: ICONS[kind],
    label: TROPHIES[kind].title,
    detail: TROPHIES[kind].criteria,
    locked: !earned.some(trophy => trophy.kind === kind),
  }));
