import {
  Card,
  ConfirmModal,
  PillButton,
  PillField,
  Screen,
  Txt,
} from '../../components';
import type {ScreenProps} from '../../utils/routes';
import {useReward} from './useReward';

export const RewardScreen = ({navigation}: ScreenProps<'Reward'>) => {
  const {pro, form, discardQuestion} = useReward();
  return (
    <Screen title="Reward" layout="form" onBack={navigation.goBack}>
      <Card title="What are you training for?">
        <Txt colour="muted">
          It shows on Home for both of you, and either of you can change it.
        </Txt>
        <PillField
          label="Shared reward"
          placeholder="Dinner out after four weeks"
          counter="reward"
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={form.values.text}
          error={form.submitCount > 0 && form.errors.text}
          onChangeText={form.handleChange('text')}
          onSubmitEditing={() => form.submitForm()}
        />
        {pro ? (
          <PillButton
            label="Save"
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        ) : (
          <PillButton
            label="Unlock with Pro"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Card>
      <ConfirmModal {...discardQuestion} />
    </Screen>
  );
};
