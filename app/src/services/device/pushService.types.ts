import type {PushDevice, PushType} from '@workout-partner/domain';
import type {Unsubscribe} from './unsubscribe.types';

export interface ReceivedPush {
  type: PushType;
  sessionId?: string;
  /** True when the member tapped it; false when it came while the app was open. */
  opened: boolean;
}

/** Tokens and pushes that come before a listener wait for it. */
export interface PushService {
  /** Asks APNs for this phone's token, with no prompt. Every call is answered through `onToken`, once online. */
  register(): Promise<void>;
  onToken(listener: (device: PushDevice) => void): Unsubscribe;
  onReceive(listener: (push: ReceivedPush) => void): Unsubscribe;
}
