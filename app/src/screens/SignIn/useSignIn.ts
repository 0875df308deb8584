import {useState} from 'react';
import {useAuth} from '../../hooks/useAuth';
import {showToast} from '../../utils/toast';

const FAILURES = {
  unreachable: "Can't reach sign-in, try again.",
  refused: "That sign-in wasn't accepted, try again.",
};

export const useSignIn = () => {
  const {signIn} = useAuth();
  const [busy, setBusy] = useState(false);

  const start = async () => {
    setBusy(true);
    const outcome = await signIn().finally(() => setBusy(false));
    if (outcome === 'unreachable' || outcome === 'refused') {
      showToast(FAILURES[outcome], 'error');
    }
  };

  return {busy, start};
};
