// What Today says around its answer. Each thing is said once, by the first of the banner, the rows and the cards.
import { barOf, isFollowed, isSafe, marksOf, unnamedOperatorsOf, type Alert } from '@/lib/answers/alerts'
import type { StrikeCard } from '@/lib/answers/cards'
import type { FollowCard } from '@/lib/answers/follows'
import type { TodayAnswer } from '@/lib/answers/today'
import { groupBy, sortedBy, unique, uniqueBy, without } from '@/lib/lists'
import { shapeOf } from '@/lib/strikes/timeline'
import type { Instant } from '@/lib/time/days'
import { alertText, alsoAffectedText } from './alertText'
import { bannerText, ribbonText } from './banner'
import { cardHours, cardRemarks, cardScope } from './cardText'
import { departureLines, followNotes, notNamedText, otherPartText, phaseText } from './followText'
import { rideName } from './rideNames'
import { labelled, listText, sentencesText, type Wording } from './wording'

const MOST_LINES = 3

/** A filter that lets each sentence through once, less those already `said`. */
function once(said: string[]): (sentence: string) => boolean {
  const keyOf = (text: string) => sentencesText([text])
  const seen = new Set(said.map(keyOf))
  return (sentence) => !seen.has(keyOf(sentence)) && Boolean(seen.add(keyOf(sentence)))
}

const hoursOf = (alert: Alert) => shapeOf(barOf(alert)?.segments ?? [])

/** A line for each further alert while there is room, and one that names the rest. */
function furtherLines(wording: Wording, alerts: Alert[], room: number, now: Instant) {
  const [lead, ...rest] = uniqueBy(
    alerts.map((alert) => ({ alert, ...alertText(wording, alert, now) })),
    ({ headline }) => headline,
  )
  if (!lead) return []
  const told = rest.filter(({ alert }) => alert.kind !== 'ended')
  // A ride with the answer's hours is only named, and a followed one's row judges its safe departures.
  const worthALine = told.filter(({ alert }) =>
    alert.kind === 'service'
      ? hoursOf(alert) !== hoursOf(lead.alert) || lead.alert.kind !== 'service'
      : !(isSafe(alert) && isFollowed(alert)),
  )
  const alsoAfter = (lines: typeof told) => {
    const spokenOf = [lead, ...lines].map(({ alert }) => alert.status)
    const left = without(told, lines).map(({ alert }) => alert)
    const unsaid = left.filter((alert) => !isSafe(alert) || !spokenOf.includes(alert.status))
    return alsoAffectedText(wording, unsaid)
  }
  const fitsAll = worthALine.length + (alsoAfter(worthALine) ? 1 : 0) <= room
  const lines = fitsAll ? worthALine : worthALine.slice(0, room - 1)
  const also = alsoAfter(lines)
  const isNew = once(lead.details)
  return [
    ...lines.map(({ alert, headline, details }) => {
      const isDetailed = alert.kind === 'service' && !isFollowed(alert)
      return {
        alert,
        isSafe: isSafe(alert),
        sentences: [headline, ...(isDetailed ? details.filter(isNew) : [])],
      }
    }),
    ...(also ? [{ alert: null, isSafe: false, sentences: [also] }] : []),
  ]
}

/** The whole banner. `caveat` is the last of the lines under its bar. */
export function topText(wording: Wording, answer: TodayAnswer, now: Instant) {
  const { alerts, tomorrow } = answer
  const unnamed = unnamedOperatorsOf(alerts)
  const caveat = unnamed[0] ? { text: notNamedText(wording, unnamed), url: unnamed[0].website } : null
  const lines = furtherLines(wording, alerts, MOST_LINES - (caveat ? 1 : 0), now)
  const told = [alerts[0], ...lines.map(({ alert }) => alert)].flatMap((alert) =>
    alert?.kind === 'service' ? alert.status : [],
  )
  return {
    ...bannerText(wording, answer, now),
    ribbon: tomorrow.length > 0 ? ribbonText(wording, tomorrow, [...told, ...answer.follows]) : null,
    bar: alerts[0] ? barOf(alerts[0]) : null,
    lines,
    caveat,
  }
}

export type TopText = ReturnType<typeof topText>

const barShape = ({ isHit, services }: FollowCard) => (isHit ? shapeOf(services[0]!.segments) : '')

/** Followed rides with the same status, until the same time, share a row. Those that are hit come first. */
function followRows(wording: Wording, answer: TodayAnswer, top: TopText, isNew: (text: string) => boolean) {
  const ribbon = top.ribbon ?? ''
  const judged = [answer.alerts[0], ...top.lines.map(({ alert }) => alert)].flatMap((alert) =>
    alert?.kind === 'departure' ? alert.trip : [],
  )
  const isUndrawn = once([shapeOf(top.bar?.segments ?? [])])
  // "Runs again 15:00–18:00" adds nothing to "Service is guaranteed 15:00–18:00".
  const ranges = top.details.join().match(/\d\d:\d\d–\d\d:\d\d/g) ?? []
  const notesOf = (card: FollowCard) => followNotes(wording, card, ribbon)
  const [lead] = answer.alerts
  const limited = lead?.kind === 'limited' && top.details.length > 0 ? lead.cause.notice : null
  const phaseOf = (card: FollowCard) =>
    card.companyOnly && card.services[0]?.notice === limited
      ? otherPartText(wording, card)
      : phaseText(wording, card, ribbon)
  const follows = sortedBy(answer.follows, ({ isHit }) => [Number(!isHit)])
  return groupBy(follows, (card) => card.state + phaseOf(card)).map((cards) => {
    const [first] = cards
    const { day, isHit, services } = first
    const phase = phaseOf(first)
    const hasBar = isHit && unique(cards.map(barShape)).length === 1 && isUndrawn(barShape(first))
    const notes = unique(cards.flatMap(notesOf)).flatMap((note) => {
      const rides = cards.flatMap((card) =>
        notesOf(card).includes(note) ? rideName(wording, card.ride) : [],
      )
      if ((!hasBar && ranges.some((range) => note.includes(range))) || !isNew(note)) return []
      const needsName = rides.length < cards.length || follows.some((card) => `${phaseOf(card)}.` === note)
      return needsName ? labelled(wording, listText(wording, rides), note) : note
    })
    // The status always has its reason, which no card need then repeat.
    isNew(phaseText(wording, first, ribbon))
    const departures = cards.flatMap((card) => departureLines(wording, card, judged, cards.length > 1))
    const bar = hasBar ? { day, segments: services[0]!.segments, marks: cards.flatMap(marksOf) } : null
    return { cards, phase, departures, notes, bar }
  })
}

/** Stoppages with the same type, area and hours share the card of the widest. Their heading says whose they are. */
function sharedCards(wording: Wording, cards: StrikeCard[], isNew: (text: string) => boolean) {
  const remarksOf = (card: StrikeCard) =>
    cardRemarks(wording, card.miss === 'notARide' ? { ...card, miss: null } : card)
  return groupBy(
    sortedBy(cards, ({ level }) => [Number(level !== 'yours')]),
    (card) => [card.status, cardScope(wording, card), cardHours(wording, card), ...remarksOf(card)].join(),
  ).map((group) => {
    const [widest, ...alike] = sortedBy(group, ({ notice }) => [Number(!notice.sectorWide)])
    return { card: { ...widest!, level: group[0].level }, alike, remarks: remarksOf(widest!).filter(isNew) }
  })
}

/** What is below the banner. Strikes that are elsewhere are folded away, and keep their cards whole. */
export function belowText(wording: Wording, answer: TodayAnswer, top: TopText) {
  const isNew = once([...top.details, ...top.remarks, ...top.lines.flatMap(({ sentences }) => sentences)])
  const others = answer.cards.filter(({ level }) => level === 'elsewhere')
  return {
    rows: followRows(wording, answer, top, isNew),
    cards: sharedCards(wording, without(answer.cards, others), isNew),
    others,
  }
}

export type FollowRowText = ReturnType<typeof followRows>[number]
