import {FREE_HISTORY_WEEKS} from '@workout-partner/domain';
import {
  Card,
  EmptyState,
  ErrorState,
  PillButton,
  Screen,
  Skeleton,
  Txt,
} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import type {ScreenProps} from '../../utils/routes';
import {sizes} from '../../utils/sizes';
import {NewTrophiesCard} from './NewTrophiesCard';
import {OwedCard} from './OwedCard';
import {ResultsCard} from './ResultsCard';
import {StickerCard} from './StickerCard';
import {useWeekSummary} from './useWeekSummary';
import {WeekPicker} from './WeekPicker';

export const WeekSummaryScreen = ({
  navigation,
  route,
}: ScreenProps<'WeekSummary'>) => {
  const {offline} = useConnection();
  const {week, locked, failure, pro, former, ...summary} = useWeekSummary(
    route.params,
  );
  const openPaywall = () => navigation.navigate('Paywall');
  return (
    <Screen
      title="Week summary"
      offline={offline}
      onBack={navigation.goBack}
      onRefresh={summary.refetch}>
      <WeekPicker
        isoWeek={route.params.isoWeek}
        earlier={summary.earlier}
        later={summary.later}
        onPick={isoWeek => navigation.setParams({isoWeek})}
      />
      {locked && (
        <EmptyState
          icon="lock-outline"
          title="Earlier weeks are in Pro"
          message={`The last ${FREE_HISTORY_WEEKS} weeks are free. Everything before them is kept.`}
          action={{label: 'Unlock with Pro', onPress: openPaywall}}
        />
      )}
      {!locked && !week && failure && (
        <ErrorState message={failure} onRetry={summary.refetch} />
      )}
      {!locked && !week && !failure && (
        <Card>
          <Skeleton
            blocks={[
              sizes.icon,
              sizes.bigControl,
              sizes.bigControl,
              sizes.icon,
            ]}
          />
        </Card>
      )}
      {week && (
        <>
          <ResultsCard week={week} settles={summary.settles} />
          <OwedCard
            week={week}
            marking={summary.marking}
            onMarkDone={former ? undefined : summary.markDone}
          />
          {pro && week.trophies.length > 0 && <NewTrophiesCard week={week} />}
          {pro && <StickerCard week={week} />}
          {!pro && !former && (
            <Card title="Sticker and trophies">
              <Txt colour="muted">
                Pro turns this week into a sticker, and shows the trophies that
                you earned.
              </Txt>
              <PillButton
                label="Share sticker"
                icon="lock"
                kind="secondary"
                onPress={openPaywall}
              />
            </Card>
          )}
        </>
      )}
    </Screen>
  );
};
