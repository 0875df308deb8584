import {serverAddress} from './serverAddress';
import type {Socket} from './socket.types';
import {socketHandshake} from './socketHandshake';

export const socket: Socket = (token, {onText, onClose}) => {
  const webSocket = socketHandshake(
    `${serverAddress.replace(/^http/, 'ws')}/live`,
    token,
  );
  webSocket.onmessage = event => onText(event.data);
  webSocket.onclose = onClose;
  return {
    send: text => webSocket.send(text),
    close() {
      webSocket.onmessage = webSocket.onclose = null;
      webSocket.close();
    },
  };
};
