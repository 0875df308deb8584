import {AppleButton as SystemButton} from '@invertase/react-native-apple-authentication';
import {StyleSheet, useColorScheme, View} from 'react-native';
import type {AppleButtonProps} from './appleSignIn.types';

export const AppleButton = ({onPress, disabled}: AppleButtonProps) => {
  const dark = useColorScheme() === 'dark';
  return (
    <View style={disabled && styles.disabled}>
      <SystemButton
        buttonType={SystemButton.Type.SIGN_IN}
        buttonStyle={dark ? SystemButton.Style.WHITE : SystemButton.Style.BLACK}
        cornerRadius={26}
        style={styles.button}
        // VoiceOver can press the button whatever its pointer events.
        onPress={() => !disabled && onPress()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: {width: '100%', height: 52},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
});
