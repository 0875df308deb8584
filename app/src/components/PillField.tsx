import {TEXT_RULES, textLength} from '@workout-partner/domain';
import type {TextKind} from '@workout-partner/domain';
import {useState} from 'react';
import type {Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {fontGrowth, fonts} from '../utils/fonts';
import {radius, sizes, space, textSize} from '../utils/sizes';
import {themedStyles, usePalette} from '../utils/theme';
import {Txt} from './Txt';

interface PillFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Leaves the label to screen readers, where the placeholder says enough. */
  labelHidden?: boolean;
  error?: string | false | null;
  /** Counts characters against this kind of text's limit. */
  counter?: TextKind;
  ref?: Ref<TextInput>;
}

export const PillField = ({
  label,
  labelHidden,
  error,
  counter,
  style,
  onFocus,
  onBlur,
  ...input
}: PillFieldProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Txt aria-hidden variant="label" colour="muted" style={styles.inset}>
          {label}
        </Txt>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={fontGrowth.free}
        placeholderTextColor={palette.muted}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {(!!error || !!counter) && (
        <View style={[styles.notes, styles.inset]}>
          {!!error && (
            <Txt
              role="alert"
              variant="caption"
              colour="danger"
              style={styles.error}>
              {error}
            </Txt>
          )}
          {counter && <Counter kind={counter} text={input.value} />}
        </View>
      )}
    </View>
  );
};

interface CounterProps {
  kind: TextKind;
  text: string;
}

const Counter = ({kind, text}: CounterProps) => {
  const [length, {max}] = [textLength(text), TEXT_RULES[kind]];
  return (
    <Txt variant="caption" colour={length > max ? 'danger' : 'muted'}>
      {length}/{max}
    </Txt>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    field: {gap: space.xs},
    inset: {paddingHorizontal: space.lg},
    input: {
      minHeight: sizes.control,
      paddingHorizontal: space.lg,
      paddingTop: space.md,
      paddingBottom: space.md,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: palette.outline,
      outlineStyle: 'solid',
      outlineWidth: 0,
      backgroundColor: palette.card,
      color: palette.text,
      fontFamily: fonts.regular,
      fontSize: textSize.body,
    },
    focused: {borderColor: palette.link},
    invalid: {borderColor: palette.danger},
    notes: {flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm},
    error: {flex: 1},
  }),
);
