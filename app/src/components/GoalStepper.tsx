import {GOAL} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {plural} from '../utils/plural';
import {radius, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

interface GoalStepperProps {
  value: number;
  onChange: (goal: number) => void;
}

export const GoalStepper = ({value, onChange}: GoalStepperProps) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Txt variant="label" colour="muted" style={styles.label}>
        Weekly goal
      </Txt>
      <View style={styles.track}>
        <IconButton
          icon="minus"
          label="Fewer days"
          fill="action"
          colour="onFill"
          disabled={value <= GOAL.min}
          onPress={() => onChange(value - 1)}
        />
        <Txt aria-live="polite" variant="heading" centred style={styles.value}>
          {plural(value, 'day')} a week
        </Txt>
        <IconButton
          icon="plus"
          label="More days"
          fill="action"
          colour="onFill"
          disabled={value >= GOAL.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    field: {gap: space.xs},
    label: {paddingHorizontal: space.lg},
    track: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: space.xs,
      borderRadius: radius.pill,
      backgroundColor: palette.well,
    },
    value: {flex: 1},
  }),
);
