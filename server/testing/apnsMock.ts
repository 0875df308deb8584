import {EventEmitter, once} from 'node:events';
import {createSecureServer} from 'node:http2';
import {text} from 'node:stream/consumers';
import {PUSH_ENVIRONMENTS} from '@workout-partner/domain';
import {jwtVerify} from 'jose';
import {createApnsGateway} from '../apple/push';
import {ACCOUNT_PUBLIC_KEY, CREDENTIALS} from './appleAccount';
import {issueCertificate} from './certificates';

type Answer = {status: number; reason?: string} | 'silence';

const MAX_PAYLOAD_BYTES = 4096;

const isOurProvider = (authorization = '') =>
  jwtVerify(authorization.replace('bearer ', ''), ACCOUNT_PUBLIC_KEY, {
    algorithms: ['ES256'],
    issuer: CREDENTIALS.teamId,
    requiredClaims: ['iat'],
  }).then(
    ({protectedHeader}) => protectedHeader.kid === CREDENTIALS.keyId,
    () => false,
  );

/** Both APNs environments as Apple's documentation describes them, over HTTP/2 on loopback. */
export const startApnsMock = async () => {
  const {key, pem} = issueCertificate('localhost', [
    {extname: 'subjectAltName', array: [{dns: 'localhost'}]},
  ]);
  const received = [];
  /** By device token. Any other token is accepted. */
  const answers = new Map<string, Answer>();
  const sessions = new Set();
  const arrivals = new EventEmitter();

  const answerTo = async (token, headers, body): Promise<Answer> => {
    if (!(await isOurProvider(headers.authorization))) {
      return {status: 403, reason: 'InvalidProviderToken'};
    }
    return Buffer.byteLength(body) > MAX_PAYLOAD_BYTES
      ? {status: 413, reason: 'PayloadTooLarge'}
      : (answers.get(token) ?? {status: 200});
  };

  const listen = async environment => {
    const server = createSecureServer(
      {key, cert: pem},
      async (request, response) => {
        const {headers, url} = request;
        const token = url.replace('/3/device/', '');
        const body = await text(request);
        received.push({environment, token, headers, payload: JSON.parse(body)});
        arrivals.emit('push');
        const answer = await answerTo(token, headers, body);
        if (answer !== 'silence') {
          const {status, reason} = answer;
          response
            .writeHead(status)
            .end(reason ? JSON.stringify({reason}) : '');
        }
      },
    );
    server.on('session', session => sessions.add(session));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return server;
  };
  const servers = await Promise.all(PUSH_ENVIRONMENTS.map(listen));
  const ports = servers.map(server => server.address().port);
  const dropConnections = () => sessions.forEach(session => session.destroy());

  return {
    received,
    answers,
    dropConnections,
    untilReceived: async (count: number) => {
      while (received.length < count) {
        await once(arrivals, 'push');
      }
    },
    /** The real gateway, pointed at this mock. */
    connect: ({requestTimeout = 30_000, ...changes} = {}) =>
      createApnsGateway({
        ...CREDENTIALS,
        ...changes,
        overrides: Object.fromEntries(
          PUSH_ENVIRONMENTS.map((environment, index) => [
            environment,
            {
              address: `127.0.0.1:${ports[index]}`,
              port: ports[index],
              servername: 'localhost',
              ca: [pem],
              requestTimeout,
            },
          ]),
        ),
      }),
    close: () => {
      dropConnections();
      return Promise.all(
        servers.map(server => new Promise(closed => server.close(closed))),
      );
    },
  };
};
