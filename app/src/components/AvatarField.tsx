import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../utils/sizes';
import {Avatar} from './Avatar';
import {PillButton} from './PillButton';

interface AvatarFieldProps {
  name: string;
  uri: string | null;
  busy?: boolean;
  onPick: () => void;
}

export const AvatarField = ({name, uri, busy, onPick}: AvatarFieldProps) => (
  <View style={styles.row}>
    <Avatar name={name} uri={uri} size={sizes.bigControl} />
    <PillButton
      label={uri ? 'Change photo' : 'Add a photo'}
      icon="camera-plus-outline"
      kind="secondary"
      size="small"
      busy={busy}
      onPress={onPick}
      style={styles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  button: {flexShrink: 1},
});
