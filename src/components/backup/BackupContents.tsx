import type { ReactNode } from 'react';

import { formatCount } from '@/utils/text/formatCount';

import { ContentList } from './ContentList';

type BackupContentsProps = {
  title: string;
  sizeText: string | undefined;
  recipesText: string;
  customPaintCount: number;
  tuningCount: number;
};

export function BackupContents({
  title,
  sizeText,
  recipesText,
  customPaintCount,
  tuningCount,
}: BackupContentsProps): ReactNode {
  return (
    <ContentList
      title={title}
      detail={sizeText}
      descriptions={{
        recipes: recipesText,
        customPaints: customPaintCount > 0 ? formatCount(customPaintCount, 'paint') : 'None yet',
        tunings: tuningCount > 0 ? formatCount(tuningCount, 'tuned paint') : 'None yet',
        settings: 'Theme, units, nozzles and defaults',
      }}
    />
  );
}
