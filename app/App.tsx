import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {Backdrop, ErrorBoundary, ToastHost} from './src/components';
import {persistor, store} from './src/core/store';
import {AppNavigation} from './src/navigation/AppNavigation';
import {crashReports} from './src/services/device/crashReports';

export const App = () => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary onError={error => crashReports.record(error)}>
          <Provider store={store}>
            <PersistGate persistor={persistor} loading={<Backdrop />}>
              <AppNavigation />
            </PersistGate>
          </Provider>
        </ErrorBoundary>
        <ToastHost />
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({root: {flex: 1}});
