import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { LinkAction } from '@/components/common/TextLink';
import { TOUCH_TARGET } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

type RatioSummaryProps = {
  title: string;
  /** Plain text before the link. */
  detail?: string;
  link?: LinkAction;
  isCompact: boolean;
};

const LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontScale: 1.3 };

/** Two lines that together form the touch target of `link`. */
export const RatioSummary = memo(function RatioSummary({
  title,
  detail,
  link,
  isCompact,
}: RatioSummaryProps): ReactNode {
  const titleText = (
    <Text variant={isCompact ? 'caption' : 'body'} weight="semibold" {...LINE_PROPS}>
      {title}
    </Text>
  );

  if (!link) return <View style={styles.summary}>{titleText}</View>;
  return (
    <Touchable
      aria-label={[link.label, title, detail].filter(Boolean).join(', ')}
      onPress={link.onPress}
      style={styles.summary}
    >
      {titleText}
      <Text variant="caption" color="onSurfaceVariant" {...LINE_PROPS}>
        {detail && `${detail} · `}
        <Text variant="caption" style={styles.link} {...LINE_PROPS}>
          {link.label}
        </Text>
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
