import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/utils/services/Services';

import { NoticeToast } from './common/NoticeToast';
import { ServicesContext } from './common/useServices';
import { CrashScreen } from './launch/CrashScreen';
import { LaunchGate } from './launch/LaunchGate';
import { PreferredThemeProvider } from './launch/PreferredThemeProvider';
import { AppNavigation } from './navigation/AppNavigation';

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <LaunchGate>
                <PreferredThemeProvider>
                  <AppNavigation />
                  <NoticeToast />
                </PreferredThemeProvider>
              </LaunchGate>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
