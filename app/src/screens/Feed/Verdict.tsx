import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PillButton} from '../../components';
import {space} from '../../utils/sizes';

interface VerdictProps {
  onValidate: () => Promise<void>;
  onReject: () => void;
}

export const Verdict = ({onValidate, onReject}: VerdictProps) => {
  const [validating, setValidating] = useState(false);
  const validate = async () => {
    setValidating(true);
    await onValidate();
    setValidating(false);
  };
  return (
    <View style={styles.row}>
      <PillButton
        label="Reject"
        kind="secondary"
        size="small"
        disabled={validating}
        onPress={onReject}
        style={styles.button}
      />
      <PillButton
        label="Validate"
        icon="check"
        size="small"
        busy={validating}
        onPress={validate}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1, minWidth: '45%'},
});
