import type {Place} from '@workout-partner/domain';
import type {Unsubscribe} from './unsubscribe.types';

export interface Geofences {
  /** Watches exactly these places. Being inside one already is not an arrival. */
  replace(places: readonly Place[]): Promise<void>;
  /** For one handler. An arrival waits for it, and the app stays awake until it has ended. */
  onEnter(handler: (placeId: string) => Promise<void>): Unsubscribe;
}
