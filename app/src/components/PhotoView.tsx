import FastImage from '@d11/react-native-fast-image';
import {useMemo, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {thumbHashUri} from '../utils/thumbHashUri';
import {themedStyles} from '../utils/theme';
import {PillButton} from './PillButton';

interface PhotoViewProps {
  /** A local address, or null while the photo is on its way. */
  uri: string | null;
  label: string;
  thumbHash?: string | null;
  /** Width over height. Without it, `style` gives the size. */
  aspectRatio?: number;
  resizeMode?: 'cover' | 'contain';
  failed?: boolean;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const PhotoView = ({
  uri,
  label,
  thumbHash,
  aspectRatio,
  resizeMode = 'cover',
  failed,
  onRetry,
  style,
}: PhotoViewProps) => {
  const styles = useStyles();
  const blur = useMemo(() => thumbHash && thumbHashUri(thumbHash), [thumbHash]);
  const [unreadable, setUnreadable] = useState<string | null>(null);
  const drawable = uri !== null && uri !== unreadable;
  return (
    <View style={[styles.frame, {aspectRatio}, style]}>
      {!!blur && (
        <Image
          aria-hidden
          source={{uri: blur}}
          resizeMode={resizeMode}
          style={styles.fill}
        />
      )}
      {drawable && (
        <FastImage
          accessible
          accessibilityRole="image"
          accessibilityLabel={label}
          source={{uri}}
          resizeMode={resizeMode}
          onError={() => setUnreadable(uri)}
          style={styles.fill}
        />
      )}
      {!drawable && (failed || uri !== null) && (
        <PillButton
          label="Retry photo"
          icon="refresh"
          kind="secondary"
          size="small"
          onPress={() => {
            setUnreadable(null);
            onRetry?.();
          }}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: palette.line,
    },
    fill: {
      position: 'absolute',
      top: 0,
      left: 0,
      width: '100%',
      height: '100%',
    },
  }),
);
