import {LIVE_SUBPROTOCOL} from '@workout-partner/domain';

export const socketHandshake = (address: string, token: string) =>
  new WebSocket(address, [LIVE_SUBPROTOCOL, token]);
