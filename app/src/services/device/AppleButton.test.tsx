import {render, screen} from '@testing-library/react-native';
import {AppleButton} from './AppleButton';

it.each([
  [false, 1],
  [true, 0],
])(
  'with disabled=%s, a press of Apple’s button signs in %i times',
  (disabled, times) => {
    const onPress = jest.fn();
    render(<AppleButton onPress={onPress} disabled={disabled} />);
    screen
      .UNSAFE_getByType('RNAppleAuthButtonViewManagerBlackSignIn')
      .props.onPress();
    expect(onPress).toHaveBeenCalledTimes(times);
  },
);
