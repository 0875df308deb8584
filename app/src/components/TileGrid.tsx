import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface Tile {
  icon: IconName;
  label: string;
  detail?: string;
  locked?: boolean;
  onPress?: () => void;
}

interface TileGridProps {
  tiles: readonly Tile[];
  columns?: number;
}

const LARGE_TEXT = 1.3;

export const TileGrid = ({tiles, columns = 2}: TileGridProps) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const across = fontScale > LARGE_TEXT ? Math.max(columns - 1, 1) : columns;
  return (
    <View style={styles.grid}>
      {tiles.map(({icon, label, detail, locked, onPress}) => {
        const Frame = onPress ? Tappable : View;
        return (
          <View key={label} style={[styles.cell, {width: `${100 / across}%`}]}>
            <Frame
              accessible
              aria-label={[label, locked && 'locked', detail]
                .filter(Boolean)
                .join(', ')}
              {...(onPress && {onPress})}
              style={styles.tile}>
              <View style={locked && styles.dimmed}>
                <Icon
                  name={icon}
                  size={sizes.bigIcon}
                  colour={locked ? 'muted' : 'link'}
                />
              </View>
              <Txt variant="label" colour={locked ? 'muted' : 'text'} centred>
                {label}
              </Txt>
              {!!detail && (
                <Txt variant="caption" colour="muted" centred>
                  {detail}
                </Txt>
              )}
              {locked && (
                <View style={styles.lock}>
                  <Icon name="lock" size={sizes.smallIcon} colour="muted" />
                </View>
              )}
            </Frame>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm},
    cell: {padding: space.xs},
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.xl,
      paddingHorizontal: space.sm,
      borderRadius: radius.tile,
      backgroundColor: palette.well,
    },
    dimmed: {opacity: 0.4},
    lock: {position: 'absolute', top: space.sm, right: space.sm},
  }),
);
