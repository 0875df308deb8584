import type {Instant} from '@workout-partner/domain';

interface WidgetMember {
  name: string;
  done: number;
  goal: number;
}

export type WidgetContent =
  | {state: 'signedOut' | 'noDuo' | 'locked'}
  | {
      state: 'progress';
      me: WidgetMember;
      partner: WidgetMember;
      streakWeeks: number;
    };

/**
 * The widget knows no rules: it shows the first entry at once, and each later one when its time comes.
 * Swift reads this shape in ios/Shared/WidgetSnapshot.swift.
 */
export interface WidgetSnapshot {
  /** Earliest first. */
  entries: (WidgetContent & {from: Instant})[];
}

export interface Widget {
  show(snapshot: WidgetSnapshot): void;
}
