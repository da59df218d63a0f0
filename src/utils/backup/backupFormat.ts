import * as v from 'valibot';

import { customPaintSchema, type CustomPaint } from '@/utils/paints/paint';
import { tuningSchema, type Tuning } from '@/utils/paints/tuning';
import { getFileNames } from '@/utils/recipes/getFileNames';
import { photoSchema, recipeSchema, type Recipe } from '@/utils/recipes/recipe';
import { settingsSchema, type Settings } from '@/utils/settings/settings';
import { wholeNumberSchema } from '@/utils/text/valueSchemas';

/** Increment it together with `STORAGE_FORMAT_VERSION`, and keep reading the earlier versions. */
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'skimdrop-backup.json';
/** Keeps a batch of the largest possible recipes under `MAX_ENTRY_BYTE_COUNT`. */
export const RECIPE_BATCH_SIZE = 100;
/** An entry is held in memory as a whole. */
export const MAX_ENTRY_BYTE_COUNT = 50_000_000;
/** The central directory is held in memory as a whole. */
export const MAX_ENTRY_COUNT = 65_535;

export const versionSchema = v.object({ formatVersion: wholeNumberSchema });

export const manifestSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  createdAt: wholeNumberSchema,
  recipeBatchCount: v.pipe(wholeNumberSchema, v.maxValue(MAX_ENTRY_COUNT)),
  /** Counts the photos that the recipes refer to, including the missing ones. */
  photoCount: wholeNumberSchema,
  unreadableRecipeCount: wholeNumberSchema,
  unreadablePaintCount: wholeNumberSchema,
  missingPhotoFileNames: v.array(photoSchema.entries.fileName),
  settings: settingsSchema,
  customPaints: v.array(customPaintSchema),
  tunings: v.array(tuningSchema),
});

export const recipeBatchSchema = v.pipe(v.array(recipeSchema), v.maxLength(RECIPE_BATCH_SIZE));

export type Manifest = v.InferOutput<typeof manifestSchema>;

export type BackupRecords = {
  recipes: Recipe[];
  customPaints: CustomPaint[];
  tunings: Tuning[];
  settings: Settings;
};

/** What could not be read when the backup was written. */
export type Omissions = Pick<
  Manifest,
  'unreadableRecipeCount' | 'unreadablePaintCount' | 'missingPhotoFileNames'
>;

export function getRecipeEntryName(batchIndex: number): string {
  return `recipes/${batchIndex + 1}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

export function getPhotoFileNames(recipes: readonly Recipe[]): string[] {
  return [...new Set(recipes.flatMap(({ photos }) => getFileNames(photos)))];
}

/** Uses the local date of `createdAt`: "skimdrop-backup-2027-01-08.zip". */
export function getBackupFileName(createdAt: number): string {
  const date = new Date(createdAt);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `skimdrop-backup-${parts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}
