import type {Unsubscribe} from '../services/device/unsubscribe.types';
import type {AppStore, RootState} from './createStore';

/** Calls `listener` whenever the selected value changes, outside React. The listener may dispatch. */
export const watchStore = <Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value, previous: Value) => void,
): Unsubscribe => {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const previous = seen;
    seen = select(store.getState());
    if (seen !== previous) {
      listener(seen, previous);
    }
  });
};
