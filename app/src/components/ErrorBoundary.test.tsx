import {fireEvent, render, screen} from '@testing-library/react-native';
import {ErrorBoundary, Txt} from '.';

test('a screen that throws is reported, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  let failure = new Error('broken');
  const Fragile = () => {
    if (failure) {
      throw failure;
    }
    return <Txt>Home</Txt>;
  };
  render(
    <ErrorBoundary onError={onError}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(failure);

  failure = null;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
