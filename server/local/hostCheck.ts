import {isIP} from 'node:net';
import {Refusal} from '@workout-partner/domain';
import type {Api} from '../http/api';

/** A web page can point its own name at loopback, and local mode would then sign it in as anyone. */
export const refuseOtherNames = (api: Api): void => {
  api.addHook('onRequest', async ({hostname}) => {
    if (
      !isIP(hostname.replace(/^\[|\]$/g, '')) &&
      !/(^|\.)localhost$/i.test(hostname)
    ) {
      throw new Refusal(
        'invalid',
        'Local mode answers to localhost. Start it with --host to use another name',
      );
    }
  });
};
