import type { ReactNode } from 'react';

import type { DropCounts } from '@/utils/mix/formatMix';

import { Text, type TextVariant } from './Text';

type DropRatioProps = { drops: DropCounts; variant: TextVariant };

/** "8 : 12" in the colors of paint and thinner. */
export function DropRatio({ drops, variant }: DropRatioProps): ReactNode {
  return (
    <Text variant={variant} weight="semibold" color="onSurfaceVariant">
      <Text variant={variant} weight="semibold" color="paint">
        {drops.paintDrops}
      </Text>
      {' : '}
      <Text variant={variant} weight="semibold" color="thinner">
        {drops.thinnerDrops}
      </Text>
    </Text>
  );
}
