import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  read(): {
    serverAddress: string;
    termsAddress: string;
    privacyAddress: string;
    reportAddress: string;
    /** Who this phone is to a server in local mode; empty when the real services are in use. */
    localUser: string;
  };
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
