export const socketHandshake = (address: string, token: string) =>
  new WebSocket(address, null, {headers: {Authorization: `Bearer ${token}`}});
