/**
 * Saved strikes are read again when this differs from theirs. It is a fingerprint of the reader, so that it
 * cannot be forgotten: `version.test.ts` prints the new one.
 */
export const READER_VERSION = 1215914283
