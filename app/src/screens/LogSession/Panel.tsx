import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../components';
import {space} from '../../utils/sizes';

const DOUBLE_TAP_MS = 350;

interface PanelProps {
  /** The panel took the place of the control that was just tapped, so a second tap was not meant for it. */
  replacing?: boolean;
  children: ReactNode;
}

/** The controls, in reach of a thumb. They scroll only when large text leaves no other way. */
export const Panel = ({replacing = false, children}: PanelProps) => {
  const [deaf, setDeaf] = useState(replacing);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Card flush style={[styles.card, deaf && styles.deaf]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1},
  deaf: {pointerEvents: 'none'},
  content: {padding: space.md, gap: space.sm},
});
