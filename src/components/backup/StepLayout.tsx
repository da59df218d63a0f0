import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';

type StepLayoutProps = PropsWithChildren<{
  illustration: ReactNode;
  title: string;
  message: string;
  actions: ReactNode;
}>;

/** One step of a backup or a restore. `children` are the details below its message. */
export function StepLayout({
  illustration,
  title,
  message,
  actions,
  children,
}: StepLayoutProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {illustration}
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" align="center" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  summary: { alignItems: 'center', paddingHorizontal: 8, paddingVertical: 12 },
  title: { alignSelf: 'stretch', marginTop: 16 },
  message: { width: '100%', maxWidth: 380, marginTop: 8 },
});
