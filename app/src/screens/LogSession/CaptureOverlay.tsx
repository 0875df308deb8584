import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {PillButton, Txt} from '../../components';
import type {Size} from '../../services/camera/imaging.types';
import {PictureView} from '../../services/camera/PictureView';
import type {CaptureControls} from '../../services/camera/useCapture';
import {radius, space} from '../../utils/sizes';
import {themedStyles, usePalette} from '../../utils/theme';
import {captureCue} from './captureWording';
import {insetStyle} from './ShotView';

interface CaptureOverlayProps {
  camera: CaptureControls;
  frame: Size;
}

/** Drawn over the live picture: the shutter's blink, the first of two pictures, the countdown and any trouble. */
export const CaptureOverlay = ({camera, frame}: CaptureOverlayProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const {capture, status} = camera;
  const cue = captureCue(camera);
  const stuck =
    capture.step === 'aiming' &&
    (status === 'failed' || status === 'interrupted');

  useEffect(() => {
    if (cue) {
      AccessibilityInfo.announceForAccessibility(cue);
    }
  }, [cue]);

  return (
    <View
      style={[
        styles.overlay,
        (capture.step === 'shooting' || stuck) && styles.dimmed,
      ]}>
      {'shot' in capture && (
        <View style={insetStyle(frame, palette.onFill)}>
          <PictureView
            picture={capture.shot.main}
            label="First picture"
            style={styles.fill}
          />
        </View>
      )}
      {capture.step === 'countdown' && (
        <View aria-hidden style={styles.cue}>
          <Txt variant="display" colour="onFill" fitted>
            {capture.count}
          </Txt>
        </View>
      )}
      {!!cue && status !== 'waiting' && (
        <View role="alert" style={styles.cue}>
          <Txt variant="strong" colour="onFill" centred fitted>
            {cue}
          </Txt>
        </View>
      )}
      {stuck && (
        <PillButton
          label="Restart camera"
          size="small"
          onPress={camera.restart}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    overlay: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: space.sm,
      padding: space.md,
      pointerEvents: 'box-none',
    },
    dimmed: {backgroundColor: palette.scrim},
    fill: {flex: 1},
    cue: {
      paddingVertical: space.sm,
      paddingHorizontal: space.lg,
      borderRadius: radius.header,
      backgroundColor: palette.scrim,
    },
  }),
);
