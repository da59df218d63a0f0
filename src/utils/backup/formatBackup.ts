import { formatCount, formatInteger } from '@/utils/text/formatCount';
import { preventLineBreaks } from '@/utils/text/preventLineBreaks';

import type { Manifest, Omissions } from './backupFormat';
import type { MergeCounts } from './planRestore';

export function formatPhotoCount({ photoCount, missingPhotoFileNames }: Manifest): string {
  return formatCount(photoCount - missingPhotoFileNames.length, 'photo');
}

/** Returns "2 recipes and 1 photo", or `undefined` if the backup is complete. */
export function formatOmissions(omissions: Omissions): string | undefined {
  const counts = {
    recipe: omissions.unreadableRecipeCount,
    paint: omissions.unreadablePaintCount,
    photo: omissions.missingPhotoFileNames.length,
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const lastPart = parts.pop();
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

/** Returns "3 new · 1 updated · 8 already up to date", without the counts that are 0. */
export function formatMergeCounts({ added, updated, upToDate, skipped }: MergeCounts): string {
  const parts = Object.entries({ new: added, updated, 'already up to date': upToDate, skipped })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => preventLineBreaks(`${formatInteger(count)} ${label}`));
  return parts.length > 0 ? parts.join(' · ') : 'None in this backup';
}
