import {fireEvent, render, screen} from '@testing-library/react-native';
import {PhotoView} from '.';

test('a file that cannot be drawn offers a retry, which draws it again', () => {
  const onRetry = jest.fn();
  render(<PhotoView uri="file:///a.jpg" label="Gym" onRetry={onRetry} />);
  expect(screen.queryByText('Retry photo')).toBeNull();

  fireEvent(screen.getByLabelText('Gym'), 'error');
  fireEvent.press(screen.getByRole('button', {name: 'Retry photo'}));

  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Gym')).toBeOnTheScreen();
});

test.each(['-_-', 'A', 'AAAA', '////////'])(
  'the broken ThumbHash %s does not hide the photo',
  thumbHash => {
    render(<PhotoView uri="file:///a.jpg" label="Gym" thumbHash={thumbHash} />);
    expect(screen.getByLabelText('Gym')).toBeOnTheScreen();
  },
);
