// A stoppage, and the whole of today, in sentences.
import { groupBy, unique } from '@/lib/lists'
import { shapeOf } from '@/lib/strikes/schedule'
import type { Stoppage } from '@/lib/strikes/stoppages'
import { segmentsOn, type Segment } from '@/lib/strikes/timeline'
import type { Today } from '@/lib/strikes/today'
import { endTime, hoursText } from './hours'
import { laneModesText, linesText, placeText, strikeName } from './names'
import { capitalised, shortList, type Wording } from './wording'

function missText({ t }: Wording, { miss, strikes }: Stoppage): string | null {
  return miss && t(`miss.${miss}`, { part: strikes[0].limitedTo ?? '' })
}

/** The small print of a strike's row. */
export function stoppageRemarks(wording: Wording, stoppage: Stoppage): string[] {
  const { t } = wording
  const { strikes, lanes, day, miss } = stoppage
  const [strike] = strikes
  const unions = shortList(
    unique(strikes.flatMap((notice) => notice.unions.split(',').map((union) => union.trim()))).filter(
      Boolean,
    ),
    12,
  )
  const source = [strikes.length > 1 && t('strike.notices', { count: strikes.length }), unions]
    .filter(Boolean)
    .join(' · ')
  if (strike.status !== 'scheduled') return source ? [source] : []
  const isLimited = miss !== 'limited' && strikes.every((notice) => notice.limitedTo)
  const hoursDiffer = new Set(lanes.map((lane) => hoursText(wording, segmentsOn([lane], day)))).size > 1
  return [
    missText(wording, stoppage),
    isLimited && t('miss.limited', { part: strike.limitedTo }),
    hoursDiffer && t('strike.hoursDiffer'),
    source,
  ].flatMap((remark) => remark || [])
}

export type Sentence = { text: string; segments: Segment[] }

/** Who, where and when: followed lines with their own hours first, then the user's other transport. */
export function stoppageSentences(wording: Wording, stoppage: Stoppage): Sentence[] {
  const [strike] = stoppage.strikes
  const name = strikeName(wording, strike)
  const byLine = stoppage.lines.map(({ line, lanes }) => ({
    line,
    segments: segmentsOn(lanes, stoppage.day),
  }))
  const sentences = groupBy(byLine, ({ segments }) => shapeOf(segments)).map((group) => ({
    text: `${linesText(
      wording,
      group.map(({ line }) => line),
    )}: ${name}, ${hoursText(wording, group[0].segments)}.`,
    segments: group[0].segments,
  }))
  const otherModes = stoppage.modes.filter((mode) => mode !== 'metro')
  if (sentences.length > 0 && (!strike.sectorWide || otherModes.length === 0)) return sentences

  const who = `${name} (${placeText(wording, strike, 2)})`
  const what =
    stoppage.modes.length > 0
      ? `${laneModesText(wording, stoppage.lanes, stoppage.modes)}: ${who}, ${hoursText(wording, stoppage.segments)}.`
      : `${who}.`
  return [
    ...sentences,
    { text: [what, missText(wording, stoppage)].filter(Boolean).join(' '), segments: stoppage.segments },
  ]
}

const STOPPAGES_IN_BANNER = 2

/** Lines with the same strike hours share a sentence, even where their usual windows differ. */
function bannerSentences(wording: Wording, stoppage: Stoppage): string[] {
  const isSpread = new Set(stoppage.lines.map(({ line }) => line.operatorId)).size > 1
  return stoppageSentences(wording, isSpread ? { ...stoppage, lines: [] } : stoppage).map(({ text }) => text)
}

/** The banner's second line, a sentence at a time. */
export function bannerLines(wording: Wording, { verdict, lines }: Today, hasRegions: boolean): string[] {
  const { t } = wording
  if (verdict.kind === 'none') return [t(hasRegions ? 'banner.noneForYou' : 'banner.noneNationwide')]
  if (verdict.kind === 'ended') return [t('banner.ended', { time: endTime(verdict.at) })]
  const clear = lines.filter(({ today }) => today.length === 0).map(({ line }) => line)
  const more = verdict.stoppages.length - STOPPAGES_IN_BANNER
  return [
    ...verdict.stoppages
      .slice(0, STOPPAGES_IN_BANNER)
      .flatMap((stoppage) => bannerSentences(wording, stoppage)),
    ...(more > 0 ? [t('banner.more', { count: more })] : []),
    ...(clear.length > 0 && clear.length <= 5
      ? [t('banner.lineClear', { lines: linesText(wording, clear) })]
      : []),
  ].map(capitalised)
}
