import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type AppDependencies } from './adapters/AppDependencies';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { AuthProvider } from './context/AuthContext';
import { ConnectivityProvider } from './context/ConnectivityContext';
import { DependenciesContext } from './context/DependenciesContext';
import { ErrorProvider } from './context/ErrorContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { createI18n } from './locales/createI18n';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(dependencies.deviceLocale.language));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ToastProvider>
                  <ErrorProvider>
                    <ConnectivityProvider>
                      <AuthProvider>
                        <StatusBar style="auto" />
                        <ErrorBoundary>
                          <RootNavigator />
                        </ErrorBoundary>
                      </AuthProvider>
                    </ConnectivityProvider>
                  </ErrorProvider>
                </ToastProvider>
              </ThemeProvider>
            </I18nextProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
