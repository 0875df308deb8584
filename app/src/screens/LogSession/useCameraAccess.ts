import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {cameraAccess} from '../../services/camera/cameraAccess';
import type {PermissionStatus} from '../../services/device/permissions.types';

/** Whether the camera may run: asks on first use, and looks again on each return to the app. */
export const useCameraAccess = () => {
  const [access, setAccess] = useState<PermissionStatus | null>(null);
  const [foreground, setForeground] = useState(
    AppState.currentState !== 'background',
  );
  const focused = useIsFocused();

  useEffect(() => {
    void cameraAccess.check().then(async status => {
      setAccess(status);
      if (status === 'unasked') {
        setAccess(await cameraAccess.request());
      }
    });
    const subscription = AppState.addEventListener('change', state => {
      setForeground(state === 'active');
      if (state === 'active') {
        void cameraAccess.check().then(setAccess);
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    access,
    showing: focused && foreground,
    ask: () => cameraAccess.request().then(setAccess),
  };
};
