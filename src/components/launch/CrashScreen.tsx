import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/common/Button';

import { FailureScreen } from './FailureScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  return (
    <FailureScreen
      title="Something went wrong"
      message="Skimdrop ran into a problem. Your saved recipes and paints are safe."
    >
      <Button label="Restart Skimdrop" onPress={() => resetErrorBoundary()} />
    </FailureScreen>
  );
}
