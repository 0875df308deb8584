const REQUEST_FAULTS = [
  'cut',
  'stall',
  'lostAnswer',
  'stalledAnswer',
  'slowAnswer',
  'lateArrival',
  'busy',
  'portal',
];
const DOWNLOAD_DEADLINE_MS = 15_000;

/** One phone's way to the server, with everything that can go wrong on it. */
export const createLink = ({time, server, dice, count, tamper}) => {
  const latency = () => dice.between(10, 150);
  const link = {
    /** False when nothing gets through, whatever the phone believes. */
    up: true,
    faultRate: 0,
    /** Faults for the next uploads, ahead of chance. */
    scripted: [],
    sockets: new Set(),
    downloads: [],
    open: (life, phone) => ({
      transport: request => exchange(life, phone, request),
      socket: (token, listeners) => openSocket(life, token, listeners),
      download(path, token) {
        link.downloads.push(path);
        const controller = new AbortController();
        time.after(DOWNLOAD_DEADLINE_MS, () => controller.abort());
        return exchange(life, phone, {
          method: 'GET',
          path,
          token,
          signal: controller.signal,
        });
      },
    }),
  };

  const faultFor = ({upload, path}) => {
    const fault =
      (upload && link.scripted.shift()) ||
      (dice.chance(link.faultRate) && dice.pick(REQUEST_FAULTS));
    // The wire has no order for reactions, so one that arrives after the phone gave it up can beat its replacement.
    // A download's status and bytes come over TLS from the server itself, or not at all.
    const unfit =
      (fault === 'lateArrival' && path.endsWith('/reaction')) ||
      (fault === 'portal' && path.startsWith('/photos'));
    return fault && count(unfit ? 'cut' : fault);
  };

  const exchange = (life, phone, {upload, signal, onProgress, ...request}) =>
    new Promise((resolve, reject) => {
      const fault = faultFor({upload, ...request});
      const form = upload && {
        fields: upload.fields,
        bytes: phone.read(upload.uri),
      };
      const wanted = () => life.alive && !signal.aborted;
      const fail = () => life.alive && reject(new Error('No answer'));
      const answer = value => wanted() && (link.up ? resolve(value) : fail());
      signal.addEventListener('abort', fail);

      const arrive = async () => {
        if (!server.isUp()) {
          return fail();
        }
        const value = await tamper({...request, form}, server.handle);
        if (fault === 'lostAnswer') {
          time.after(latency(), fail);
        } else if (fault !== 'stalledAnswer') {
          time.after(
            fault === 'slowAnswer' ? dice.between(2000, 18_000) : latency(),
            () => answer(value),
          );
        }
      };

      const sendRest = () => {
        if (!wanted() || fault === 'stall') {
          return;
        }
        if (!link.up || fault === 'cut' || (form && !form.bytes)) {
          return fail();
        }
        if (fault === 'busy') {
          return answer({
            status: 503,
            body: '{"code":"try_again","message":"Busy"}',
          });
        }
        if (fault === 'portal') {
          return answer({
            status: 200,
            body: '<h1>Welcome to the gym Wi-Fi</h1>',
          });
        }
        onProgress?.(1);
        // From here it arrives, even if the phone has given up or been killed.
        time.after(
          fault === 'lateArrival' ? dice.between(21_000, 40_000) : latency(),
          arrive,
        );
      };

      time.after(latency(), () => {
        if (upload && wanted() && link.up) {
          onProgress(0.5);
        }
        time.after(upload ? dice.between(100, 1500) : 0, sendRest);
      });
    });

  const openSocket = (life, token, {onText, onClose}) => {
    let webSocket;
    let open = true;
    let lastAt = 0;
    const pipe = {
      silent: false,
      cut() {
        hangUp();
        toPhone(onClose);
      },
    };
    const hangUp = () => {
      link.sockets.delete(pipe);
      webSocket
        ?.removeAllListeners()
        .on('error', () => {})
        .terminate();
    };
    const toPhone = (deliver, extraMs = 0) => {
      lastAt = Math.max(lastAt, time.now() + latency());
      time.after(lastAt - time.now() + extraMs, () => {
        // A frame that is lost takes the rest of the stream with it.
        pipe.silent ||= !link.up && !!webSocket;
        if (open && life.alive && !pipe.silent) {
          open = deliver !== onClose;
          deliver();
        }
      });
    };
    const onFrame = data => {
      const text = String(data);
      const isEvent = 'duoId' in JSON.parse(text);
      toPhone(() => onText(text));
      if (isEvent && dice.chance(link.faultRate)) {
        count('repeatedEvent');
        toPhone(() => onText(text), dice.between(500, 30_000));
      }
    };

    link.sockets.add(pipe);
    time.after(latency(), async () => {
      if (!open || !link.up || !server.isUp()) {
        return pipe.cut();
      }
      await server
        .connect(token, created => {
          webSocket = created
            .on('message', onFrame)
            .on('close', pipe.cut)
            .on('error', () => {});
        })
        .catch(() => {
          webSocket = undefined;
          pipe.cut();
        });
    });

    return {
      send: text =>
        time.after(latency(), async () => {
          if (link.up && !pipe.silent && link.sockets.has(pipe)) {
            webSocket.send(text);
            await server.flush();
          }
        }),
      close() {
        open = false;
        hangUp();
      },
    };
  };

  return link;
};
