import {createSelector} from '@reduxjs/toolkit';
import {isPro, rollOver} from '@workout-partner/domain';
import type {Home, Instant, Member} from '@workout-partner/domain';
import {widget} from '../services/device/widget';
import type {
  WidgetContent,
  WidgetSnapshot,
} from '../services/device/widget.types';
import {selectHome} from '../services/home/selectHome';
import type {RootState} from './createStore';
import {store} from './store';
import {watchStore} from './watchStore';

const figures = ({displayName, done, goal}: Member) => ({
  name: displayName,
  done,
  goal,
});

const contentAt = (home: Home, at: Instant): WidgetContent => {
  const {duo, members} = rollOver(home, at);
  const me = members.find(({id}) => id === home.me.id);
  const partner = members.find(({id}) => id !== home.me.id);
  if (duo?.status !== 'active' || !me || !partner) {
    return {state: 'noDuo'};
  }
  return isPro(duo, at)
    ? {
        state: 'progress',
        me: figures(me),
        partner: figures(partner),
        streakWeeks: duo.streakWeeks,
      }
    : {state: 'locked'};
};

/** What holds now, then what will at the week's end and when Pro expires, should the app not run again. */
const snapshotOf = (
  home: Home,
  now: Instant,
  clockOffset: number,
): WidgetSnapshot => {
  const changes = [home.week?.endsAt, home.duo?.proUntil]
    .flatMap(iso => (iso ? Date.parse(iso) : []))
    .filter(at => at > now)
    .sort((a, b) => a - b);
  return {
    entries: [
      // Not dated now, or each minute would make a new snapshot.
      {from: 0, ...contentAt(home, now)},
      // The widget goes by the phone's clock.
      ...changes.map(at => ({from: at - clockOffset, ...contentAt(home, at)})),
    ],
  };
};

// As text, so that an equal snapshot is no change: iOS rations a widget's reloads.
const selectSnapshotText = createSelector(
  [
    selectHome,
    (state: RootState) => state.now,
    (state: RootState) => state.clockOffset,
  ],
  (home, now, clockOffset) =>
    home && JSON.stringify(snapshotOf(home, now, clockOffset)),
);

/** Follows the store, so a background wake-up that refreshes Home refreshes the widget. Signing out clears it. */
export const startWidget = (): void => {
  const show = (text: string | null) => text && widget.show(JSON.parse(text));
  watchStore(store, selectSnapshotText, show);
  show(selectSnapshotText(store.getState()));
};
