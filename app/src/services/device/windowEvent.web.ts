import type {Unsubscribe} from './unsubscribe.types';

/** Events named `preview:…` stand in for what only iOS can start; dispatch one from the console or a test. */
export const onWindowEvent = <Detail>(
  name: string,
  listener: (detail: Detail) => void,
): Unsubscribe => {
  const handle = (event: Event) =>
    listener((event as CustomEvent<Detail>).detail);
  window.addEventListener(name, handle);
  return () => window.removeEventListener(name, handle);
};
