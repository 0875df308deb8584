import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {PillButton, PillField, SegmentedPills, Txt} from '../../components';
import {space} from '../../utils/sizes';
import {SportChips} from './SportChips';
import type {SessionForm} from './useSessionForm';

const WHENS = [
  {value: 'today', label: 'Today'},
  {value: 'yesterday', label: 'Yesterday'},
] as const;

interface DetailsPanelProps {
  form: SessionForm;
  backLabel: string;
  onBack: () => void;
  onMoreSports: () => void;
}

export const DetailsPanel = ({
  form,
  backLabel,
  onBack,
  onMoreSports,
}: DetailsPanelProps) => {
  // With the keyboard open, a small phone has room for only the caption and Submit.
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const {note, failure} = form;
  return (
    <>
      {!typing && (
        <>
          <SportChips
            sports={form.sports}
            sport={form.sport}
            onChoose={form.setSport}
            onMore={onMoreSports}
          />
          <SegmentedPills
            label="Day"
            options={WHENS}
            value={form.when}
            onChange={form.setWhen}
          />
        </>
      )}
      {note && (!typing || note.refused) && (
        <Txt
          role={note.refused ? 'alert' : undefined}
          variant="caption"
          colour={note.refused ? 'danger' : 'muted'}
          centred>
          {note.text}
        </Txt>
      )}
      <PillField
        label="Caption"
        labelHidden
        placeholder="Add a caption (optional)"
        counter="caption"
        value={form.caption}
        error={form.captionError}
        onChangeText={form.setCaption}
        returnKeyType="done"
      />
      {!!failure && (
        <Txt role="alert" variant="caption" colour="danger" centred>
          {failure}
        </Txt>
      )}
      <View style={styles.row}>
        <PillButton
          label={backLabel}
          kind="secondary"
          disabled={form.submitting}
          onPress={onBack}
        />
        <PillButton
          label="Submit"
          icon="send"
          busy={form.submitting}
          disabled={note?.refused}
          onPress={form.submit}
          style={styles.grow}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  grow: {flex: 1},
});
