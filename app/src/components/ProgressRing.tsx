import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {sizes} from '../utils/sizes';
import {usePalette} from '../utils/theme';
import {Txt} from './Txt';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In a view box of 100.
const CENTRE = {cx: 50, cy: 50};
const TRACK = {...CENTRE, r: 39.5, strokeWidth: 12, fill: 'none'};
const CORE_RADIUS = 31;
const LENGTH = 2 * Math.PI * TRACK.r;

interface ProgressRingProps {
  /** Whose ring it is, as a screen reader says it. */
  name: string;
  who: 'me' | 'partner';
  done: number;
  goal: number;
  size?: number;
}

export const ProgressRing = ({
  name,
  who,
  done,
  goal,
  size = sizes.ring,
}: ProgressRingProps) => {
  const palette = usePalette();
  const filled = useSharedValue(0);

  useEffect(() => {
    filled.value = withTiming(Math.min(done / goal, 1), {
      duration: 800,
      easing: Easing.out(Easing.cubic),
    });
  }, [filled, done, goal]);

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - filled.value),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${done} of ${goal} days`}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={styles.drawing}>
        <Circle {...CENTRE} r={50} fill={palette.raised} />
        <Circle {...TRACK} stroke={palette[who]} strokeOpacity={0.2} />
        <AnimatedCircle
          {...TRACK}
          stroke={palette[who]}
          strokeLinecap="round"
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={arc}
        />
        <Circle {...CENTRE} r={CORE_RADIUS} fill={palette.header} />
      </Svg>
      <Txt
        variant="title"
        colour="onFill"
        allowFontScaling={false}
        style={{fontSize: size * 0.22, lineHeight: size * 0.32}}>
        {done}/{goal}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  // A circle's stroke starts at three o'clock.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
