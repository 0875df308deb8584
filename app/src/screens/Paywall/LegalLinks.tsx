import {StyleSheet, View} from 'react-native';
import {Tappable, Txt} from '../../components';
import {supportAddresses} from '../../services/device/serverAddress';
import {openAddress} from '../../utils/openAddress';
import {space} from '../../utils/sizes';

const LINKS = [
  {label: 'Terms of Use', address: supportAddresses.terms},
  {label: 'Privacy Policy', address: supportAddresses.privacy},
];

export const LegalLinks = () => (
  <View style={styles.links}>
    {LINKS.map(({label, address}) => (
      <Tappable
        key={label}
        role="link"
        onPress={() => openAddress(address)}
        style={styles.link}>
        <Txt variant="label" colour="link">
          {label}
        </Txt>
      </Tappable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
  },
  link: {justifyContent: 'center'},
});
