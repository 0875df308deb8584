export interface SocketListeners {
  onText(text: string): void;
  /** Also when the handshake fails. */
  onClose(): void;
}

export interface OpenSocket {
  send(text: string): void;
  /** No listener is called after this. */
  close(): void;
}

export type Socket = (token: string, listeners: SocketListeners) => OpenSocket;
