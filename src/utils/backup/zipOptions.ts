/** Hermes has neither Worker nor CompressionStream, so zip.js runs its own inflate in line. */
export const ZIP_RUNTIME_OPTIONS = { useWebWorkers: false, useCompressionStream: false };
