import type {Instant} from '@workout-partner/domain';
import {engine} from '../core/store';

/** Reads server time at the moment of the call. */
export const useClock = (): (() => Instant) => engine.now;
