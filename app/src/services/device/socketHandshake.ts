// The third argument is React Native's own, and the browser's types lack it.
type WebSocketWithHeaders = new (
  address: string,
  protocols: undefined,
  options: {headers: Record<string, string>},
) => WebSocket;

export const socketHandshake = (address: string, token: string) =>
  new (WebSocket as WebSocketWithHeaders)(address, undefined, {
    headers: {Authorization: `Bearer ${token}`},
  });
