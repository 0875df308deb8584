import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {PhotoView, Tappable} from '../../components';
import {usePhoto} from '../../hooks/usePhoto';
import type {SessionRow} from '../../services/feed/feedRows';
import {photoShape} from '../../utils/photoShape';
import type {ScreenProps} from '../../utils/routes';
import {space} from '../../utils/sizes';
import {StandingChip} from './StandingChip';
import {UploadBar} from './UploadBar';

interface SessionPhotoProps {
  session: SessionRow;
  label: string;
}

/** A card crops what is taller or wider than this; the viewer shows it whole. */
const SHAPES = {tallest: 2 / 3, widest: 2};

export const SessionPhoto = ({session, label}: SessionPhotoProps) => {
  const navigation = useNavigation<ScreenProps<'Feed'>['navigation']>();
  const {uri, failed, retry} = usePhoto(session.photoKey);
  const photo = (
    <PhotoView
      uri={uri}
      label={label}
      thumbHash={session.thumbHash}
      aspectRatio={Math.min(
        Math.max(photoShape(session), SHAPES.tallest),
        SHAPES.widest,
      )}
      failed={failed}
      onRetry={retry}
    />
  );
  return (
    <View>
      {/* VoiceOver cannot reach "Retry photo" inside another button. */}
      {failed ? (
        photo
      ) : (
        <Tappable
          aria-label={`Open ${label}`}
          onPress={() => navigation.navigate('PhotoViewer', {session, label})}>
          {photo}
        </Tappable>
      )}
      <View style={styles.corner}>
        <StandingChip session={session} />
        {session.pending && <UploadBar sessionId={session.id} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.md,
    top: space.md,
    gap: space.xs,
    pointerEvents: 'none',
  },
});
