import type {RootState} from './createStore';
import {store} from './store';
import {watchStore} from './watchStore';

const isSignedIn = ({auth}: RootState) => auth.status === 'signedIn';

/** Calls `listener` for whoever is signed in now, and after each later sign-in. */
export const onSignIn = (listener: () => void): void => {
  const call = (signedIn: boolean) => {
    if (signedIn) {
      // The store hears of a sign-in just before that user's requests can be made.
      void Promise.resolve().then(listener);
    }
  };
  watchStore(store, isSignedIn, call);
  call(isSignedIn(store.getState()));
};
