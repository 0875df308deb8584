import {StyleSheet, View} from 'react-native';
import {
  ConfirmModal,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
} from '../../components';
import {errorMessage} from '../../services/errors';
import type {ScreenProps} from '../../utils/routes';
import {space} from '../../utils/sizes';
import {FeedList} from './FeedList';
import {FeedSkeleton} from './FeedSkeleton';
import {MessageBox} from './MessageBox';
import {NewItemsPill} from './NewItemsPill';
import {partnerName} from './scene';
import {useFeedScreen} from './useFeedScreen';

export const FeedScreen = ({navigation, route}: ScreenProps<'Feed'>) => {
  const {feed, scene, place, offline, modal} = useFeedScreen(
    route.params?.sessionId,
  );
  const logSession = () => navigation.navigate('LogSession');

  const nothingYet = () => {
    if (feed.error) {
      return (
        <ErrorState message={errorMessage(feed.error)} onRetry={feed.refresh} />
      );
    }
    if (feed.isLoading) {
      return <FeedSkeleton />;
    }
    return feed.olderNeedsPro ? null : (
      <EmptyState
        icon="camera-outline"
        title="No sessions yet — log your first."
        message={`${partnerName(scene.partner)} will see it straight away.`}
        action={{label: 'Log session', onPress: logSession}}
      />
    );
  };

  return (
    <Screen
      title="Feed"
      layout="fixed"
      offline={offline}
      action={
        <IconButton
          icon="camera-plus-outline"
          label="New session"
          colour="onFill"
          onPress={logSession}
        />
      }>
      <View style={styles.fill}>
        <FeedList
          {...place.listProps}
          scene={scene}
          paging={feed}
          onRefresh={feed.refresh}
          ListEmptyComponent={nothingYet()}
          contentContainerStyle={styles.content}
        />
        {place.heldCount > 0 && (
          <NewItemsPill count={place.heldCount} onPress={place.showNewest} />
        )}
      </View>
      <MessageBox />
      <ConfirmModal {...modal} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  // The message box, not the list, stays clear of the tab bar.
  content: {paddingBottom: space.md},
});
