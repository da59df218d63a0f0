import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/utils/brand/colors';

import { Text } from './Text';
import { TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export type LinkAction = { label: string; onPress: () => void };

type TextLinkProps = LinkAction & { accessibleName?: string; color?: ColorRole };

export function TextLink({ label, onPress, accessibleName, color }: TextLinkProps): ReactNode {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.link}>
      <Text variant="caption" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
