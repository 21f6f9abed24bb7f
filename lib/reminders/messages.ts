// Puts the reminders and news of one minute into one notification. Its title is the answer.
import { range, unique, without } from '@/lib/lists'
import type { Instant } from '@/lib/time/days'
import { romeMinutes } from '@/lib/time/rome'
import { capitalised, type Wording } from '@/lib/wording/wording'
import { fittedBody, fittedTitle } from './fitting'
import type { Message } from './model'
import type { News } from './news'
import { changesFirst, newsLines } from './newsText'
import type { Due } from './times'
import { isAtRisk, isEveOf, noticesBehind, topicsOf, type Topic } from './topics'
import { topicText, type TopicText } from './topicText'
import type { Situation } from './watches'

/** More than these never fit. */
const MOST_LINES = 4
const MOST_NAMES = 16

const countdown = (from: number) => range(0, from).reverse()

const moreText = ({ t }: Wording, more: number) => (more > 0 ? [t('notification.more', { more })] : [])

/** Ever shorter wordings of some topics: a line for each, then their names after a label, then "+2 more". */
function listForms(
  wording: Wording,
  texts: TopicText[],
  titled: string,
  label: (names: string) => string,
): string[] {
  const namesOf = (some: TopicText[]) => without(unique(some.map(({ name }) => name)), [titled])
  const named = (names: string[], count = names.length) => {
    const more = moreText(wording, names.length - count)
    return count > 0 ? [label([...names.slice(0, count), ...more].join(', '))] : more
  }
  const lines = unique(texts.flatMap(({ line }) => line ?? []))
  const names = namesOf(texts)
  return [
    ...countdown(Math.min(lines.length, MOST_LINES)).map((count) => {
      const said = lines.slice(0, count)
      return [...said, ...named(namesOf(texts.filter(({ line }) => !said.includes(line ?? ''))))]
    }),
    ...countdown(Math.min(names.length, MOST_NAMES)).map((count) => named(names, count)),
  ].map((form) => form.join('\n'))
}

/** Strikes that are off. The first is always said. */
function offForms({ t }: Wording, texts: TopicText[], areRevoked: boolean): string[] {
  const withRest = (lines: TopicText['line'][]) => {
    const more = texts.length - lines.length
    return [
      ...lines,
      more > 0 ? t(areRevoked ? 'notification.moreOff' : 'notification.more', { more }) : '',
    ].join('\n')
  }
  const lines = texts.slice(0, MOST_LINES).map(({ line }) => line)
  return [
    ...lines.map((_, dropped) => lines.slice(0, lines.length - dropped)),
    ...texts.slice(0, 1).map(({ name }) => [name]),
  ].map(withRest)
}

/** One notification for some reminders and news, to be read at `at`. */
export function compose(
  dues: Due[],
  news: News[],
  at: Instant,
  situation: Situation & { wording: Wording },
): Omit<Message, 'id'> {
  const { wording, zone, strikes } = situation
  const { t } = wording
  const worstFirst = topicsOf(dues, news, at, situation)
  const topics = dues.length > 0 ? worstFirst : changesFirst(worstFirst, news, at)
  const telling = { ...situation, at, topics }
  const lead = topics[0]!
  const { heading, name } = topicText(lead, telling)
  const { titles, details, remarks } = heading()
  const others = (fits: (topic: Topic) => boolean) =>
    topics.slice(1).flatMap((topic) => (fits(topic) ? topicText(topic, telling) : []))
  const isOff = (topic: Topic) => 'stoppage' in topic
  const listOf = (texts: TopicText[], label: 'notification.alsoAtRisk' | 'answer.also') =>
    listForms(wording, texts, name, (names) =>
      t(isOff(lead) ? 'notification.stillAffected' : label, { names }),
    )

  const title = fittedTitle(wording, titles)
  const atRisk = listOf(others(isAtRisk), 'notification.alsoAtRisk')
  const isUnlisted = topics.some(({ kind }) => kind === 'unlisted')
  const off = offForms(wording, others(isOff), !isUnlisted)
  const lines = [
    ...newsLines(news, telling),
    // A new date must follow its own strike.
    ...(isOff(lead) ? [...details(title), off, atRisk] : [off, atRisk, ...details(title)]),
    isUnlisted ? [t('notification.mayGoAhead'), ''] : [],
    isEveOf(topics, at, situation) ? [t('notification.eve')] : [],
    listOf(
      others((topic) => !isAtRisk(topic) && !isOff(topic)),
      'answer.also',
    ),
    ...remarks.map((remark) => [remark ?? '', '']),
    zone.minutesAt(at) === romeMinutes(at) ? [] : [t('notification.italianTime')],
  ]
  return {
    title: capitalised(title),
    body: fittedBody(wording, lines, atRisk),
    strikeId: lead.kind === 'unlisted' ? undefined : noticesBehind(lead, strikes)[0]?.id,
    tripId: lead.kind === 'departure' && lead.trip.trip.date ? lead.trip.trip.id : undefined,
  }
}
