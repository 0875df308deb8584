import {useFormik} from 'formik';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {ChoiceSheet, IconButton, PillField} from '../../components';
import {textSchema} from '../../utils/formSchemas';
import {space} from '../../utils/sizes';
import {knownSpelling, sportIcon} from './sports';

const SCHEMA = object({typed: textSchema('sport')});

interface SportSheetProps {
  visible: boolean;
  sports: readonly string[];
  sport: string;
  onChoose: (sport: string) => void;
  onClose: () => void;
}

export const SportSheet = ({
  visible,
  sports,
  sport,
  onChoose,
  onClose,
}: SportSheetProps) => {
  const form = useFormik({
    initialValues: {typed: ''},
    validationSchema: SCHEMA,
    onSubmit: ({typed}, {resetForm}) => {
      onChoose(knownSpelling(typed, sports));
      onClose();
      resetForm();
    },
  });
  return (
    <ChoiceSheet
      visible={visible}
      title="Sport"
      choices={sports.map(name => ({
        value: name,
        label: name,
        icon: sportIcon(name),
      }))}
      value={sport}
      onChoose={onChoose}
      onClose={onClose}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <PillField
            label="Another sport"
            labelHidden
            placeholder="Type another sport"
            value={form.values.typed}
            error={form.submitCount > 0 && form.errors.typed}
            onChangeText={form.handleChange('typed')}
            onSubmitEditing={form.submitForm}
            returnKeyType="done"
          />
        </View>
        <View style={styles.button}>
          <IconButton
            icon="check"
            label="Use this sport"
            colour="onFill"
            fill="action"
            onPress={form.submitForm}
          />
        </View>
      </View>
    </ChoiceSheet>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm, paddingBottom: space.sm},
  grow: {flex: 1},
  button: {paddingTop: space.xs},
});
