import type {Member} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {ProgressRing, Txt} from '../../components';
import {sizes, space} from '../../utils/sizes';

interface FigureProps {
  value: number;
  label: string;
  spoken: string;
}

const Figure = ({value, label, spoken}: FigureProps) => (
  <View accessible aria-label={spoken} style={styles.figure}>
    <Txt variant="title" colour="onFill" allowFontScaling={false}>
      {value}
    </Txt>
    <Txt
      variant="caption"
      colour="onFill"
      allowFontScaling={false}
      numberOfLines={1}>
      {label}
    </Txt>
  </View>
);

interface HeroProps {
  me: Member;
  partner: Member;
  daysLeft: number;
  streakWeeks: number;
}

/** How much of a ring lies on the card beneath. */
export const RING_OVERLAP = sizes.ring * 0.42;

export const Hero = ({me, partner, daysLeft, streakWeeks}: HeroProps) => {
  const left = daysLeft === 1 ? 'day left' : 'days left';
  return (
    <View style={styles.hero}>
      <Figure value={daysLeft} label={left} spoken={`${daysLeft} ${left}`} />
      <View style={styles.rings}>
        <ProgressRing name="You" who="me" done={me.done} goal={me.goal} />
        <ProgressRing
          name={partner.displayName}
          who="partner"
          done={partner.done}
          goal={partner.goal}
        />
      </View>
      <Figure
        value={streakWeeks}
        label="streak"
        spoken={`${streakWeeks}-week streak`}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    zIndex: 1,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    marginBottom: -RING_OVERLAP,
  },
  rings: {flexDirection: 'row', gap: space.xs},
  figure: {flex: 1, alignItems: 'center'},
});
