// The two saved files become the one list of strikes that screens, reminders and the widget work from.
import { memoByKey, memoByObject } from '@/lib/memo'
import { joinRegister, type Standing } from '@/lib/register/join'
import { isCurrent, type Register } from '@/lib/register/model'
import type { Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { calendarStanding, type FeedFacts } from './doubt'

const NO_STRIKES: Strike[] = []

/** The rules remember their results by the list, so it keeps its identity until something changes it. */
const joined = memoByObject((notices: Strike[]) =>
  memoByObject((register: Register) =>
    memoByKey((standing: string) => joinRegister(notices, register, JSON.parse(standing))),
  ),
)

export function strikesIn(feed: FeedFacts, now: Instant): Strike[] {
  const { snapshot, register } = feed
  const notices = snapshot?.strikes ?? NO_STRIKES
  if (!register) return notices
  const calendar = calendarStanding(feed, now)
  const standing: Standing = {
    isCurrent: isCurrent(register, now),
    registerChangedAt: register.changedAt,
    calendarCoversUntil: calendar?.knownUntil ?? 0,
    calendarIsStalled: calendar?.isStalled ?? false,
    calendarIsInDoubt: !calendar || calendar.isStalled || !!calendar.doubt || calendar.missingIds.length > 0,
  }
  return joined(notices)(register)(JSON.stringify(standing))
}
