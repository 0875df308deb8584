import type {Unsubscribe} from './unsubscribe.types';

/** A hint to try again, never a reason not to try: iOS can be a minute behind. */
export interface Connectivity {
  onChange(listener: (online: boolean) => void): Unsubscribe;
}
