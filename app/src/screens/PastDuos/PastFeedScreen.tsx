import {StyleSheet, View} from 'react-native';
import {
  Card,
  ConfirmModal,
  EmptyState,
  ErrorState,
  LinkRow,
  Screen,
  Txt,
} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {errorMessage} from '../../services/errors';
import {weekWording} from '../../utils/dateWording';
import {plural} from '../../utils/plural';
import type {ScreenProps} from '../../utils/routes';
import {space} from '../../utils/sizes';
import {FeedList} from '../Feed/FeedList';
import {FeedSkeleton} from '../Feed/FeedSkeleton';
import {partnerName} from '../Feed/scene';
import {spanWording} from './pastDuoWording';
import {usePastFeed} from './usePastFeed';

export const PastFeedScreen = ({
  navigation,
  route,
}: ScreenProps<'PastFeed'>) => {
  const {duo} = route.params;
  const {lastClosedWeek} = duo;
  const {rows, scene, paging, error, refresh, modal} = usePastFeed(duo);
  const {offline} = useConnection();

  const about = (
    <Card style={styles.about}>
      <View>
        <Txt role="heading" variant="heading">
          {partnerName(scene.partner)}
        </Txt>
        <Txt variant="caption" colour="muted">
          {spanWording(duo)}
        </Txt>
        {duo.bestStreak > 0 && (
          <Txt variant="caption" colour="muted">
            Best streak: {plural(duo.bestStreak, 'week')}
          </Txt>
        )}
      </View>
      <Txt>
        This history is read-only. You can still delete your own sessions.
      </Txt>
      {lastClosedWeek && (
        <LinkRow
          icon="calendar-check"
          title="Last week together"
          detail={weekWording(lastClosedWeek)}
          onPress={() =>
            navigation.navigate('WeekSummary', {
              isoWeek: lastClosedWeek,
              duoId: duo.id,
            })
          }
        />
      )}
    </Card>
  );

  const nothingYet = () => {
    if (!rows) {
      return error ? (
        <ErrorState message={errorMessage(error)} onRetry={refresh} />
      ) : (
        <FeedSkeleton />
      );
    }
    return paging.olderNeedsPro ? null : (
      <EmptyState icon="history" title="This duo left no sessions" />
    );
  };

  return (
    <Screen
      title="Past duo"
      layout="fixed"
      onBack={navigation.goBack}
      offline={offline && !!rows}>
      <FeedList
        rows={rows ?? []}
        scene={scene}
        paging={paging}
        onRefresh={refresh}
        ListHeaderComponent={about}
        ListEmptyComponent={nothingYet()}
      />
      <ConfirmModal {...modal} />
    </Screen>
  );
};

const styles = StyleSheet.create({about: {marginBottom: space.lg}});
