/** Tells every open phone that the server's clock was moved. */
export const clockChannel = new BroadcastChannel('clock');
