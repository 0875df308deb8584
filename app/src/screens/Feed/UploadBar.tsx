import {StyleSheet, View} from 'react-native';
import {useUploadProgress} from '../../hooks/useUploadProgress';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';

interface UploadBarProps {
  sessionId: string;
}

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

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    track: {
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: palette.card,
    },
    done: {
      height: space.sm,
      borderRadius: radius.pill,
      backgroundColor: palette.link,
    },
  }),
);
