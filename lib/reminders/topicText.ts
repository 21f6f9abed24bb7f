// One topic in words. Each list of wordings has the fullest first.
import { unique, without } from '@/lib/lists'
import { companyName, isSupport } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { mayNotRun } from '@/lib/travel/trips'
import { limitSentence, newDateText, orderText } from '@/lib/wording/cardText'
import { dayText } from '@/lib/wording/dateText'
import { departureName, departureReason, departureText } from '@/lib/wording/departures'
import { dayHoursText, endTime, hoursText } from '@/lib/wording/hours'
import { rideName, subjectOf } from '@/lib/wording/rideNames'
import { turnOf, turnText } from '@/lib/wording/serviceText'
import { exceptText, placeText, sectorStrikeText } from '@/lib/wording/titles'
import { tripName } from '@/lib/wording/tripText'
import { capitalised, labelled, listText, shortList, type Wording } from '@/lib/wording/wording'
import { isCoveredBy, noticesBehind, type Topic } from './topics'
import { needsReminding, type Situation } from './watches'

/** `at` is when the notification will be read. */
export type Telling = Situation & { wording: Wording; at: Instant; topics: Topic[] }

type Heading = {
  titles: string[]
  /** The lines that go under one of its titles. */
  details(title: string): string[][]
  /** What is worth adding if there is room. */
  remarks: (string | null)[]
}

export type TopicText = {
  /** Only a notification's first topic needs it. */
  heading(): Heading
  /** A line of its own under another topic's title, if it deserves one. */
  line: string | null
  /** What a list calls it. */
  name: string
}

/** "today", "tomorrow" or "on Fri 12 Mar", by the phone's own date. */
function dayWords(day: Day, { wording, zone, at }: Telling): string {
  const when = (['today', 'tomorrow'] as const)[day - zone.dayAt(at)] ?? 'onDate'
  return wording.t(`notification.${when}`, { date: dayText(wording, day, 'short') })
}

const withDay = (text: string, { day }: Topic, telling: Telling) =>
  telling.wording.t('notification.withDay', { text, day: dayWords(day, telling) })

const isOnTitlesDay = ({ day }: Topic, { topics }: Telling) => day === topics[0]!.day

const datedName = (name: string, topic: Topic, telling: Telling) =>
  isOnTitlesDay(topic, telling) ? name : `${name} ${dayWords(topic.day, telling)}`

const MOST_COMPANIES_NAMED = 3

/** "ATAC and Cotral strike, general strike". Two general strikes are one. */
export function strikesText(wording: Wording, notices: Strike[]): string {
  const { t } = wording
  const named = notices.filter(
    ({ sector, sectorWide, companies }) => sector !== 'general' && !sectorWide && companies.length > 0,
  )
  const firms = unique(named.flatMap(({ companies }) => companies.map(companyName)))
  const name = firms.length > MOST_COMPANIES_NAMED ? shortList(firms, 2) : listText(wording, firms)
  const sectors = without(notices, named).map((notice) => sectorStrikeText(wording, notice))
  return unique([...(name ? [t('strikeOf.company', { name })] : []), ...sectors]).join(', ')
}

/** "ATAC strike: 08:30–17:00, 20:00–end of service" */
function whoAndWhen(topic: Topic, hours: string[], telling: Telling): string[] {
  const { wording, strikes } = telling
  const notices = noticesBehind(topic, strikes)
  const who = strikesText(wording, notices)
  if (notices.length > 0 && notices.every(({ firstDay }) => firstDay > topic.day))
    return [`${who} ${dayWords(topic.day + 1, telling)}`, '']
  const withHours = hours.flatMap((text) =>
    [who, wording.t('strikeOf.other')].map((name) => labelled(wording, name, text)),
  )
  return [...withHours, who, '']
}

type ServiceTopic = Extract<Topic, { service: unknown }>

const delaysText = (name: string, topic: Topic, telling: Telling) =>
  withDay(telling.wording.t('answer.delays', { name }), topic, telling)

/** When hours that run past midnight end, unless the next day has a line of its own. */
function laterEnd({ service: { segments, outlook }, day }: ServiceTopic, { topics }: Telling) {
  const isContinued = topics.some((other) => other.day === day + 1 && other.kind === 'service')
  return segments.at(-1)!.runsOn && !isContinued ? outlook.end : null
}

function serviceHeading(topic: ServiceTopic, telling: Telling): Heading {
  const { wording } = telling
  const { t } = wording
  const { kind, service, ride, day, exceptions } = topic
  const { notice, covers, segments } = service
  const firms = unique(covers.flatMap(({ companies }) => companies.map(companyName)))
  const brief = ride?.operator ? [ride.operator.name] : isSupport(notice) ? [] : firms
  const subjects = [
    subjectOf(wording, service, ride),
    { text: shortList(brief, 1), isPlural: brief.length > 1 },
  ].filter(({ text }) => text)
  const { verb, when: time, isDated } = turnOf(wording, service, day, day > romeDay(telling.at))
  const when = isDated ? time : t('notification.timeAndDay', { time, day: dayWords(day, telling) })
  const titles = [...subjects, { text: t('notification.someServices'), isPlural: true }].map((subject) =>
    kind === 'delays' ? delaysText(subject.text, topic, telling) : turnText(wording, subject, { verb, when }),
  )
  const end = laterEnd(topic, telling)
  // The body names the firms that the title only counts.
  const counted = /\+\d/.test(subjects[0]!.text) ? [firms.join(', '), subjects[0]!.text, ''] : []
  return {
    titles: [...titles, withDay(t('strikeOf.other'), topic, telling)],
    details: (title) => [
      title === titles[0]
        ? counted
        : [...subjects.map(({ text }) => text).filter((text) => !title.includes(text)), ''],
      whoAndWhen(topic, [dayHoursText(wording, segments, end), hoursText(wording, segments, end)], telling),
    ],
    remarks: [
      orderText(wording, notice),
      service.isLimited ? limitSentence(wording, notice) : null,
      exceptText(wording, exceptions),
    ],
  }
}

function serviceWords(topic: ServiceTopic, telling: Telling): TopicText {
  const { wording, topics } = telling
  const { notice, covers, segments, isMain } = topic.service
  const name = subjectOf(wording, { notice, covers }, topic.ride).text
  const hoursLine = () =>
    wording.t(isOnTitlesDay(topic, telling) ? 'notification.hours' : 'notification.hoursOnDay', {
      name,
      hours: dayHoursText(wording, segments, laterEnd(topic, telling)),
      day: dayWords(topic.day, telling),
    })
  const hasOwnHours = isMain && !isCoveredBy(topics[0]!, topic)
  return {
    heading: () => serviceHeading(topic, telling),
    line: topic.kind === 'delays' ? delaysText(name, topic, telling) : hasOwnHours ? hoursLine() : null,
    name: datedName(name, topic, telling),
  }
}

function departureWords(topic: Extract<Topic, { kind: 'departure' }>, telling: Telling): TopicText {
  const { wording, at } = telling
  const { t } = wording
  const { trip: status, ride, day } = topic
  const { trip, arriveBy, notices, exceptions } = status
  const name = departureName(wording, status, day, ride)
  const carrier = tripName(wording, trip)
  const isPlaced = trip.places.length > 0
  const brief =
    trip.time && !isPlaced ? t('notification.departure', { ride: carrier, time: trip.time }) : name
  const plain = departureName(wording, status, day)
  const names = [name, brief, plain]

  // The day may come first, so the name keeps its small letter.
  const verdict = (name: string) =>
    notices.length > 0
      ? departureText(wording, status, name).replace(capitalised(name), () => name)
      : t('notification.noStrike', { name })
  // A verdict with a condition seldom fits, and must not be said without it.
  const gist = (name: string) =>
    arriveBy === null
      ? t('departure.mayStop', { name })
      : t('notification.arriveBy', { name, time: endTime(arriveBy) })
  const dated = (text: string) => withDay(text, topic, telling)
  const verdicts = names.map(verdict).map(dated)
  // A condition leaves no room for the ride's name.
  const line = verdict(arriveBy === null ? name : plain)
  const said = isOnTitlesDay(topic, telling) ? line : dated(line)
  const segments = status.segments.length > 0 ? status.segments : status.delays
  const hours = segments.length > 0 ? [dayHoursText(wording, segments), hoursText(wording, segments)] : []
  const heading = (): Heading => ({
    titles: [
      ...verdicts,
      ...(needsReminding(status) ? names.map(gist) : [verdict(t('departure.untimed'))]).map(dated),
    ],
    details: (title) => [
      title.includes(carrier) ? [] : [carrier, ''],
      verdicts.includes(title) ? [] : [verdict(plain), ''],
      whoAndWhen(topic, hours, telling),
    ],
    remarks: [
      status.verdict === 'mayStop' ? departureReason(wording, status, at) : null,
      exceptText(wording, exceptions),
    ],
  })
  return {
    heading,
    line: isPlaced ? `${said} (${carrier})` : said,
    name: datedName(mayNotRun(status) && trip.time ? brief : carrier, topic, telling),
  }
}

function offWords(topic: Extract<Topic, { stoppage: unknown }>, { wording }: Telling): TopicText {
  const { t } = wording
  const { kind, stoppage, rides, day } = topic
  const [notice] = stoppage.notices
  const who = strikesText(wording, [notice])
  const followed = unique(rides.flatMap((ride) => (ride.operator ? rideName(wording, ride) : [])))
  const ofRides = followed.length > 0 ? [listText(wording, followed), shortList(followed, 1)] : []
  const dates = unique([day, stoppage.lastDay]).map((one) => dayText(wording, one, 'short'))
  const said = (strike: string) => t(`notification.${kind}`, { strike, date: dates.join('–') })
  const newDate = newDateText(wording, stoppage)
  const withNewDate = (strike: string) => [said(strike), newDate].filter(Boolean).join('. ')
  // Without its label, it would read as a strike that is on.
  const which = (text: string) => (kind === 'calledOff' ? labelled(wording, t('strike.revoked'), text) : text)
  return {
    heading: () => ({
      titles: [...ofRides.map((name) => t('strikeOf.company', { name })), who, t('strikeOf.other')]
        .map(said)
        .concat(t(`notification.${kind}`, { strike: t('strikeOf.other'), date: dates[0] })),
      details: () => [[newDate ?? ''], [which(`${who} (${placeText(wording, notice, 2)})`), which(who), '']],
      remarks: [],
    }),
    // By who strikes, since another strike may still stop the ride.
    line: withNewDate(who),
    name: withNewDate(t('strikeOf.other')),
  }
}

export function topicText(topic: Topic, telling: Telling): TopicText {
  if ('service' in topic) return serviceWords(topic, telling)
  if ('stoppage' in topic) return offWords(topic, telling)
  if (topic.kind === 'departure') return departureWords(topic, telling)
  const { t } = telling.wording
  const name = withDay(t('answer.general'), topic, telling)
  const why = t('miss.noTransport')
  return {
    heading: () => ({ titles: [name], details: () => [[why]], remarks: [] }),
    line: `${name}. ${why}`,
    name,
  }
}
