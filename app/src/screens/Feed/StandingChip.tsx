import {StyleSheet, View} from 'react-native';
import {Icon, Txt} from '../../components';
import type {SessionRow} from '../../services/feed/feedRows';
import {radius, sizes, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {standingOf} from './standing';

interface StandingChipProps {
  session: SessionRow;
}

export const StandingChip = ({session}: StandingChipProps) => {
  const {label, icon, colour} = standingOf(session);
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon name={icon} size={sizes.smallIcon} colour={colour} />
      <Txt variant="label" colour={colour} fitted>
        {label}
      </Txt>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.xs,
      paddingLeft: space.sm,
      paddingRight: space.md,
      borderRadius: radius.pill,
      backgroundColor: palette.card,
    },
  }),
);
