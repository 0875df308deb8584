import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {frameWithin} from '../../services/camera/framing';
import type {Size} from '../../services/camera/imaging.types';
import {radius, space} from '../../utils/sizes';
import {themedStyles} from '../../utils/theme';

interface FrameProps {
  /** Placed against the whole room, since a small frame has none to spare. */
  beside?: ReactNode;
  children: (frame: Size) => ReactNode;
}

/** The photo's shape, as large as the controls and the keyboard allow. */
export const Frame = ({beside, children}: FrameProps) => {
  const styles = useStyles();
  const [room, setRoom] = useState<Size | null>(null);
  const frame = room && frameWithin(room);
  return (
    <View
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout)}>
      {frame && <View style={[styles.frame, frame]}>{children(frame)}</View>}
      {beside}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    room: {
      flex: 1,
      marginHorizontal: space.edge,
      alignItems: 'center',
      justifyContent: 'center',
    },
    frame: {
      position: 'absolute',
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: palette.black,
    },
  }),
);
