import {useEffect, useRef} from 'react';
import type {ComponentRef, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, sizes, space} from '../utils/sizes';
import {themedStyles} from '../utils/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface ChoiceSheetProps<Value> {
  visible: boolean;
  title: string;
  choices: readonly {value: Value; label: string; icon?: IconName}[];
  value?: Value;
  onChoose: (value: Value) => void;
  /** After a choice, a drag or a tap outside: set `visible` to false. */
  onClose: () => void;
  /** Above the choices, such as a field for one of the member's own. */
  children?: ReactNode;
}

const SHARE_OF_SCREEN = 0.7;

export const ChoiceSheet = <Value extends string>({
  visible,
  title,
  choices,
  value,
  onChoose,
  onClose,
  children,
}: ChoiceSheetProps<Value>) => {
  const styles = useStyles();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  const isOpen = useRef(false);
  const {height} = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();
  const rows = choices.length + (children ? 4 : 2);

  useEffect(() => {
    if (visible) {
      sheet.current?.open();
    } else if (isOpen.current) {
      sheet.current?.close();
    }
    isOpen.current = visible;
  }, [visible]);

  return (
    <RBSheet
      ref={sheet}
      draggable
      closeOnPressBack
      height={Math.min(rows * sizes.control + bottom, height * SHARE_OF_SCREEN)}
      onClose={() => {
        isOpen.current = false;
        onClose();
      }}
      customStyles={{container: styles.sheet}}>
      <View style={styles.top}>
        <Txt role="heading" variant="heading" style={styles.grow}>
          {title}
        </Txt>
        <IconButton
          icon="close"
          label="Close"
          colour="muted"
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.list,
          {paddingBottom: bottom + space.md},
        ]}>
        {children}
        {choices.map(choice => {
          const chosen = choice.value === value;
          return (
            <Tappable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={chosen}
              onPress={() => {
                onChoose(choice.value);
                onClose();
              }}
              style={[styles.choice, chosen && styles.chosen]}>
              {choice.icon && <Icon name={choice.icon} colour="link" />}
              <Txt variant={chosen ? 'strong' : 'body'} style={styles.grow}>
                {choice.label}
              </Txt>
              {chosen && <Icon name="check" colour="link" />}
            </Tappable>
          );
        })}
      </ScrollView>
    </RBSheet>
  );
};

const useStyles = themedStyles(palette =>
  StyleSheet.create({
    sheet: {
      // Gives way to the keyboard instead of sliding off the top.
      flexShrink: 1,
      maxHeight: '90%',
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: palette.card,
    },
    top: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.xl,
      paddingRight: space.sm,
    },
    grow: {flex: 1},
    list: {paddingHorizontal: space.md},
    choice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: sizes.control,
      paddingHorizontal: space.lg,
      borderRadius: radius.pill,
    },
    chosen: {backgroundColor: palette.tint},
  }),
);
