import {fakeNativeModules} from './testing/nativeModules';

it('hands Swift the snapshot as JSON', () => {
  const show = jest.fn();
  fakeNativeModules({NativeWidget: {show}});
  const me = {name: '"Al" 💪', done: 1, goal: 3};
  const entries = [
    {from: 0, state: 'progress', me, partner: me, streakWeeks: 2},
    {from: 1_800_000_000_000, state: 'locked'},
  ];
  require('./widget').widget.show({entries});
  expect(JSON.parse(show.mock.lastCall[0])).toEqual({entries});
});
