/** Hermes has neither Worker nor CompressionStream. */
export const ZIP_RUNTIME_OPTIONS = { useWebWorkers: false, useCompressionStream: false };
