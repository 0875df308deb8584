import {Card, ErrorState, PillButton, Screen, Skeleton} from '../../components';
import {useAuth} from '../../hooks/useAuth';
import {useHome} from '../../hooks/useHome';
import {errorMessage} from '../../services/errors';
import {sizes} from '../../utils/sizes';

/** Shown until the phone knows its user's duo: from the cache, or else from the server. */
export const StartingScreen = () => {
  const {signOut} = useAuth();
  const {error, refresh} = useHome();
  return (
    <Screen title="Workout Partner">
      {error ? (
        <ErrorState message={errorMessage(error)} onRetry={refresh}>
          <PillButton label="Sign out" kind="quiet" onPress={signOut} />
        </ErrorState>
      ) : (
        <Card>
          <Skeleton
            blocks={[
              sizes.ring,
              sizes.bigControl,
              sizes.control,
              sizes.control,
            ]}
          />
        </Card>
      )}
    </Screen>
  );
};
