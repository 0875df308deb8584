import {ScrollView, StyleSheet} from 'react-native';
import {Card, Icon, Txt} from '../../components';
import {sizes, space} from '../../utils/sizes';

interface HonourCardProps {
  partnerName: string;
}

/** In the photo's place. */
export const HonourCard = ({partnerName}: HonourCardProps) => (
  <Card flush style={styles.card}>
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <Icon name="handshake" size={sizes.bigIcon} colour="link" />
      <Txt role="heading" variant="heading" centred>
        Word of honour
      </Txt>
      <Txt colour="muted" centred>
        It counts once {partnerName} validates it.
      </Txt>
    </ScrollView>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexShrink: 1, marginTop: 'auto'},
  content: {alignItems: 'center', padding: space.xl},
});
