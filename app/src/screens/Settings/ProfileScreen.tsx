import type {Home} from '@workout-partner/domain';
import {
  AvatarField,
  Card,
  ConfirmModal,
  GoalStepper,
  NameField,
  PillButton,
  Screen,
  Txt,
} from '../../components';
import {useConnection} from '../../hooks/useConnection';
import {useDiscardQuestion} from '../../hooks/useDiscardQuestion';
import {useHome} from '../../hooks/useHome';
import {usePhoto} from '../../hooks/usePhoto';
import {plural} from '../../utils/plural';
import type {ScreenProps} from '../../utils/routes';
import {goalOf} from './goalWording';
import {useProfile} from './useProfile';

interface ProfileFormProps {
  home: Home;
}

const ProfileForm = ({home}: ProfileFormProps) => {
  const {form, uploading, pickAvatar} = useProfile(home);
  const avatar = usePhoto(home.me.avatarKey);
  const discardQuestion = useDiscardQuestion(form.dirty);
  return (
    <Card>
      <AvatarField
        name={form.values.displayName}
        uri={avatar.uri}
        busy={uploading}
        onPick={pickAvatar}
      />
      <NameField
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
        error={form.errors.displayName}
      />
      <GoalStepper
        value={form.values.weeklyGoal}
        onChange={goal => form.setFieldValue('weeklyGoal', goal)}
      />
      {home.week && (
        <Txt variant="caption" colour="muted" centred>
          A new goal applies from next week. This week stays at{' '}
          {plural(goalOf(home).goal, 'day')}.
        </Txt>
      )}
      <PillButton
        label="Save"
        busy={form.isSubmitting}
        disabled={!form.dirty}
        onPress={form.submitForm}
      />
      <ConfirmModal {...discardQuestion} />
    </Card>
  );
};

export const ProfileScreen = ({navigation}: ScreenProps<'Profile'>) => {
  const {offline} = useConnection();
  const {home} = useHome();
  return (
    <Screen
      title="Profile"
      layout="form"
      offline={offline}
      onBack={navigation.goBack}>
      {home && <ProfileForm home={home} />}
    </Screen>
  );
};
