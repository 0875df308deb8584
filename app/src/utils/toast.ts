import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

export const showToast = (message: string, kind: ToastKind = 'info'): void => {
  Toast.show({type: kind, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
};
