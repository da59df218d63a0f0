import type { CustomPaint } from '@/utils/paints/paint';
import type { Tuning } from '@/utils/paints/tuning';
import type { Recipe } from '@/utils/recipes/recipe';
import type { PhotoStore } from '@/utils/services/PhotoStore';
import type { Settings } from '@/utils/settings/settings';
import type { Repositories } from '@/utils/storage/createRepositories';
import type { Repository } from '@/utils/storage/createRepository';

import { rethrowAs } from './BackupError';
import { getPhotoFileNames, type BackupRecords, type Omissions } from './backupFormat';

type VersionedRecord = { id: string; updatedAt: number };

export type MergeCounts = {
  added: number;
  updated: number;
  upToDate: number;
  /** The stored record has a newer format version, or its read failed. It may be the newer one. */
  skipped: number;
};

export type MergePlan<T> = {
  recordsToWrite: T[];
  counts: MergeCounts;
  storedRecords: Map<string, T>;
  /** Whether storage holds a record that is unreadable and that the merge does not replace. */
  hasUnreadableRecords: boolean;
};

export type RestorePlan = {
  recipes: MergePlan<Recipe>;
  customPaints: MergePlan<CustomPaint>;
  tunings: MergePlan<Tuning>;
  hasNewerSettings: boolean;
};

export type RestoreSummary = {
  recipes: MergeCounts;
  customPaints: MergeCounts;
  tunings: MergeCounts;
  hasNewerSettings: boolean;
  changeCount: number;
  skippedCount: number;
};

/** Indexes `records` by id, keeping the newest record of an id that repeats. */
function indexRecords<T extends VersionedRecord>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  for (const record of records) {
    const previous = recordsById.get(record.id);
    if (!previous || record.updatedAt > previous.updatedAt) recordsById.set(record.id, record);
  }
  return recordsById;
}

async function planMerge<T extends VersionedRecord>(
  backupRecords: readonly T[],
  repository: Repository<T>,
  canRepair?: (storedRecord: T, backupRecord: T) => Promise<boolean>,
): Promise<MergePlan<T>> {
  const loadResult = await repository.loadAll().catch(rethrowAs('storageUnreadable'));
  const storedRecords = indexRecords(loadResult.records);
  const unreadableIds = new Set(loadResult.unreadableIds);

  async function getOutcome(record: T): Promise<keyof MergeCounts> {
    const { id, updatedAt } = record;
    if (unreadableIds.has(id)) return (await repository.isCorrupt(id)) ? 'updated' : 'skipped';

    const storedRecord = storedRecords.get(id);
    if (!storedRecord) return 'added';
    if (updatedAt === storedRecord.updatedAt && (await canRepair?.(storedRecord, record)))
      return 'updated';
    return updatedAt > storedRecord.updatedAt ? 'updated' : 'upToDate';
  }

  const recordsToWrite: T[] = [];
  const counts: MergeCounts = { added: 0, updated: 0, upToDate: 0, skipped: 0 };
  for (const record of indexRecords(backupRecords).values()) {
    const outcome = await getOutcome(record);
    counts[outcome] += 1;
    if (outcome === 'added' || outcome === 'updated') {
      recordsToWrite.push(record);
      unreadableIds.delete(record.id);
    }
  }
  return { recordsToWrite, counts, storedRecords, hasUnreadableRecords: unreadableIds.size > 0 };
}

/** Compares `backup` with storage by id and `updatedAt`. It writes nothing. */
export async function planRestore(
  backup: BackupRecords & Omissions,
  { repositories, photoStore }: { repositories: Repositories; photoStore: PhotoStore },
  settings: Settings,
): Promise<RestorePlan> {
  async function canReplaceLostPhoto(storedRecipe: Recipe, backupRecipe: Recipe): Promise<boolean> {
    const backupFileNames = getPhotoFileNames([backupRecipe]);
    for (const { fileName } of storedRecipe.photos) {
      const isInBackup =
        backupFileNames.includes(fileName) && !backup.missingPhotoFileNames.includes(fileName);
      if (isInBackup && !(await photoStore.hasFile(fileName))) return true;
    }
    return false;
  }

  return {
    recipes: await planMerge(backup.recipes, repositories.recipes, canReplaceLostPhoto),
    customPaints: await planMerge(backup.customPaints, repositories.customPaints),
    tunings: await planMerge(backup.tunings, repositories.tunings),
    hasNewerSettings: backup.settings.updatedAt > settings.updatedAt,
  };
}

export function summarizePlan(plan: RestorePlan): RestoreSummary {
  const { recipes, customPaints, tunings, hasNewerSettings } = plan;
  const sumCounts = (outcome: keyof MergeCounts): number =>
    recipes.counts[outcome] + customPaints.counts[outcome] + tunings.counts[outcome];

  return {
    recipes: recipes.counts,
    customPaints: customPaints.counts,
    tunings: tunings.counts,
    hasNewerSettings,
    changeCount: sumCounts('added') + sumCounts('updated') + (hasNewerSettings ? 1 : 0),
    skippedCount: sumCounts('skipped'),
  };
}
