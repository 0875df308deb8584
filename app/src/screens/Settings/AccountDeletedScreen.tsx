import {EmptyState, Screen} from '../../components';
import type {ScreenProps} from '../../utils/routes';

/** Shown only when the server could not revoke Apple's token. */
export const AccountDeletedScreen = ({
  navigation,
}: ScreenProps<'AccountDeleted'>) => (
  <Screen title="One step left">
    <EmptyState
      icon="account-remove-outline"
      title="Your account is deleted"
      message="Apple may still list this app. To remove it, open your iPhone's Settings, tap your name, then Sign in with Apple, choose Workout Partner and stop using it."
      action={{label: 'Done', onPress: navigation.goBack}}
    />
  </Screen>
);
