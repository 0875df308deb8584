import {StyleSheet, View} from 'react-native';
import {useUploadProgress} from '../../hooks/useUploadProgress';
import {space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';

interface UploadBarProps {
  sessionId: string;
}

/** Lies over the photo's lower edge, so that the card keeps its height when it goes. */
export const UploadBar = ({sessionId}: UploadBarProps) => {
  const styles = useStyles();
  const fraction = useUploadProgress(sessionId);
  if (fraction === null) {
    return null;
  }
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
};

const HEIGHT = 1.5 * space.xs;

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    track: {height: HEIGHT, marginTop: -HEIGHT, backgroundColor: palette.scrim},
    done: {height: HEIGHT, backgroundColor: palette.me},
  }),
);
