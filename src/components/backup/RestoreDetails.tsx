import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import type { Manifest } from '@/utils/backup/backupFormat';
import { formatMergeCounts, formatOmissions, formatPhotoCount } from '@/utils/backup/formatBackup';
import type { RestoreSummary } from '@/utils/backup/planRestore';
import { formatCount } from '@/utils/text/formatCount';
import { formatDate } from '@/utils/text/formatDate';

import { ContentList } from './ContentList';

type RestoreDetailsProps = { manifest: Manifest; summary: RestoreSummary };

export function RestoreDetails({ manifest, summary }: RestoreDetailsProps): ReactNode {
  const omissions = formatOmissions(manifest);

  return (
    <>
      {summary.skippedCount > 0 && (
        <Banner
          title={`${formatCount(summary.skippedCount, 'item')} skipped`}
          message="The version on this device couldn't be read and may be newer, so it stays as it is."
        />
      )}
      {omissions && (
        <Banner
          title="Not everything is included"
          message={`${omissions} couldn't be read when this backup was made.`}
        />
      )}
      <ContentList
        title={`Backup from ${formatDate(manifest.createdAt)}`}
        detail={formatPhotoCount(manifest)}
        descriptions={{
          recipes: formatMergeCounts(summary.recipes),
          customPaints: formatMergeCounts(summary.customPaints),
          tunings: formatMergeCounts(summary.tunings),
          settings: summary.hasNewerSettings
            ? 'From the backup'
            : 'Kept as they are on this device',
        }}
      />
    </>
  );
}
