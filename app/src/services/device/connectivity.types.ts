import type {Unsubscribe} from './unsubscribe.types';

/** A hint to try again, never a reason not to try: iOS can be a minute behind. */
export interface Connectivity {
  /** Also tells a new listener how things stand. */
  onChange(listener: (online: boolean) => void): Unsubscribe;
}
