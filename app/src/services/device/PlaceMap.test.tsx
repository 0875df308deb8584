import {fireEvent, render, screen} from '@testing-library/react-native';
import {Circle} from 'react-native-maps';
import {PlaceMap} from './PlaceMap';

// The library is native views throughout.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

it('draws the reminder’s radius, and moves the pin to a tap', () => {
  const onPin = jest.fn();
  const gym = {lat: 51.5, lng: -0.1};
  render(
    <PlaceMap
      centre={gym}
      pin={gym}
      onPin={onPin}
      tint="#0F6DB6"
      style={null}
    />,
  );
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: {latitude: 51.5, longitude: -0.1},
    radius: 150,
  });

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: {coordinate: {latitude: 52, longitude: 1}},
  });
  expect(onPin).toHaveBeenCalledWith({lat: 52, lng: 1});
});
