import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconCircle } from '@/components/common/IconCircle';
import { Screen } from '@/components/common/Screen';
import { ThemeProvider } from '@/components/common/ThemeProvider';

type FailureScreenProps = PropsWithChildren<{ title: string; message: string }>;

/** Renders without the store, so it follows the system theme. */
export function FailureScreen({ title, message, children }: FailureScreenProps): ReactNode {
  const isDark = useColorScheme() !== 'light';

  return (
    <ThemeProvider isDark={isDark}>
      <Screen>
        <EmptyState
          illustration={<IconCircle icon="alert-outline" color="warning" />}
          title={title}
          message={message}
        >
          {children}
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
