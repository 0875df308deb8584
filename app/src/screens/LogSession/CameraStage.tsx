import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import type {CaptureControls} from '../../services/camera/useCapture';
import {Viewfinder} from '../../services/camera/Viewfinder';
import {space} from '../../utils/sizes';
import {CaptureOverlay} from './CaptureOverlay';
import {Frame} from './Frame';
import {ShotView} from './ShotView';

interface CameraStageProps {
  camera: CaptureControls;
  locked: boolean;
}

/** The live picture, then the shot in the same frame. The viewfinder stays mounted, so a retake starts quickly. */
export const CameraStage = ({camera, locked}: CameraStageProps) => {
  const {capture} = camera;
  const shot = capture.step === 'review' ? capture.shot : null;
  return (
    <Frame
      beside={
        shot?.inset && (
          <View style={styles.swap}>
            <IconButton
              icon="swap-horizontal"
              label="Swap"
              fill="tint"
              disabled={locked}
              onPress={camera.swap}
            />
          </View>
        )
      }>
      {frame => (
        <>
          <View
            style={[StyleSheet.absoluteFill, shot && styles.hidden]}
            aria-hidden={!!shot}>
            <Viewfinder key={camera.mount} {...camera.viewfinder} />
          </View>
          {shot ? (
            <ShotView
              shot={shot}
              frame={frame}
              onSwap={locked ? undefined : camera.swap}
            />
          ) : (
            <CaptureOverlay camera={camera} frame={frame} />
          )}
        </>
      )}
    </Frame>
  );
};

const styles = StyleSheet.create({
  hidden: {opacity: 0},
  swap: {position: 'absolute', right: space.md, bottom: space.sm},
});
