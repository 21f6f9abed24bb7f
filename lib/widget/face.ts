// All that a layout draws, as plain values: iOS stores them for another process, which has no theme and takes no null.
import { colours, tones, type Tone } from '@/constants/theme'
import { range } from '@/lib/lists'
import type { Segment } from '@/lib/strikes/timeline'
import { MINUTES_PER_DAY } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'

/** As in app.config.ts. */
export const WIDGET_NAME = 'StrikeToday'
const TODAY_LINK = 'italystrikes:///'

/** An empty text is left out. */
type WidgetText = { date: string; status: string; answer: string; detail: string; next: string }

const SYMBOLS = {
  red: 'exclamationmark.triangle.fill',
  amber: 'exclamationmark.circle.fill',
  green: 'checkmark.circle.fill',
  grey: 'info.circle.fill',
} as const

const CELL_MINUTES = 30

/** The worst first, so that a strike is widened to whole cells, and a window never is. */
const CELLS = [
  { kind: 'risk', colour: tones.red.solid, height: 12 },
  { kind: 'unknown', colour: tones.red.text, height: 9 },
  { kind: 'usual', colour: tones.green.solid, height: 4 },
  { kind: 'guaranteed', colour: tones.green.solid, height: 6 },
] as const
const EMPTY_CELL = { kind: 'none', colour: colours.outline, height: 2 } as const

function cellsOf(segments: Segment[]) {
  if (!segments[0]) return []
  const day = romeDay(segments[0].start)
  return range(1, MINUTES_PER_DAY / CELL_MINUTES).map((cell) => {
    const from = romeInstant(day, (cell - 1) * CELL_MINUTES)
    const to = romeInstant(day, cell * CELL_MINUTES)
    const kinds = segments.flatMap(({ kind, start, end }) => (start < to && from < end ? kind : []))
    return CELLS.find(({ kind }) => kinds.includes(kind)) ?? EMPTY_CELL
  })
}

export function faceOf(tone: Tone, text: WidgetText, segments: Segment[] = []) {
  const sentences = [text.date, text.status, text.answer, text.detail, text.next].filter(Boolean)
  return {
    ...text,
    label: sentences.map((sentence) => sentence.replace(/\.?$/, '.')).join(' '),
    tone,
    symbol: SYMBOLS[tone],
    top: tones[tone].sky[1],
    bottom: colours.card,
    ink: colours.white,
    softInk: colours.text,
    bar: cellsOf(segments),
    /** Each begins a quarter of the bar. */
    hours: ['0', '6', '12', '18'],
    link: TODAY_LINK,
  }
}

export type WidgetFace = ReturnType<typeof faceOf>
