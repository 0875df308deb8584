import {StyleSheet, View} from 'react-native';
import {Card, Icon, Txt} from '../../components';
import type {IconName} from '../../components';
import {sizes, space} from '../../utils/sizes';

const BENEFITS: {icon: IconName; label: string}[] = [
  {icon: 'trophy-outline', label: 'Trophies'},
  {icon: 'gift-outline', label: 'Shared reward'},
  {icon: 'sticker-emoji', label: 'Weekly sticker'},
  {icon: 'widgets-outline', label: 'Widget'},
  {icon: 'map-marker-radius-outline', label: 'Place reminders'},
  {icon: 'history', label: 'Full history'},
];

export const BenefitsCard = () => (
  <Card title="One purchase unlocks you both">
    <View style={styles.list}>
      {BENEFITS.map(({icon, label}) => (
        <View key={label} style={styles.benefit}>
          <Icon name={icon} size={sizes.smallIcon} colour="link" />
          <Txt variant="caption" style={styles.label}>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  benefit: {width: '50%', flexDirection: 'row', gap: space.sm},
  label: {flex: 1},
});
