import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import TwoAthletes from '../../assets/twoAthletes.svg';
import {Backdrop, Txt} from '../../components';
import {AppleButton} from '../../services/device/AppleButton';
import {radius, sizes, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';
import {useSignIn} from './useSignIn';

export const SignInScreen = () => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {busy, start} = useSignIn();
  return (
    <View style={styles.fill}>
      <Backdrop />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.page,
          {paddingTop: top + space.xl, paddingBottom: bottom + space.xl},
        ]}>
        <View aria-hidden style={styles.artwork}>
          <TwoAthletes
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.card}>
          <Txt variant="label" colour="link">
            Workout Partner
          </Txt>
          <Txt role="heading" variant="display">
            Keep each other training
          </Txt>
          <Txt colour="muted" style={styles.pitch}>
            Set a weekly goal, prove each session with a photo, and owe a
            forfeit if you miss.
          </Txt>
          <AppleButton onPress={start} disabled={busy} />
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    fill: {flex: 1},
    page: {flexGrow: 1, gap: space.xl, paddingHorizontal: space.xl},
    artwork: {flex: 1, minHeight: sizes.ring},
    card: {
      gap: space.xs,
      padding: space.xl + space.sm,
      borderRadius: radius.signIn,
      borderTopLeftRadius: 0,
      backgroundColor: palette.card,
    },
    pitch: {marginBottom: space.lg},
  }),
);
