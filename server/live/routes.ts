import websocket from '@fastify/websocket';
import {
  LIVE_SUBPROTOCOL,
  MAX_FRAME_BYTES,
  Refusal,
  toIso,
} from '@workout-partner/domain';
import type {ClientFrame} from '@workout-partner/domain';
import {isTokenAlive} from '../auth/tokens';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {SIGNED_OUT} from './hub';

const SILENCE_CHECK_MS = 20_000;
const MAX_FRAMES_PER_SECOND = 50;
const TOO_FAST = 1008;
const PING: ClientFrame['type'] = 'ping';

export const liveRoutes = async (api: Api, context: Context): Promise<void> => {
  const {hub, relay, clock, database} = context;
  await api.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: offered =>
        offered.has(LIVE_SUBPROTOCOL) && LIVE_SUBPROTOCOL,
    },
    // `ws` has already closed the socket with the code for the fault.
    errorHandler: () => {},
    preClose: async () =>
      api.websocketServer.clients.forEach(socket => socket.terminate()),
  });

  const timer = setInterval(hub.dropSilent, SILENCE_CHECK_MS);
  api.addHook('onClose', async () => clearInterval(timer));

  const preValidation = async () => {
    if (!relay.isListening()) {
      throw new Refusal('try_again');
    }
  };

  api.get('/live', {websocket: true, preValidation}, (socket, {caller}) => {
    let second = 0;
    let frames = 0;
    socket.on('message', data => {
      const now = clock.now();
      const thisSecond = Math.floor(now / 1000);
      frames = thisSecond === second ? frames + 1 : 1;
      second = thisSecond;
      if (frames > MAX_FRAMES_PER_SECOND) {
        socket.close(TOO_FAST);
      } else if (data.toString().includes(PING)) {
        hub.send(socket, {type: 'pong', now: toIso(now)});
      }
    });
    hub.add(caller.userId, caller.tokenHash, socket);
    // A sign-out during the handshake found no socket to close.
    isTokenAlive(database.db, caller.tokenHash).then(
      alive =>
        alive
          ? hub.send(socket, {type: 'hello', now: toIso(clock.now())})
          : socket.close(SIGNED_OUT),
      () => socket.terminate(),
    );
  });
};
