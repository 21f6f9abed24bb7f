// Why a notification rings now, and which of the user's rides that is about.
import { linesWithIds } from '@/constants/metroLines'
import { common, intersects, sortedBy, unique } from '@/lib/lists'
import { MODES, type Mode } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { stoppageKey } from '@/lib/travel/stoppages'
import { linesText } from '@/lib/wording/titles'
import { labelled, shortList, type Wording } from '@/lib/wording/wording'
import type { News } from './news'
import { addsTo, risksOf } from './risks'
import type { Topic } from './topics'
import { strikesText, topicText, type Telling } from './topicText'

/** As `Risks` names them. */
function servicesIn(topic: Topic): string[] {
  if ('service' in topic) return risksOf(topic.service).map(({ service }) => service)
  return topic.kind !== 'departure' ? [] : topic.ride.line ? [topic.ride.line.id] : topic.ride.modes
}

/** Whether some new hours are a topic's. A followed ride that a strike has left may still have another's. */
const hasNewHours = (topic: Topic, news: News[]): boolean =>
  news.some((one) => {
    if (one.kind !== 'changed') return false
    const isFollowed = 'ride' in topic && topic.ride?.operator
    const services = topic.keys.includes(one.stoppage.key) ? one.changed! : isFollowed ? one.lifted! : []
    return intersects(servicesIn(topic), services)
  })

/** News leads with the ride whose hours changed. Another strike can keep one's as they were. */
export function changesFirst(topics: Topic[], news: News[], at: Instant): Topic[] {
  const knew = news.flatMap((one) => (one.kind === 'changed' ? one.knew!.risks : []))
  const isAsKnown = (topic: Topic) => 'service' in topic && !addsTo(knew, risksOf(topic.service), at)
  return sortedBy(topics, (topic) => [hasNewHours(topic, news) ? Number(isAsKnown(topic)) : 2])
}

/** "General strike no longer affects: M2, trains", for one that still stops other rides. */
function liftedLine(wording: Wording, news: News): string[] {
  if (news.kind !== 'changed' || news.lifted!.length === 0) return []
  const lines = linesWithIds(news.lifted!)
  const modes = common(MODES, news.lifted as Mode[]).map((mode) => wording.t(`modeWord.${mode}`))
  const names = [...(lines.length > 0 ? [linesText(wording, lines)] : []), ...modes].join(', ')
  const strike = strikesText(wording, [news.stoppage.notices[0]])
  return [wording.t('notification.lifted', { strike, names }), '']
}

/** "Just announced", "Hours changed". What it is about is named, unless the title is about that. */
export function newsLines(news: News[], telling: Telling): string[][] {
  const { wording, topics } = telling
  const line = (kind: 'announced' | 'affects' | 'changed', isTitled: boolean, names: string) => {
    const label = wording.t(`notification.${kind}`)
    return !names ? [] : isTitled ? [label] : [labelled(wording, label, names), '']
  }
  const arrivals = (['announced', 'affects'] as const).map((kind) => {
    const notices = news.flatMap((one) => (one.kind === kind ? one.stoppage.notices[0] : []))
    const isTitled = notices.every((notice) => topics[0]!.keys.includes(stoppageKey(notice)))
    return line(kind, isTitled, strikesText(wording, notices))
  })
  const changed = topics.filter((topic) => hasNewHours(topic, news))
  const names = unique(changed.map((topic) => topicText(topic, telling).name))
  const spared = news.flatMap((one) => (one.kind === 'spared' ? one.stoppage.notices : []))
  return [
    ...arrivals,
    spared.some(({ order }) => order === 'postpones') ? [wording.t('byOrder.postpones'), ''] : [],
    line('changed', changed[0] === topics[0], shortList(names, 2)),
    ...news.map((one) => liftedLine(wording, one)),
  ]
}
