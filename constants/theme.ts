// Every colour, size and type style of the app. LOOK.md says how they are used.

export const colours = {
  background: '#120905',
  card: '#1f130c',
  raised: '#2b1f16',
  bars: '#170d08',
  accent: '#e69c3a',
  text: '#ece3d6',
  muted: '#a39582',
  hairline: 'rgba(255,255,255,0.08)',
  outline: '#7d6d5b',
  track: '#3a2c20',
  running: '#8fbf9a',
  frost: 'rgba(18,9,5,0.45)',
  deepFrost: 'rgba(18,9,5,0.9)',
  frostEdge: 'rgba(255,255,255,0.16)',
  fade: 'rgba(18,9,5,0.75)',
  clear: 'rgba(18,9,5,0)',
  white: '#ffffff',
  black: '#000000',
} as const

/** `solid` fills shapes, `text` is light enough to read on `tint`, and `sky` is the banner's gradient. */
export const tones = {
  green: { solid: '#22c55e', text: '#4ade80', tint: '#1d2c16', sky: ['#0c3b2a', '#14592f'] },
  amber: { solid: '#f59e0b', text: '#fbbf24', tint: '#3b260c', sky: ['#4a2706', '#744108'] },
  red: { solid: '#ef4444', text: '#fca5a5', tint: '#421a15', sky: ['#5c0f14', '#921d1d'] },
  grey: { solid: '#a39582', text: '#cfc4b4', tint: '#2b1f16', sky: ['#2a2420', '#4f463e'] },
} as const
export type Tone = keyof typeof tones

/** The banner's landscape in each tone's light, from the horizon to the foreground. */
export const scenery = {
  green: {
    glow: '#c9ec9b',
    sun: '#fff7c2',
    hills: '#4f9d57',
    town: '#2f7a4a',
    stone: '#e9c48a',
    trees: '#0f3d24',
  },
  amber: {
    glow: '#ffd27a',
    sun: '#fff3cf',
    hills: '#c07f2a',
    town: '#96591a',
    stone: '#f0c98f',
    trees: '#3f2a0c',
  },
  red: {
    glow: '#ff9d5c',
    sun: '#ffe2a8',
    hills: '#b8402f',
    town: '#86241f',
    stone: '#e8ab7c',
    trees: '#3d0d10',
  },
  grey: {
    glow: '#b5aa9b',
    sun: '#e4dccf',
    hills: '#7b7063',
    town: '#5f554b',
    stone: '#bfb09b',
    trees: '#2a231d',
  },
} as const satisfies Record<Tone, object>

/** A region with no strike, with one, with two, and with three or more. Each is lighter than the last. */
export const mapShades = ['#2b1f16', '#96402a', '#e0703a', '#fcd08a'] as const

export const space = { hair: 2, tight: 4, small: 8, gap: 12, gutter: 16, section: 20 } as const
export const radius = { badge: 6, tile: 8, card: 12, stat: 14, chip: 22 } as const
export const HAIRLINE = 0.5
export const MIN_TARGET = 44
export const TAB_BAR_HEIGHT = 56
/** On wide windows the app keeps a phone's proportions. */
export const MAX_WIDTH = 640

export type Weight = 'light' | 'regular' | 'semibold'

export const type = {
  hero: { fontSize: 30, lineHeight: 36, weight: 'light' },
  answer: { fontSize: 17, lineHeight: 23, weight: 'semibold' },
  title: { fontSize: 22, lineHeight: 28, weight: 'semibold' },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  cardTitle: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  lead: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  row: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  pill: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  tick: { fontSize: 11, lineHeight: 14, weight: 'regular' },
  overline: {
    fontSize: 10,
    lineHeight: 14,
    weight: 'semibold',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, { weight: Weight; [property: string]: unknown }>

/** Black or white, whichever reads better on a colour. One of them always reaches 4.5 to 1. */
export function inkOn(hex: string): string {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => ((parseInt(hex.slice(at, at + 2), 16) / 255 + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! > 0.179 ? colours.black : colours.white
}
