import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  registerDevice(): void;
  nextDevice(): Promise<{token: string; sandbox: boolean}>;
  nextPush(): Promise<{type: string; sessionId?: string; opened: boolean}>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePush');
