import {isIPv6} from 'node:net';
import type {AddressInfo} from 'node:net';
import type {Server} from '../createServer';

// Requests under way get this long to finish. A phone repeats whatever is cut.
const SHUTDOWN_GRACE_MS = 10_000;

/** Serves until SIGINT or SIGTERM. */
export const listen = async (
  {api}: Server,
  host: string,
  port: number,
): Promise<void> => {
  try {
    await api.listen({host, port});
  } catch (error) {
    await api.close();
    throw error;
  }
  const stop = async () => {
    setTimeout(
      () => api.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    ).unref();
    // A kept-alive connection becomes idle only once its last request is answered.
    setInterval(() => api.server.closeIdleConnections(), 100).unref();
    await api.close();
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  const bound = api.server.address() as AddressInfo;
  console.log(
    `Ready on http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`,
  );
};
