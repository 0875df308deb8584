import {StyleSheet, View} from 'react-native';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

export const OfflineBanner = () => {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="cloud-off-outline" size={sizes.smallIcon} colour="warning" />
      <Txt variant="label" colour="warning" fitted style={styles.words}>
        Offline. Showing what was saved.
      </Txt>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      marginBottom: -radius.header,
      padding: space.sm,
      paddingTop: radius.header + space.sm,
      borderBottomLeftRadius: radius.header,
      borderBottomRightRadius: radius.header,
      backgroundColor: palette.warningGround,
      zIndex: 1,
    },
    words: {flexShrink: 1},
  }),
);
