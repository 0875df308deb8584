import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {navigationRef, resumeNavigation} from '../services/navigation';
import {usePalette} from '../utils/theme';
import {followDeepLinks} from './deepLinks';
import {RootNavigator} from './RootNavigator';

export const AppNavigation = () => {
  const {ground} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: ground},
    }),
    [ground],
  );
  useEffect(followDeepLinks, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={resumeNavigation}
      onStateChange={resumeNavigation}>
      <RootNavigator />
    </NavigationContainer>
  );
};
