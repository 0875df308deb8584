import {PLACES} from '@workout-partner/domain';
import {useEffect, useRef} from 'react';
import MapView, {Circle, Marker} from 'react-native-maps';
import type {LatLng} from 'react-native-maps';
import type {PlaceMapProps} from './PlaceMap.types';

const regionAround = (latitude: number, longitude: number) => ({
  latitude,
  longitude,
  latitudeDelta: 0.008,
  longitudeDelta: 0.008,
});

export const PlaceMap = ({centre, pin, onPin, tint, style}: PlaceMapProps) => {
  const map = useRef<MapView>(null);
  useEffect(() => {
    map.current?.animateToRegion(regionAround(centre.lat, centre.lng));
  }, [centre.lat, centre.lng]);

  const point = pin && {latitude: pin.lat, longitude: pin.lng};
  const movePin = (event: {nativeEvent: {coordinate: LatLng}}) => {
    const {latitude, longitude} = event.nativeEvent.coordinate;
    onPin({lat: latitude, lng: longitude});
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel="Map"
      style={style}
      initialRegion={regionAround(centre.lat, centre.lng)}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={movePin}>
      {point && (
        <Circle
          center={point}
          radius={PLACES.radiusM}
          strokeColor={tint}
          fillColor={`${tint}33`}
        />
      )}
      {point && (
        <Marker
          coordinate={point}
          pinColor={tint}
          draggable
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
};
