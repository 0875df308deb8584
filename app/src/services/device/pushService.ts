import {PUSH_TYPES} from '@workout-partner/domain';
import {nativeEvents} from '../native/nativeEvents';
import NativePush from '../native/NativePush';
import type {PushService} from './pushService.types';

const onDevice = nativeEvents(() => NativePush.nextDevice());
const onPush = nativeEvents(() => NativePush.nextPush());

export const pushService: PushService = {
  register: async () => NativePush.registerDevice(),

  onToken: listener =>
    onDevice(({token, sandbox}) =>
      listener({token, environment: sandbox ? 'sandbox' : 'production'}),
    ),

  onReceive: listener =>
    onPush(push => {
      // A newer server may send kinds that this version does not know.
      const type = PUSH_TYPES.find(known => known === push.type);
      if (type) {
        listener({...push, type});
      }
    }),
};
