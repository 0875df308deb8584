import {StyleSheet, View} from 'react-native';
import {PillButton, useScreenPadding} from '../../components';

interface NewItemsPillProps {
  count: number;
  onPress: () => void;
}

export const NewItemsPill = ({count, onPress}: NewItemsPillProps) => {
  const {paddingTop} = useScreenPadding();
  return (
    <View style={[styles.float, {top: paddingTop}]}>
      <PillButton
        label={`${count} new`}
        icon="arrow-up"
        kind="partner"
        size="small"
        onPress={onPress}
        style={styles.lifted}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  float: {position: 'absolute', alignSelf: 'center'},
  lifted: {boxShadow: '0 3px 12px rgba(0, 0, 0, 0.35)'},
});
