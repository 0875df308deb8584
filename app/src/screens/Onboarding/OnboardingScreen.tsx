import {
  AvatarField,
  Card,
  EmptyState,
  GoalStepper,
  NameField,
  PillButton,
  Screen,
} from '../../components';
import {STEPS, useOnboarding} from './useOnboarding';

const PERMISSION_STEPS = {
  notifications: {
    icon: 'bell-ring-outline',
    title: 'Hear from your partner',
    message:
      'Notifications tell you when your partner trains or nudges you, and on Sunday if you are short of your goal.',
  },
  location: {
    icon: 'map-marker-radius-outline',
    title: 'A reminder when you arrive',
    message:
      'With Pro, the app can remind you to log when you reach your gym or pool. That needs location set to "Always". Your partner never sees where you are.',
  },
} as const;

export const OnboardingScreen = () => {
  const {step, form, avatar, busy, pickAvatar, answer, back} = useOnboarding();
  return (
    <Screen
      title={`Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`}
      layout="form"
      onBack={back}>
      {step === 'profile' ? (
        <Card title="About you">
          <AvatarField
            name={form.values.displayName}
            uri={avatar?.uri ?? null}
            onPick={pickAvatar}
          />
          <NameField
            value={form.values.displayName}
            onChangeText={form.handleChange('displayName')}
            error={form.touched.displayName && form.errors.displayName}
          />
          <GoalStepper
            value={form.values.weeklyGoal}
            onChange={goal => form.setFieldValue('weeklyGoal', goal)}
          />
          <PillButton label="Continue" onPress={form.submitForm} />
        </Card>
      ) : (
        <EmptyState
          {...PERMISSION_STEPS[step]}
          action={{label: 'Continue', busy, onPress: () => answer(step, true)}}>
          <PillButton
            label="Skip"
            kind="quiet"
            disabled={busy}
            onPress={() => answer(step, false)}
          />
        </EmptyState>
      )}
    </Screen>
  );
};
