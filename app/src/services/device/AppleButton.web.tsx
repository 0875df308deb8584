import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {Pressable, StyleSheet, Text, useColorScheme} from 'react-native';
import type {AppleButtonProps} from './appleSignIn.types';

const LABEL = 'Sign in with Apple';

export const AppleButton = ({onPress, disabled}: AppleButtonProps) => {
  const [backgroundColor, color] =
    useColorScheme() === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {backgroundColor},
        (pressed || disabled) && styles.dimmed,
      ]}>
      <MaterialDesignIcons name="apple" size={22} color={color} />
      <Text style={[styles.label, {color}]}>{LABEL}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    height: 52,
    borderRadius: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  dimmed: {opacity: 0.5},
  label: {fontSize: 19, fontWeight: '500'},
});
