import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig} from 'react-native-toast-message';
import type {Colour} from '../utils/colours';
import {sizes, space} from '../utils/sizes';
import {themedStyles, usePalette} from '../utils/theme';
import type {ToastKind} from '../utils/toast';
import {Txt} from './Txt';

interface ToastCardProps {
  edge: Colour;
  text?: string;
  shown: boolean;
}

const ToastCard = ({edge, text, shown}: ToastCardProps) => {
  const styles = useStyles();
  const palette = usePalette();
  return text ? (
    <View
      role="alert"
      aria-hidden={!shown}
      style={[styles.toast, {borderLeftColor: palette[edge]}]}>
      <Txt variant="strong">{text}</Txt>
    </View>
  ) : null;
};

const withEdge =
  (edge: Colour): ToastConfig[string] =>
  ({text1, isVisible}) => (
    <ToastCard edge={edge} text={text1} shown={isVisible} />
  );

const config: Record<ToastKind, ToastConfig[string]> = {
  success: withEdge('success'),
  error: withEdge('danger'),
  info: withEdge('me'),
};

export const ToastHost = () => {
  const {top} = useSafeAreaInsets();
  // Below the header, so that the back button stays in reach.
  return <Toast config={config} topOffset={top + sizes.bigControl} />;
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      marginHorizontal: space.xl,
      padding: space.lg,
      borderLeftWidth: space.sm,
      borderRadius: space.sm,
      backgroundColor: palette.well,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
    },
  }),
);
