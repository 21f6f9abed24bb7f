import type { ReactNode } from 'react'

const WORD_JOINER = '\u2060'

/** A line may break after a dash, which would part "17:00–" from "20:00". */
export const unbroken = (text: string): ReactNode => text.replace(/(\S–)(?=\S)/g, `$1${WORD_JOINER}`)
