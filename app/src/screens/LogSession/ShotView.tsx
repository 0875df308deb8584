import {StyleSheet} from 'react-native';
import {Tappable} from '../../components';
import type {Shot} from '../../services/camera/captureSequence';
import {grown, insetIn} from '../../services/camera/framing';
import type {Size} from '../../services/camera/imaging.types';
import {PictureView} from '../../services/camera/PictureView';
import {usePalette} from '../../utils/theme';

/** Where the inset is drawn on screen: the same place as in the saved photo. */
export const insetStyle = (frame: Size, backgroundColor: string) => {
  const {rect, border} = insetIn(frame);
  const {x, y, width, height} = grown(rect, border);
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    padding: border,
    backgroundColor,
  } as const;
};

interface ShotViewProps {
  shot: Shot;
  frame: Size;
  onSwap?: () => void;
}

export const ShotView = ({shot, frame, onSwap}: ShotViewProps) => {
  const palette = usePalette();
  return (
    <>
      <PictureView
        picture={shot.main}
        label="Your photo"
        style={StyleSheet.absoluteFill}
      />
      {shot.inset && (
        // A shortcut for fingers: the Swap button does the same.
        <Tappable
          aria-hidden
          onPress={onSwap}
          style={[insetStyle(frame, palette.onFill), styles.anySize]}>
          <PictureView
            picture={shot.inset}
            label="Small picture"
            style={styles.fill}
          />
        </Tappable>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  anySize: {minWidth: 0, minHeight: 0},
  fill: {flex: 1},
});
