import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  replace(
    regions: {id: string; lat: number; lng: number; radiusM: number}[],
  ): Promise<void>;
  /** Background time is held from the moment of arrival until `holdId` is ended. */
  nextArrival(): Promise<{regionId: string; holdId: string}>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeRegions');
