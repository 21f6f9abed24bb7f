// Why a notification rings now, and which of the user's rides that is about.
import { linesWithIds } from '@/constants/metroLines'
import { common, intersects, sortedBy, unique, without } from '@/lib/lists'
import { MODES, type Mode } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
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

/** The lines and types that a strike no longer stops, though it still stops others. */
function liftedLine(wording: Wording, services: string[]): string[] {
  const lines = linesWithIds(services)
  const modes = common(MODES, services as Mode[]).map((mode) => wording.t(`modeWord.${mode}`))
  const names = [...(lines.length > 0 ? [linesText(wording, lines)] : []), ...modes].join(', ')
  return names ? [wording.t('notification.lifted', { names }), ''] : []
}

/** "Just announced", "Hours changed". What it is about is named, unless the title is about that. */
export function newsLines(news: News[], telling: Telling): string[][] {
  const { wording, topics } = telling
  const line = (kind: 'announced' | 'affects' | 'changed', isTitled: boolean, names: string) => {
    const label = wording.t(`notification.${kind}`)
    return !names ? [] : isTitled ? [label] : [labelled(wording, label, names), '']
  }
  const arrivals = (['announced', 'affects'] as const).map((kind) => {
    const stoppages = news.flatMap((one) => (one.kind === kind ? one.stoppage : []))
    const isTitled = stoppages.every(({ key }) => topics[0]!.keys.includes(key))
    return line(
      kind,
      isTitled,
      strikesText(
        wording,
        stoppages.map(({ notices }) => notices[0]),
      ),
    )
  })
  const changed = topics.filter((topic) => hasNewHours(topic, news))
  const names = unique(changed.map((topic) => topicText(topic, telling).name))
  const lifted = news.flatMap((one) => (one.kind === 'changed' ? one.lifted! : []))
  const spared = news.flatMap((one) => (one.kind === 'spared' ? one.stoppage.notices : []))
  return [
    ...arrivals,
    spared.some(({ order }) => order === 'postpones') ? [wording.t('byOrder.postpones'), ''] : [],
    line('changed', changed[0] === topics[0], shortList(names, 2)),
    liftedLine(wording, without(lifted, changed.flatMap(servicesIn))),
  ]
}
