import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';
import { RADII } from './theme';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = {
  message: string;
  /** A bold sentence before `message`, without its period. */
  title?: string;
  tone?: 'warning' | 'info';
  action?: LinkAction;
};

export function Banner({ message, title, tone = 'warning', action }: BannerProps): ReactNode {
  const styles = useStyles();
  const color = tone === 'warning' ? 'warning' : 'onSurface';
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={tone === 'warning' ? 'alert-outline' : 'information-outline'} color={color} />
      <View style={styles.content}>
        <Text role="alert" variant="caption" color={color}>
          {title && (
            <Text variant="caption" weight="semibold" color={color}>
              {`${title}. `}
            </Text>
          )}
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} color={color} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  warning: { backgroundColor: colors.warningContainer },
  info: { backgroundColor: colors.surfaceVariant },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -8, marginBottom: -12 },
}));
