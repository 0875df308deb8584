import {AppState} from 'react-native';
import {foreground} from './foreground';

test('an alert or Control Centre over the app is not the background', () => {
  const listener = jest.fn();
  foreground.onChange(listener);
  const [, emit] = AppState.addEventListener.mock.lastCall;
  const active = ['inactive', 'background', 'active'].map(state => {
    AppState.currentState = state;
    emit(state);
    return foreground.isActive();
  });
  expect(active).toEqual([true, false, true]);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
