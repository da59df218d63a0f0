import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/utils/brand/colors';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADII } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'onPrimary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName = label,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[isDisabled ? 'secondary' : variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        color={labelColor}
        weight={variant === 'secondary' ? 'medium' : 'semibold'}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceVariant },
  destructive: { backgroundColor: colors.error },
  label: { flexShrink: 1 },
}));
