import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/dialogs/DialogHost';
import { WriteFailureDialog } from './components/dialogs/WriteFailureDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { MessageProvider } from './components/MessageProvider';
import { removeOldExports } from './lib/export/removeOldExports';
import type { Services } from './lib/services/services';
import { ServicesContext } from './lib/services/ServicesContext';
import { StoreProvider } from './lib/store/StoreProvider';
import { ThemeProvider } from './lib/theme/ThemeProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { UnexpectedErrorScreen } from './screens/launch/UnexpectedErrorScreen';

export function App({ services }: { services: Services }) {
  useEffect(() => {
    removeOldExports(services.files);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <ThemeProvider>
              <DialogHost>
                <ErrorBoundary
                  renderFallback={restart => <UnexpectedErrorScreen onRestart={restart} />}
                >
                  <MessageProvider>
                    <RootNavigator />
                  </MessageProvider>
                  <WriteFailureDialog />
                </ErrorBoundary>
              </DialogHost>
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
