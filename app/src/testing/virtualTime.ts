/** Lets every promise that can settle do so. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when told to, running each timer, and all that follows from it, in turn. */
export const createVirtualTime = (start: number) => {
  const timers = [];
  let now = start;

  const after = (delayMs: number, work: () => unknown) => {
    const timer = {at: now + Math.round(delayMs), work};
    const later = timers.findIndex(other => other.at > timer.at);
    timers.splice(later < 0 ? timers.length : later, 0, timer);
    return () => {
      timer.work = null;
    };
  };

  return {
    now: () => now,
    /** The clock stands still until the promise that `work` returns has settled. */
    after,
    wait: (delayMs: number) =>
      new Promise<void>(resolve => after(delayMs, resolve)),
    async advance(durationMs = 0) {
      const end = now + durationMs;
      await settle();
      while (timers[0]?.at <= end) {
        const {at, work} = timers.shift();
        now = at;
        if (work) {
          await work();
          await settle();
        }
      }
      now = end;
    },
  };
};

export const seededRandom = (seed: number) => {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
};
