/** Raise this whenever the same file would give other strikes, so that saved ones are read again. */
export const READER_VERSION = 6
