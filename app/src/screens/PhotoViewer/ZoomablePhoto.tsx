import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useZoom} from './useZoom';
import {fitInside} from './zoom';

interface ZoomablePhotoProps {
  aspectRatio: number;
  onDismiss: () => void;
  children: ReactNode;
}

export const ZoomablePhoto = ({
  aspectRatio,
  onDismiss,
  children,
}: ZoomablePhotoProps) => {
  const {width, height} = useWindowDimensions();
  const [frame, setFrame] = useState({width, height});
  const photo = fitInside(frame, aspectRatio);
  const {gesture, style} = useZoom(photo, frame, onDismiss);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}
        style={styles.frame}>
        <Animated.View style={[photo, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
