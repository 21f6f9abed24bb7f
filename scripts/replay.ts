// Replays a real feed day by day through the planner, and checks what a user would have been told.
// Usage: npm run replay -- FEED FIRST_SEEN, where line N of FIRST_SEEN is the day on which row N appeared.
import { readFileSync } from 'node:fs'
import { METRO_LINES } from '@/constants/metroLines'
import { REGION_CODES } from '@/constants/regions'
import { zoneNamed } from '@/lib/time/zone'
import { wordingFor } from '@/lib/i18n/translator'
import { groupBy, range } from '@/lib/lists'
import { matchPending, showNow } from '@/lib/reminders/applyPlan'
import { createLocalScheduler, type LocalNotification } from '@/lib/reminders/localScheduler'
import { savedRemindersSchema } from '@/lib/reminders/model'
import { MAX_PENDING, planReminders } from '@/lib/reminders/plan'
import { preferencesSchema, type Preferences } from '@/lib/storage/preferencesSchema'
import { MODES, type Strike } from '@/lib/strikes/model'
import { cardOf } from '@/lib/answers/cards'
import { concernsOn, isYours } from '@/lib/travel/concern'
import { readSnapshot, type Snapshot } from '@/lib/sync/savedFeed'
import { isoDate, parseDay, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeIso } from '@/lib/time/rome'
import { strikeName } from '@/lib/wording/titles'
import { runCommand, userPath } from './lib/command'

process.env.TZ = 'Europe/Rome'

const DEFAULTS = preferencesSchema.parse({ language: 'en', onboarded: true })
const USERS: Record<string, Preferences> = {
  'Milan commuter': {
    ...DEFAULTS,
    regionCodes: ['03'],
    sectors: ['train', 'metro', 'bus', 'tram'],
    followedLineIds: ['milan-m1'],
  },
  'Follower of everything': {
    ...DEFAULTS,
    regionCodes: REGION_CODES,
    sectors: [...MODES],
    followedLineIds: METRO_LINES.map(({ id }) => id),
  },
}
/** Four syncs a day. The file is rebuilt before the second. */
const SYNC_HOURS = [2, 8, 14, 21]
const wording = wordingFor('en')

type Sync = { now: Instant; strikes: Strike[] }

function history(rows: string[], firstSeen: Day[]): Sync[] {
  let snapshot: Snapshot | null = null
  return range(Math.min(...firstSeen), Math.max(...firstSeen)).flatMap((day) =>
    SYNC_HOURS.flatMap((hour) => {
      const now = romeInstant(day, hour * 60)
      const published = rows.filter((_, index) => firstSeen[index]! <= (hour < 8 ? day - 1 : day))
      if (published.length === 0) return []
      snapshot = readSnapshot(published.join('\n'), String(published.length), snapshot, now)
      return { now, strikes: snapshot.strikes }
    }),
  )
}

/** What must and must not have rung between two syncs, worked out from the banner's rules and not the planner's. */
function faultsBetween(
  { now, strikes }: Sync,
  until: Instant,
  rung: LocalNotification[],
  user: Preferences,
): string[] {
  const faults = []
  for (const day of [romeDay(now), romeDay(now) + 1]) {
    for (const { fireAt, about } of [
      { fireAt: romeInstant(day, 7 * 60), about: day },
      { fireAt: romeInstant(day, 20 * 60), about: day + 1 },
    ]) {
      if (fireAt <= now || fireAt > until) continue
      const red = concernsOn(strikes, user, about, now)
        .filter(isYours)
        .map((concern) => cardOf(concern, about, now))
      const due = red.filter(({ services }) => services.some(({ segments }) => segments.at(-1)!.end > fireAt))
      const found = rung.filter((notification) => notification.fireAt === fireAt)
      if (found.length > 1) faults.push(`duplicate at ${romeIso(fireAt)}`)
      if (found.length > 0 && red.length === 0) faults.push(`needless reminder at ${romeIso(fireAt)}`)
      const body = found[0]?.body ?? ''
      const missed = due.filter(
        (stoppage) => !body.includes(strikeName(wording, stoppage.notice)) && !/\+\d+ more$/.test(body),
      )
      faults.push(...missed.map((stoppage) => `missed ${stoppage.notice.id} at ${romeIso(fireAt)}`))
    }
  }
  const revoked = rung.filter(
    ({ id, strikeId }) =>
      id.startsWith('reminder') && strikes.find((strike) => strike.id === strikeId)?.status !== 'scheduled',
  )
  return [...faults, ...revoked.map(({ strikeId }) => `reminder for ${strikeId} after its revocation`)]
}

async function replay(syncs: Sync[], preferences: Preferences) {
  let now = 0
  const scheduler = createLocalScheduler(() => now)
  let saved = savedRemindersSchema.parse({})
  let mostPending = 0
  const faults: string[] = []
  for (const [index, sync] of syncs.entries()) {
    now = sync.now
    const plan = planReminders({
      ...sync,
      preferences,
      saved,
      permitted: true,
      zone: zoneNamed('Europe/Rome'),
      wording,
    })
    for (const message of plan.saved.outbox) await showNow(scheduler, message)
    saved = { ...plan.saved, outbox: [] }
    await matchPending(scheduler, plan.notifications, now)
    mostPending = Math.max(mostPending, plan.notifications.filter(({ fireAt }) => fireAt > now).length)

    const rungBefore = scheduler.fired().length
    now = syncs[index + 1]?.now ?? now
    faults.push(...faultsBetween(sync, now, scheduler.fired().slice(rungBefore), preferences))
  }
  const fired = scheduler.fired()
  faults.push(
    ...groupBy(fired, ({ id }) => id).flatMap((same) => (same.length > 1 ? `duplicate ${same[0].id}` : [])),
  )
  if (mostPending > MAX_PENDING) faults.push(`${mostPending} pending at once`)
  const counts = groupBy(fired, ({ id }) => id.split(':')[0]!).map(
    (kind) => `${kind.length} ${kind[0].id.split(':')[0]}`,
  )
  return { faults, summary: `${counts.join(', ')}; at most ${mostPending} pending` }
}

runCommand(async () => {
  const [rows, firstSeen] = process.argv
    .slice(2)
    .map((file) => readFileSync(userPath(file), 'utf8').trim().split('\n'))
  if (!rows || rows.length !== firstSeen?.length) throw new Error('usage: npm run replay -- FEED FIRST_SEEN')
  const syncs = history(
    rows,
    firstSeen.map((date) => parseDay(date.trim())),
  )
  console.log(
    `${syncs.length} syncs from ${isoDate(romeDay(syncs[0]!.now))} to ${isoDate(romeDay(syncs.at(-1)!.now))}`,
  )
  for (const [name, preferences] of Object.entries(USERS)) {
    const { faults, summary } = await replay(syncs, preferences)
    console.log([`${name}: ${summary}; ${faults.length} faults`, ...faults].join('\n  '))
    if (faults.length > 0) process.exitCode = 1
  }
})
