import type { ReactNode } from 'react'
import { TIME_RANGE } from './ranges'

const WORD_JOINER = '\u2060'
const NO_BREAK_SPACE = '\u00a0'

/** A line may break after a dash, which would part "17:00–" from "20:00". */
export const unbroken = (text: string): ReactNode =>
  text.replace(TIME_RANGE, (range) => range.replace('–', `–${WORD_JOINER}`).replace(/ /g, NO_BREAK_SPACE))
