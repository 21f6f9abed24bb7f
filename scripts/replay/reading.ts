// What a notification's text tells the user who reads it.
import type { LocalNotification } from '@/lib/reminders/localScheduler'
import { strikesText } from '@/lib/reminders/topicText'
import { companyName } from '@/lib/strikes/companyKeys'
import type { Mode } from '@/lib/strikes/model'
import { concernOf } from '@/lib/travel/concern'
import { ridesOf } from '@/lib/travel/rides'
import { allNotices, type Stoppage } from '@/lib/travel/stoppages'
import { rideName } from '@/lib/wording/rideNames'
import { tripName } from '@/lib/wording/tripText'
import { departuresAtRisk, type ExpectedReminder } from './expected'
import type { Step } from './phone'
import { wordingOf, type User } from './users'

type Text = Pick<LocalNotification, 'title' | 'body'>

const holds = ({ title, body }: Text, words: string) =>
  `${title} ${body}`.toLowerCase().includes(words.toLowerCase())

/** By who strikes, by a company that it stops, or by a whole type: "Flights" holds one airline's, "SVT buses" no other's. */
function names(text: Text, stoppage: Stoppage, { preferences }: User): boolean {
  const wording = wordingOf(preferences)
  const [notice] = stoppage.notices
  const stopped = (concernOf(stoppage, preferences)?.lanes ?? []).map(({ covers }) => covers)
  const companies = [notice, ...stopped].flatMap((one) => one.companies.map(companyName))
  const isWhole = (mode: Mode | 'regionalTrain') =>
    new RegExp(`(^|[,:] | on | and )${wording.t(`modeWord.${mode}`)}`, 'im').test(
      `${text.title}\n${text.body}`,
    )
  return (
    [strikesText(wording, [notice]), ...companies].some((name) => holds(text, name)) ||
    stopped.some(({ modes }) => modes.some(isWhole) || (modes.includes('train') && isWhole('regionalTrain')))
  )
}

/** It opens the stoppage or the trip, or names it. A "+2 more" is taken on trust. */
export function mentions(
  notification: LocalNotification,
  { stoppage, tripId }: ExpectedReminder,
  user: User,
): boolean {
  const { preferences } = user
  if (/\+\d/.test(notification.body)) return true
  if (stoppage)
    return (
      allNotices(stoppage).some(({ id }) => id === notification.strikeId) ||
      names(notification, stoppage, user)
    )
  const trip = preferences.trips.find(({ id }) => id === tripId)!
  return (
    notification.tripId === tripId || holds(notification, trip.time ?? tripName(wordingOf(preferences), trip))
  )
}

/** The times of the departures at risk, still to leave on a reminder's day, that its notification does not give. */
export const departuresLeftOut = (
  notification: LocalNotification,
  { day }: ExpectedReminder,
  step: Step,
  { preferences }: User,
): string[] =>
  (day === undefined ? [] : departuresAtRisk(step, preferences, day))
    .flatMap(({ trip, departure }) =>
      departure !== null && departure > notification.fireAt ? trip.time! : [],
    )
    .filter((time) => !holds(notification, time))

export const isTooLong = ({ title, body }: Text, { preferences }: User): boolean =>
  wordingOf(preferences).language === 'en' && (title.length > 50 || body.length > 180)

export function textFigures(rung: Text[], { preferences }: User): string {
  const rides = ridesOf(preferences).followed.map((ride) => rideName(wordingOf(preferences), ride))
  const titles = (fits: (title: string) => boolean) => rung.filter(({ title }) => fits(title)).length
  const longest = (part: keyof Text) => Math.max(...rung.map((text) => text[part].length))
  return (
    `${titles((title) => rides.some((name) => holds({ title, body: '' }, name)))} titles name a followed ride, ` +
    `${titles((title) => /\d\d:\d\d/.test(title))} hold a time; longest title ${longest('title')}, body ${longest('body')}`
  )
}
