import {callServer} from '../services/client';
import type {Ports} from '../services/ports.types';

// A token gets this phone's pushes until the server has ended it, so one that is
// signed out with no connection is noted, and tried again after a relaunch too.
const NOTE = 'tokenToEnd/';
const TRY_AGAIN_MS = 30_000;

const tellServer = async (ports: Ports, token: string): Promise<void> => {
  const {error} = await callServer(ports, {
    method: 'POST',
    path: '/auth/sign-out',
    token,
  });
  if (error && error.code !== 'unauthorized') {
    ports.after(TRY_AGAIN_MS, () => tellServer(ports, token));
  } else {
    await ports.storage
      .removeItem(NOTE + token)
      .catch(ports.crashReports.record);
  }
};

/** Resolves without waiting for the server. */
export const endToken = async (ports: Ports, token: string): Promise<void> => {
  await ports.storage
    .setItem(NOTE + token, 'signed out')
    .catch(ports.crashReports.record);
  void tellServer(ports, token);
};

export const resumeEndingTokens = async (ports: Ports): Promise<void> =>
  (await ports.storage.getAllKeys())
    .filter(key => key.startsWith(NOTE))
    .forEach(key => tellServer(ports, key.slice(NOTE.length)));
