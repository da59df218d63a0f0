/** Increment it, and add a migration, when a stored schema or a formula constant changes. */
export const STORAGE_FORMAT_VERSION = 1;
