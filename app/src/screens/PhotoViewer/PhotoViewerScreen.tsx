import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, PhotoView} from '../../components';
import {usePhoto} from '../../hooks/usePhoto';
import {useAppSelector} from '../../hooks/useStore';
import {photoShape} from '../../utils/photoShape';
import type {ScreenProps} from '../../utils/routes';
import {space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {showToast} from '../../utils/toast';
import {ZoomablePhoto} from './ZoomablePhoto';

export const PhotoViewerScreen = ({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {session, label} = route.params;
  const {uri, failed, retry} = usePhoto(session.photoKey);
  const deleted = useAppSelector(state =>
    state.feed.removed.includes(session.id),
  );

  useEffect(() => {
    if (deleted) {
      showToast('That session was deleted');
      navigation.goBack();
    }
  }, [deleted, navigation]);

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      <ZoomablePhoto
        aspectRatio={photoShape(session)}
        onDismiss={() => navigation.goBack()}>
        <PhotoView
          uri={uri}
          label={label}
          thumbHash={session.thumbHash}
          failed={failed}
          onRetry={retry}
          style={styles.photo}
        />
      </ZoomablePhoto>
      <View style={[styles.close, {top: top + space.xs}]}>
        <IconButton
          icon="close"
          label="Close"
          colour="onFill"
          fill="scrim"
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: palette.black},
    photo: {flex: 1},
    close: {position: 'absolute', left: space.sm},
  }),
);
