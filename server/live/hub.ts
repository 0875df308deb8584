import {setImmediate as nextTurn} from 'node:timers/promises';
import type {ServerFrame} from '@workout-partner/domain';
import type {WebSocket} from 'ws';

/** Something for the sockets of `userIds`, on whichever node they are. */
export type Notice =
  | {userIds: string[]; frame: ServerFrame}
  /** Closes the sockets that one token opened, or all of them when `signedOut` is null. */
  | {userIds: string[]; signedOut: string | null};

interface Listener {
  socket: WebSocket;
  tokenHash: string;
  heard: boolean;
}

export const SIGNED_OUT = 4401;
const RECONNECT = 1012;
const MAX_SOCKETS_PER_USER = 10;
const MAX_UNSENT_BYTES = 512 * 1024;
// Pinging thousands of sockets in one go would hold up every delivery.
const PINGS_PER_TURN = 20;

export type Hub = ReturnType<typeof createHub>;

/** This node's open sockets, by user. */
export const createHub = () => {
  const byUser = new Map<string, Listener[]>();
  const listenersOf = (userId: string) => byUser.get(userId) ?? [];
  const everyListener = () => [...byUser.values()].flat();

  const send = (socket: WebSocket, text: string) => {
    // A reader this far behind is better served by catching up on a new socket.
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  };

  return {
    send: (socket: WebSocket, frame: ServerFrame) =>
      send(socket, JSON.stringify(frame)),

    add: (userId: string, tokenHash: string, socket: WebSocket) => {
      const listener = {socket, tokenHash, heard: true};
      const listeners = [...listenersOf(userId), listener];
      listeners
        .splice(0, listeners.length - MAX_SOCKETS_PER_USER)
        .forEach(oldest => oldest.socket.terminate());
      byUser.set(userId, listeners);

      const hear = () => (listener.heard = true);
      socket.on('message', hear).on('pong', hear);
      socket.on('close', () => {
        const others = listenersOf(userId).filter(other => other !== listener);
        if (others.length > 0) {
          byUser.set(userId, others);
        } else {
          byUser.delete(userId);
        }
      });
    },

    has: (userId: string): boolean =>
      listenersOf(userId).some(({socket}) => socket.readyState === socket.OPEN),

    deliver: (notice: Notice) => {
      const listeners = notice.userIds.flatMap(listenersOf);
      if ('signedOut' in notice) {
        listeners
          .filter(
            ({tokenHash}) => (notice.signedOut ?? tokenHash) === tokenHash,
          )
          .forEach(({socket}) => socket.close(SIGNED_OUT));
      } else if (listeners.length > 0) {
        const text = JSON.stringify(notice.frame);
        listeners.forEach(({socket}) => send(socket, text));
      }
    },

    /** Drops sockets that have been silent since the last call, and asks the rest for a sign of life. */
    dropSilent: async () => {
      for (const [index, listener] of everyListener().entries()) {
        if (listener.heard) {
          listener.heard = false;
          listener.socket.ping();
        } else {
          listener.socket.terminate();
        }
        if ((index + 1) % PINGS_PER_TURN === 0) {
          await nextTurn();
        }
      }
    },

    /** Makes every phone reconnect, and so catch up. */
    closeAll: () =>
      everyListener().forEach(({socket}) => socket.close(RECONNECT)),
  };
};
