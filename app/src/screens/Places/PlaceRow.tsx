import type {Place} from '@workout-partner/domain';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, Txt} from '../../components';
import {space} from '../../utils/sizes';

interface PlaceRowProps {
  place: Place;
  on: boolean;
  /** Absent while places cannot be changed. */
  onEdit?: () => void;
  onDelete: () => void;
}

export const PlaceRow = ({place, on, onEdit, onDelete}: PlaceRowProps) => (
  <View style={styles.row}>
    <Icon
      name={on ? 'map-marker-radius' : 'map-marker-off-outline'}
      colour={on ? 'link' : 'muted'}
    />
    <View style={styles.words}>
      <Txt variant="strong">{place.label}</Txt>
      <Txt variant="caption" colour="muted">
        {on ? `On, within ${place.radiusM} m` : 'Off'}
      </Txt>
    </View>
    {onEdit && (
      <IconButton
        icon="pencil-outline"
        label={`Edit ${place.label}`}
        onPress={onEdit}
      />
    )}
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${place.label}`}
      colour="danger"
      onPress={onDelete}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1, paddingLeft: space.md},
});
