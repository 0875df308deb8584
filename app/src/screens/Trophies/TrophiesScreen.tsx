import {TROPHY_KINDS} from '@workout-partner/domain';
import {
  Card,
  ErrorState,
  PillButton,
  Screen,
  Skeleton,
  TileGrid,
  Txt,
} from '../../components';
import type {ScreenProps} from '../../utils/routes';
import {sizes} from '../../utils/sizes';
import {useTrophies} from './useTrophies';

export const TrophiesScreen = ({navigation}: ScreenProps<'Trophies'>) => {
  const {pro, tiles, error, offline, refresh} = useTrophies();
  const earned = tiles?.filter(tile => !tile.locked).length;
  return (
    <Screen title="Trophies" offline={offline} onRefresh={refresh}>
      {!pro && (
        <Card title="Trophies are part of Pro">
          <Txt colour="muted">
            You earn them all the same, and they will be waiting here.
          </Txt>
          <PillButton
            label="Unlock with Pro"
            onPress={() => navigation.navigate('Paywall')}
          />
        </Card>
      )}
      {tiles ? (
        <Card
          title={
            pro ? `${earned} of ${TROPHY_KINDS.length} earned` : undefined
          }>
          <TileGrid tiles={tiles} />
        </Card>
      ) : error ? (
        <ErrorState message={error} onRetry={refresh} />
      ) : (
        <Card>
          <Skeleton blocks={[sizes.ring, sizes.ring, sizes.ring]} />
        </Card>
      )}
    </Screen>
  );
};
