import {TROPHIES, TROPHY_KINDS} from '@workout-partner/domain';
import {Card, TileGrid} from '../../components';
import type {Week} from './summaryWording';

interface NewTrophiesCardProps {
  week: Week;
}

export const NewTrophiesCard = ({
  week: {trophies, mine, theirs},
}: NewTrophiesCardProps) => {
  const tiles = TROPHY_KINDS.flatMap(kind => {
    const earners = [{...mine, displayName: 'You'}, theirs].filter(({userId}) =>
      trophies.some(trophy => trophy.kind === kind && trophy.userId === userId),
    );
    const detail = earners.length > 1 ? 'Both of you' : earners[0]?.displayName;
    return earners.length > 0
      ? {icon: 'trophy' as const, label: TROPHIES[kind].title, detail}
      : [];
  });
  return (
    <Card title="New trophies">
      <TileGrid tiles={tiles} />
    </Card>
  );
};
