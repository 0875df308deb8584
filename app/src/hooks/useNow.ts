import type {Instant} from '@workout-partner/domain';
import {useAppSelector} from './useStore';

/** Server time, moving on each minute. */
export const useNow = (): Instant => useAppSelector(state => state.now);
