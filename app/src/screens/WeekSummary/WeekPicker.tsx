import type {IsoWeek} from '@workout-partner/domain';
import {StyleSheet} from 'react-native';
import {Card, IconButton, Txt} from '../../components';
import {weekWording} from '../../utils/dateWording';
import {space} from '../../utils/sizes';

interface WeekPickerProps {
  isoWeek: IsoWeek;
  earlier: IsoWeek | null;
  later: IsoWeek | null;
  onPick: (week: IsoWeek) => void;
}

export const WeekPicker = ({
  isoWeek,
  earlier,
  later,
  onPick,
}: WeekPickerProps) => (
  <Card style={styles.row}>
    <IconButton
      icon="chevron-left"
      label="Earlier week"
      disabled={!earlier}
      onPress={() => earlier && onPick(earlier)}
    />
    <Txt aria-live="polite" variant="heading" centred style={styles.week}>
      {weekWording(isoWeek)}
    </Txt>
    <IconButton
      icon="chevron-right"
      label="Later week"
      disabled={!later}
      onPress={() => later && onPick(later)}
    />
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: space.xs},
  week: {flex: 1},
});
