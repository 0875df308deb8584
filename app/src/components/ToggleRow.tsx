import {StyleSheet, Switch, View} from 'react-native';
import {sizes, space} from '../utils/sizes';
import {usePalette} from '../utils/theme';
import {Txt} from './Txt';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const ToggleRow = ({
  label,
  detail,
  value,
  onChange,
  disabled,
}: ToggleRowProps) => {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Txt variant="strong">{label}</Txt>
        {!!detail && (
          <Txt variant="caption" colour="muted">
            {detail}
          </Txt>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={space.sm}
        trackColor={{true: palette.action, false: palette.outline}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
  },
  words: {flex: 1},
});
