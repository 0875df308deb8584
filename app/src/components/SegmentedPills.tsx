import {StyleSheet, View} from 'react-native';
import {radius, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface SegmentedPillsProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; disabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedPills = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedPillsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <Txt
              variant="strong"
              colour={chosen ? 'onFill' : 'muted'}
              centred
              fitted>
              {option.label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.pill,
      backgroundColor: palette.well,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      borderRadius: radius.pill,
    },
    chosen: {backgroundColor: palette.action},
  }),
);
