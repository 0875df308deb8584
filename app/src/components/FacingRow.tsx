import {StyleSheet, View} from 'react-native';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Txt} from './Txt';

interface Half {
  title: string;
  value: string;
}

interface FacingRowProps {
  mine: Half;
  theirs: Half;
}

/** Me against my partner. It sits directly in a padded Card, and reaches out to its edges. */
export const FacingRow = ({mine, theirs}: FacingRowProps) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={[styles.half, styles.mine]}>
        <Txt
          variant="caption"
          colour="onFill"
          numberOfLines={1}
          style={styles.inward}>
          {mine.title}
        </Txt>
        <Txt variant="strong" colour="onFill" style={styles.inward}>
          {mine.value}
        </Txt>
      </View>
      <View accessible style={[styles.half, styles.theirs]}>
        <Txt variant="caption" colour="muted" numberOfLines={1}>
          {theirs.title}
        </Txt>
        <Txt variant="strong" colour="partnerText">
          {theirs.value}
        </Txt>
      </View>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: space.md, marginHorizontal: -space.xl},
    half: {
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.control,
      paddingVertical: space.sm,
    },
    mine: {
      paddingLeft: space.sm,
      paddingRight: space.xl,
      borderTopRightRadius: radius.signIn,
      borderBottomRightRadius: radius.signIn,
      backgroundColor: palette.action,
    },
    theirs: {
      paddingLeft: space.xl,
      paddingRight: space.sm,
      borderTopLeftRadius: radius.signIn,
      borderBottomLeftRadius: radius.signIn,
      backgroundColor: palette.well,
    },
    inward: {textAlign: 'right'},
  }),
);
