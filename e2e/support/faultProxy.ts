import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import type {AddressInfo, Socket} from 'node:net';

/** What becomes of an upload: cut half way, answered by nobody, or left hanging half way. */
type UploadFault = 'cut' | 'loseAnswer' | 'stall';

interface Pipe {
  phone: Socket;
  server: Socket;
  live: boolean;
  /** Open at both ends, and passing nothing. */
  stalled: boolean;
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

const UPLOAD = /^POST \/sessions\/[\w-]+\/photo /;

/** A TCP proxy on loopback between one phone and the server, which breaks real connections. */
export const startFaultProxy = async (serverUrl: string) => {
  const {hostname, port} = new URL(serverUrl);
  const pipes = new Set<Pipe>();
  const coming: UploadFault[] = [];
  const uploads: (UploadFault | 'pass')[] = [];
  let liveRefused = false;

  const cut = (pipe: Pipe) => {
    pipes.delete(pipe);
    pipe.phone.destroy();
    pipe.server.destroy();
  };

  const proxy = createServer(phone => {
    const server = connect(Number(port), hostname);
    const pipe = {phone, server, live: false, stalled: false};
    let fault: UploadFault | undefined;
    let bytesLeft = Infinity;
    pipes.add(pipe);

    phone.on('data', chunk => {
      const head = chunk.toString('latin1', 0, 2048);
      pipe.live ||= head.startsWith('GET /live ');
      if (pipe.live && liveRefused) {
        return cut(pipe);
      }
      if (UPLOAD.test(head)) {
        fault = coming.shift();
        uploads.push(fault ?? 'pass');
        if (fault === 'cut' || fault === 'stall') {
          bytesLeft = Math.floor(
            Number(/content-length: (\d+)/i.exec(head)?.[1]) / 2,
          );
        }
      }
      if (!pipe.stalled) {
        server.write(chunk.subarray(0, bytesLeft));
        bytesLeft -= chunk.length;
        pipe.stalled = bytesLeft <= 0;
      }
      if (pipe.stalled && fault === 'cut') {
        cut(pipe);
      }
    });

    server.on('data', chunk => {
      if (fault === 'loseAnswer') {
        cut(pipe);
      } else if (!pipe.stalled) {
        phone.write(chunk);
      }
    });

    phone.on('error', () => {}).on('close', () => cut(pipe));
    server.on('error', () => {}).on('close', () => pipe.stalled || phone.end());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const livePipes = () => [...pipes].filter(pipe => pipe.live);

  return {
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** What each upload so far has met. */
    uploads,
    breakUploads: (...faults: UploadFault[]) => coming.push(...faults),
    /** Gives the number of sockets that it silenced. New ones work. */
    silenceLive: () => livePipes().map(pipe => (pipe.stalled = true)).length,
    refuseLive(refused: boolean) {
      liveRefused = refused;
      livePipes().forEach(cut);
    },
    async stop() {
      pipes.forEach(cut);
      await once(proxy.close(), 'close');
    },
  };
};
