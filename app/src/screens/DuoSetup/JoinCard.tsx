import {StyleSheet} from 'react-native';
import {Card, PillButton, PillField} from '../../components';
import {fonts} from '../../utils/fonts';
import {space, textSize} from '../../utils/sizes';

interface JoinCardProps {
  typed: string;
  error?: string;
  busy: boolean;
  onType: (typed: string) => void;
  onSubmit: () => void;
}

export const JoinCard = ({
  typed,
  error,
  busy,
  onType,
  onSubmit,
}: JoinCardProps) => (
  <Card title="Got a code?">
    <PillField
      label="Partner's code"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      keyboardType="ascii-capable"
      returnKeyType="join"
      value={typed}
      error={error}
      onChangeText={onType}
      onSubmitEditing={() => onSubmit()}
      style={styles.code}
    />
    <PillButton
      label="Join with code"
      kind="partner"
      busy={busy}
      onPress={onSubmit}
    />
  </Card>
);

const styles = StyleSheet.create({
  code: {
    paddingTop: space.sm,
    paddingBottom: space.sm,
    fontFamily: fonts.bold,
    fontSize: textSize.title,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
