import type {PushService} from './pushService.types';
import {onWindowEvent} from './windowEvent.web';

// APNs does not reach a browser: a server in local mode lists its sends at /local/pushes.
export const pushService: PushService = {
  register: async () => {},
  onToken: listener => onWindowEvent('preview:push-token', listener),
  onReceive: listener => onWindowEvent('preview:push', listener),
};
