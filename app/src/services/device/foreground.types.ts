import type {Unsubscribe} from './unsubscribe.types';

export interface Foreground {
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): Unsubscribe;
}
