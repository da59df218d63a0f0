import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useServices } from '@/components/common/useServices';
import { createAppStore, type AppStore } from '@/utils/store/createAppStore';

import { LoadFailureScreen } from './LoadFailureScreen';
import { SplashView } from './SplashView';
import { useAppFonts } from './useAppFonts';

type Launch = { status: 'loading' | 'failed' } | { status: 'loaded'; store: AppStore['store'] };

/** Creates the store, and renders `children` once the fonts and the stored settings have loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const areFontsSettled = useAppFonts();
  const [attemptCount, setAttemptCount] = useState(1);
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const isSettled = areFontsSettled && launch.status !== 'loading';

  useEffect(() => {
    const { store, loadResult, flushWrites } = createAppStore(services);
    void loadResult.then((status) => setLaunch({ status, store }));

    // The system can kill the process at any time after it leaves the foreground.
    const subscription = AppState.addEventListener('change', flushWrites);
    return () => {
      subscription.remove();
      flushWrites();
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  function retryLaunch(): void {
    setLaunch({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  if (!isSettled) return <SplashView />;
  if (launch.status !== 'loaded') {
    return <LoadFailureScreen canReset={attemptCount > 1} onRetry={retryLaunch} />;
  }
  return <Provider store={launch.store}>{children}</Provider>;
}
