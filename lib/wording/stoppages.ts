// A stoppage, and the whole of today, in sentences.
import { groupBy, unique } from '@/lib/lists'
import type { Lane } from '@/lib/strikes/lanes'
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

export type Sentence = { text: string; segments: Segment[] }

/** A stoppage's followed lines, grouped by their hours. */
function lineHours(wording: Wording, { lines, day }: Stoppage) {
  const byLine = lines.map(({ line, lanes }) => ({ line, segments: segmentsOn(lanes, day) }))
  return groupBy(byLine, ({ segments }) => shapeOf(segments)).map((group) => ({
    names: linesText(
      wording,
      group.map(({ line }) => line),
    ),
    hours: hoursText(wording, group[0].segments),
    segments: group[0].segments,
  }))
}

/** The small print of a strike's row. */
export function stoppageRemarks(wording: Wording, stoppage: Stoppage): string[] {
  const { t } = wording
  const { strikes, lanes, segments, day, miss } = stoppage
  const [strike] = strikes
  const unions = unique(strikes.flatMap((notice) => notice.unions.split(',').map((union) => union.trim())))
  const notices = strikes.length > 1 && t('strike.notices', { count: strikes.length })
  const source = [notices, shortList(unions.filter(Boolean), 12)].filter(Boolean).join(' · ')
  if (strike.status !== 'scheduled') return source ? [source] : []

  const overall = hoursText(wording, segments)
  const differs = (lane: Lane) => hoursText(wording, segmentsOn([lane], day)) !== overall
  const ownHours = lineHours(wording, stoppage).filter(({ hours }) => hours !== overall)
  return [
    ...ownHours.map(({ names, hours }) => `${names}: ${hours}`),
    ownHours.length === 0 && strike.services.length > 1 && lanes.some(differs) && t('strike.hoursDiffer'),
    missText(wording, stoppage),
    miss !== 'limited' &&
      strikes.every((notice) => notice.limitedTo) &&
      t('miss.limited', { part: strike.limitedTo }),
    source,
  ].flatMap((remark) => remark || [])
}

/** Who, where and when: followed lines with their own hours first, then the user's other transport. */
export function stoppageSentences(wording: Wording, stoppage: Stoppage): Sentence[] {
  const { strikes, lanes, segments } = stoppage
  const name = strikeName(wording, strikes[0])
  const who = `${name} (${placeText(wording, strikes[0], 2)})`
  const hours = hoursText(wording, segments)
  const lines = lineHours(wording, stoppage)
  const sentences = lines.map((line) => ({
    text: `${line.names}: ${name}, ${line.hours}.`,
    segments: line.segments,
  }))
  const modes =
    lines.length > 0 && !strikes[0].sectorWide
      ? stoppage.modes.filter((mode) => mode !== 'metro')
      : stoppage.modes
  const addsNothing =
    modes.every((mode) => mode === 'metro') || (!strikes[0].sectorWide && lines[0]?.hours === hours)
  if (lines.length > 0 && addsNothing) return sentences

  // The lines' sentence has already named the company.
  const rest = lines.length > 0 && !strikes[0].sectorWide ? hours : `${who}, ${hours}`
  const what = modes.length > 0 ? `${laneModesText(wording, lanes, modes)}: ${rest}.` : `${who}.`
  return [...sentences, { text: [what, missText(wording, stoppage)].filter(Boolean).join(' '), segments }]
}

const STOPPAGES_IN_BANNER = 2

/** Lines of several operators would fill the banner. Their cards say the same. */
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
