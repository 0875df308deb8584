import {daysOf, formatDay, weekOf} from '@workout-partner/domain';
import type {Day, Member} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Txt} from '../../components';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';

interface WeekStripProps {
  today: Day;
  me: Member;
  partner: Member;
}

/** Who trained on which day. */
export const WeekStrip = ({today, me, partner}: WeekStripProps) => {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {daysOf(weekOf(today)).map(day => {
        const mine = me.days.includes(day);
        const theirs = partner.days.includes(day);
        const trained = [mine && 'you', theirs && partner.displayName]
          .filter(Boolean)
          .join(' and ');
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatDay(day, 'dddd')}: ${trained ? `${trained} trained` : 'no session'}`}
            style={[styles.day, day === today && styles.today]}>
            <Txt
              variant="label"
              colour={day === today ? 'link' : 'muted'}
              fitted>
              {formatDay(day, 'dd')}
            </Txt>
            <View style={styles.dots}>
              <View style={[styles.dot, mine && styles.mine]} />
              <View style={[styles.dot, theirs && styles.theirs]} />
            </View>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    strip: {flexDirection: 'row', marginHorizontal: -space.sm},
    day: {
      flex: 1,
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.sm,
      borderRadius: radius.tile,
    },
    today: {backgroundColor: palette.tint},
    dots: {flexDirection: 'row', gap: 2},
    dot: {
      width: space.md,
      height: space.md,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: palette.line,
    },
    mine: {borderColor: palette.me, backgroundColor: palette.me},
    theirs: {borderColor: palette.partner, backgroundColor: palette.partner},
  }),
);
