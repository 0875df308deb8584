import type {Day, Member} from '@workout-partner/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, FacingRow, PillButton, Txt} from '../../components';
import {sizes, space} from '../../utils/sizes';
import {Hero, RING_OVERLAP} from './Hero';
import {lastTrainedWording, toGoWording} from './homeWording';
import {WeekStrip} from './WeekStrip';

interface WeekCardProps {
  me: Member;
  partner: Member;
  today: Day;
  daysLeft: number;
  streakWeeks: number;
  onLog: () => void;
  /** What needs attention, right under the main button. */
  children: ReactNode;
}

export const WeekCard = ({today, onLog, children, ...hero}: WeekCardProps) => {
  const {me, partner} = hero;
  return (
    <View>
      <Hero {...hero} />
      <Card style={styles.card}>
        <View aria-hidden style={styles.names}>
          <Txt
            variant="strong"
            colour="link"
            centred
            fitted
            style={styles.name}>
            You
          </Txt>
          <Txt
            variant="strong"
            colour="partnerText"
            centred
            fitted
            numberOfLines={1}
            style={styles.name}>
            {partner.displayName}
          </Txt>
        </View>
        <PillButton
          label="Log session"
          icon="camera"
          size="big"
          onPress={onLog}
        />
        {children}
        <WeekStrip today={today} me={me} partner={partner} />
        <FacingRow
          mine={{title: 'Your week', value: toGoWording(me)}}
          theirs={{
            title: `${partner.displayName}'s week`,
            value: toGoWording(partner),
          }}
        />
        <FacingRow
          mine={{title: 'Last trained', value: lastTrainedWording(me, today)}}
          theirs={{
            title: 'Last trained',
            value: lastTrainedWording(partner, today),
          }}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: RING_OVERLAP},
  names: {flexDirection: 'row', justifyContent: 'center', gap: space.xs},
  name: {width: sizes.ring},
});
