import {PLACES} from '@workout-partner/domain';
import type {MouseEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {metresFrom, movedBy} from './flatEarth.web';
import type {PlaceMapProps} from './PlaceMap.types';

const METRES_PER_PIXEL = 2.5;
const GRID = 100 / METRES_PER_PIXEL;

/** A plain grid to scale, since the preview uses no tile service. */
export const PlaceMap = ({centre, pin, onPin, tint, style}: PlaceMapProps) => {
  const offset = pin && metresFrom(centre, pin);

  const movePin = ({currentTarget, clientX, clientY}: MouseEvent) => {
    const box = currentTarget.getBoundingClientRect();
    const east = clientX - box.left - box.width / 2;
    const north = box.top + box.height / 2 - clientY;
    onPin(movedBy(centre, east * METRES_PER_PIXEL, north * METRES_PER_PIXEL));
  };

  return (
    <View style={[styles.map, style]}>
      <svg
        role="application"
        aria-label="Map"
        width="100%"
        height="100%"
        style={styles.drawing}
        onClick={movePin}>
        <pattern
          id="grid"
          width={GRID}
          height={GRID}
          patternUnits="userSpaceOnUse">
          <path d={`M${GRID} 0H0V${GRID}`} fill="none" stroke="#C3CED8" />
        </pattern>
        <rect width="100%" height="100%" fill="url(#grid)" />
        {offset && (
          <g
            fill={tint}
            transform={`translate(${offset.east / METRES_PER_PIXEL} ${-offset.north / METRES_PER_PIXEL})`}>
            <circle
              cx="50%"
              cy="50%"
              r={PLACES.radiusM / METRES_PER_PIXEL}
              fillOpacity={0.2}
              stroke={tint}
            />
            <circle cx="50%" cy="50%" r={8} stroke="white" strokeWidth={3} />
          </g>
        )}
        <text
          x={16}
          y={24}
          fontFamily="sans-serif"
          fontSize={12}
          fill="#3C4650">
          Apple Maps on iPhone. A square is 100 m.
        </text>
      </svg>
    </View>
  );
};

const styles = StyleSheet.create({
  map: {backgroundColor: '#E4EBF0', overflow: 'hidden'},
  drawing: {position: 'absolute', cursor: 'pointer'},
});
