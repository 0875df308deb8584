import {callServer} from '../services/client';
import {serverReached} from '../services/connection.slice';
import type {Credentials} from '../services/device/keychain.types';
import type {HttpRequest} from '../services/device/transport.types';
import {UNREACHABLE} from '../services/errors';
import type {Ports, UserScope} from '../services/ports.types';
import type {AppStore} from './createStore';
import {watchStore} from './watchStore';

export const openUserScope = (
  ports: Ports,
  store: AppStore,
  credentials: Credentials,
  onTokenRefused: () => void,
) => {
  const cleanUps: (() => void)[] = [];
  let ended = false;

  const scope: UserScope = {
    ...credentials,
    ports,
    getState: store.getState,
    hasEnded: () => ended,
    onEnd: cleanUp => cleanUps.push(cleanUp),
    watch: (select, listener) =>
      scope.onEnd(watchStore(store, select, listener)),
    after: (delayMs, work) => ports.after(delayMs, () => ended || work()),
    dispatch: action => ended || store.dispatch(action),

    async request<Data>(request: HttpRequest) {
      const answer = ended
        ? null
        : await callServer<Data>(ports, {...request, token: credentials.token});
      if (!answer || ended) {
        return {error: UNREACHABLE};
      }
      const unreachable = answer.error?.code === 'unreachable';
      if (
        unreachable !== store.getState().connection.offline &&
        !request.signal?.aborted
      ) {
        store.dispatch(serverReached(!unreachable));
      }
      if (answer.error?.code === 'unauthorized') {
        onTokenRefused();
      }
      return answer;
    },
  };

  const end = () => {
    ended = true;
    cleanUps.splice(0).forEach(cleanUp => cleanUp());
  };

  return {scope, end};
};
