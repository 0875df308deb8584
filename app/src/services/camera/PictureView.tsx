import {StyleSheet, View} from 'react-native';
import {NativeNitroImage} from 'react-native-nitro-image';
import type {Image} from 'react-native-nitro-image';
import type {PictureViewProps} from './imaging.types';

export const PictureView = ({picture, label, style}: PictureViewProps) => (
  <View accessible role="img" aria-label={label} style={[styles.clip, style]}>
    <NativeNitroImage
      image={picture as Image}
      resizeMode="cover"
      style={styles.fill}
    />
  </View>
);

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  fill: {flex: 1},
});
