import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {FITTED, settle, zoomAt} from './zoom';
import type {Size, Zoom} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
/** A flick carries the photo on for as far as it would go in this time. */
const FLICK_SECONDS = 0.1;

/** Pinch, drag and double tap. Dragging a fitted photo down dismisses it. */
export const useZoom = (photo: Size, frame: Size, onDismiss: () => void) => {
  const scale = useSharedValue(FITTED.scale);
  const x = useSharedValue(FITTED.x);
  const y = useSharedValue(FITTED.y);
  const pinched = useSharedValue(false);

  const current = (): Zoom => {
    'worklet';
    return {scale: scale.get(), x: x.get(), y: y.get()};
  };

  const glideTo = (zoom: Zoom) => {
    'worklet';
    const settled = settle(zoom, photo, frame);
    scale.set(withTiming(settled.scale));
    x.set(withTiming(settled.x));
    y.set(withTiming(settled.y));
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const zoom = zoomAt(
        current(),
        scaleChange,
        {x: focalX, y: focalY},
        frame,
      );
      pinched.set(true);
      scale.set(zoom.scale);
      x.set(zoom.x);
      y.set(zoom.y);
    },
    onDeactivate: () => {
      'worklet';
      glideTo(current());
    },
  });

  const drag = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      pinched.set(false);
    },
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      const flicked = {
        scale: scale.get(),
        x: x.get() + velocityX * FLICK_SECONDS,
        y: y.get() + velocityY * FLICK_SECONDS,
      };
      if (
        !pinched.get() &&
        flicked.scale === 1 &&
        flicked.y > DISMISS_DISTANCE
      ) {
        scheduleOnRN(onDismiss);
      } else {
        glideTo(pinched.get() ? current() : flicked);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: tap => {
      'worklet';
      glideTo(
        scale.get() > 1 ? FITTED : zoomAt(FITTED, DOUBLE_TAP_SCALE, tap, frame),
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [
        {translateX: x.get()},
        {translateY: y.get()},
        {scale: scale.get()},
      ],
    })),
  };
};
