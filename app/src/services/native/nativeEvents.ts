/**
 * Listens to a queue that Swift keeps. iOS can deliver an event before JavaScript has started,
 * so Swift holds each one until `next` asks for it, and nothing is asked for before the first listener.
 */
export const nativeEvents = <Event>(next: () => Promise<Event>) => {
  const listeners = new Set<(event: Event) => void>();
  const unheard: Event[] = [];
  let asking = false;

  const deliver = () => {
    if (listeners.size > 0) {
      for (const event of unheard.splice(0)) {
        listeners.forEach(listener => listener(event));
      }
    }
  };

  const ask = () => {
    void next().then(event => {
      // Ask again first, so that a listener that throws cannot end the stream.
      ask();
      unheard.push(event);
      deliver();
    });
  };

  return (listener: (event: Event) => void) => {
    listeners.add(listener);
    if (!asking) {
      asking = true;
      ask();
    }
    deliver();
    return () => {
      listeners.delete(listener);
    };
  };
};
