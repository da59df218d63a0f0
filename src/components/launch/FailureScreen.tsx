import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconCircle } from '@/components/common/IconCircle';
import { Screen } from '@/components/common/Screen';
import { ColorSchemeContext } from '@/components/common/useColors';

type FailureScreenProps = PropsWithChildren<{ title: string; message: string }>;

/** Renders without the store, so it follows the system theme. */
export function FailureScreen({ title, message, children }: FailureScreenProps): ReactNode {
  const isLight = useColorScheme() === 'light';

  return (
    <ColorSchemeContext value={isLight ? 'light' : 'dark'}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <Screen>
        <EmptyState
          illustration={<IconCircle icon="alert-outline" color="warning" />}
          title={title}
          message={message}
        >
          {children}
        </EmptyState>
      </Screen>
    </ColorSchemeContext>
  );
}
