import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {TapShield} from '@/components/ui/TapShield';
import {ToastProvider} from '@/components/ui/Toast';
import {StoreProvider} from '@/data/StoreProvider';
import {ServicesContext} from '@/services/ServicesContext';
import type {AppServices} from '@/services/types';
import {NORMAL_PALETTE} from '@/theme/palettes';
import {AppearanceProvider} from './AppearanceProvider';
import {CrashScreen} from './CrashScreen';
import {LinkReceiver} from './IncomingLinks';
import {RootNavigator} from './RootNavigator';
import {StorageMessages} from './StorageMessages';

export function App({services}: {services: AppServices}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider>
            <AppearanceProvider>
              <ToastProvider>
                <StorageMessages />
                <LinkReceiver />
                {/* Inside the store, so that recovering from a crash keeps all state. */}
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </ToastProvider>
            </AppearanceProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: NORMAL_PALETTE.background},
});
