import type {Unsubscribe} from './unsubscribe.types';

export interface BackgroundWake {
  /** iOS chooses when. The app stays awake until every handler has ended, or for about 30 s. */
  onWake(handler: () => Promise<void>): Unsubscribe;
}
