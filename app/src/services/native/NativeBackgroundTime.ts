import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  beginHold(holdId: string): void;
  endHold(holdId: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBackgroundTime');
