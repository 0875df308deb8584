import {useAuth} from '../hooks/useAuth';
import {useHome} from '../hooks/useHome';

/** How far this phone's user has come, which decides the screens that exist. */
export const useStage = () => {
  const {status} = useAuth();
  const {home} = useHome();
  if (status === 'signedOut') {
    return 'signedOut';
  }
  if (status === 'starting' || !home) {
    return 'starting';
  }
  if (home.me.displayName === '') {
    return 'onboarding';
  }
  return home.duo?.status === 'active' ? 'paired' : 'solo';
};
