import FastImage from '@d11/react-native-fast-image';
import {StyleSheet, View} from 'react-native';
import {radius, sizes} from '../utils/sizes';
import {usePalette} from '../utils/theme';
import {Icon} from './Icon';
import {Txt} from './Txt';

interface AvatarProps {
  name: string;
  /** A local address. */
  uri?: string | null;
  who?: 'me' | 'partner';
  size?: number;
}

export const Avatar = ({
  name,
  uri,
  who = 'me',
  size = sizes.avatar,
}: AvatarProps) => {
  const palette = usePalette();
  const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const backgroundColor = who === 'me' ? palette.action : palette.partnerFill;
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      {initial ? (
        <Txt
          variant="strong"
          colour="onFill"
          allowFontScaling={false}
          style={{fontSize: size * 0.44, lineHeight: size * 0.66}}>
          {initial}
        </Txt>
      ) : (
        <Icon name="account" colour="onFill" size={size * 0.6} />
      )}
      {!!uri && <FastImage source={{uri}} style={styles.photo} />}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  photo: {position: 'absolute', width: '100%', height: '100%'},
});
