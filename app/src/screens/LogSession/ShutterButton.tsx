import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon, Tappable, Txt} from '../../components';
import type {CaptureControls} from '../../services/camera/useCapture';
import {radius, sizes, space} from '../../utils/sizes';
import {themedStyles, usePalette} from '../../utils/theme';

interface ShutterButtonProps {
  camera: CaptureControls;
}

/** Drawn like Home's rings. Between two shots its centre counts down to the selfie. */
export const ShutterButton = ({camera}: ShutterButtonProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const {capture, status} = camera;

  if (capture.step === 'aiming') {
    return (
      <Tappable
        aria-label="Take photo"
        disabled={!camera.canShoot}
        onPress={camera.shoot}
        style={styles.ring}>
        <View style={styles.centre}>
          {status === 'starting' ? (
            <ActivityIndicator color={palette.onFill} />
          ) : (
            <Icon name="camera" colour="onFill" />
          )}
        </View>
      </Tappable>
    );
  }
  return (
    <View style={styles.ring}>
      <View style={styles.centre}>
        {capture.step === 'countdown' ? (
          <Txt role="timer" variant="display" colour="onFill" fitted>
            {capture.count}
          </Txt>
        ) : (
          <ActivityIndicator color={palette.onFill} />
        )}
      </View>
    </View>
  );
};

const SIZE = sizes.bigControl + space.lg;

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    ring: {
      width: SIZE,
      height: SIZE,
      padding: space.xs,
      borderWidth: space.xs + 2,
      borderColor: palette.me,
      borderRadius: radius.pill,
    },
    centre: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: palette.header,
    },
  }),
);
