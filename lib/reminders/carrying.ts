// What the user set on a stoppage follows it through edits and postponements.
import { HOUR, fallsOn, type Day, type Instant } from '@/lib/time/days'
import type { DeviceZone } from '@/lib/time/zone'
import { isScheduled, mainDay, stoppageWithNotice, type Stoppage } from '@/lib/travel/stoppages'
import { anchorOf, stoppageAt } from './anchors'
import type { Choice, Setting } from './model'
import { customAt, movedTo, ownEnd, type Custom } from './times'
import { isMutedFor, ownStart, type Situation } from './watches'

/** What the user set for strikes that have left the feed is kept, since a wrong clock can hide them for a while. */
const MAX_ORPHANS = 100

/** A strike that only gains or loses its eve has not changed day. */
const daysMoved = (from: Day, stoppage: Stoppage) => (fallsOn(stoppage, from) ? 0 : mainDay(stoppage) - from)

const daysLater = (fireAt: Instant, days: number, zone: DeviceZone) =>
  days === 0 ? fireAt : zone.instantAt(zone.dayAt(fireAt) + days, zone.minutesAt(fireAt))

/** Keeps its time of day when the strike changes day, and its distance from a start that has overtaken it. */
function editedCustom(custom: Custom, stoppage: Stoppage, situation: Situation): Custom {
  const { preferences, zone, now } = situation
  const { day, start } = customAt(custom.fireAt, stoppage, preferences)
  const end = ownEnd(stoppage, situation)
  const days = daysMoved(custom.day, stoppage)
  const onDay = daysLater(custom.fireAt, days, zone)
  const ahead = (custom.start ?? -Infinity) - custom.fireAt
  const isOvertaken = start !== null && onDay >= (ahead > 0 ? start : end)
  const wanted = isOvertaken ? movedTo(start - (ahead > 0 ? ahead : HOUR), custom.fireAt, situation) : onDay
  // Moving it into the past would silence it.
  const fireAt = [wanted, custom.fireAt].find((time) => time > now && time < end) ?? custom.fireAt
  return { kind: 'custom', fireAt, day, start: start ?? (days === 0 ? custom.start : null) }
}

function edited(setting: Setting, stoppage: Stoppage, situation: Situation): Setting {
  switch (setting.kind) {
    case 'custom':
      return editedCustom(setting, stoppage, situation)
    case 'removed': {
      const day = setting.day + daysMoved(setting.strikeDay ?? setting.day, stoppage)
      return { ...setting, day, strikeDay: mainDay(stoppage) }
    }
    case 'defaults':
      return {
        ...setting,
        afterMute: (setting.afterMute ?? true) && isMutedFor(stoppage, situation.preferences),
      }
    case 'beforeStart':
      return { ...setting, start: setting.start ?? ownStart(stoppage, situation.preferences) }
  }
}

const isSwitched = (stoppage: Stoppage, { strikes, saved }: Situation) =>
  saved.choices.some(
    (choice) => choice.setting.kind === 'defaults' && stoppageAt(choice, strikes) === stoppage,
  )

/** A setting on a strike's new date. Null for one that cannot ring there, or would overrule a choice made there. */
function postponed(setting: Setting, next: Stoppage, situation: Situation): Setting | null {
  const { preferences, zone, now } = situation
  if (setting.kind === 'defaults') return isSwitched(next, situation) ? null : setting
  if (setting.kind !== 'custom') return setting
  const { day, start } = customAt(setting.fireAt, next, preferences)
  const fireAt =
    start !== null && setting.start !== null
      ? movedTo(start - (setting.start - setting.fireAt), setting.fireAt, situation)
      : daysLater(setting.fireAt, day - setting.day, zone)
  return fireAt > now ? editedCustom({ kind: 'custom', fireAt, day, start }, next, situation) : null
}

export const silences = (setting: Setting): boolean =>
  setting.kind === 'removed' || (setting.kind === 'defaults' && !setting.on)

/** The user's choices, anchored to their stoppages as these now are. */
export function currentChoices(situation: Situation): Choice[] {
  const { strikes, preferences, saved } = situation
  const orphans = saved.choices.filter((choice) => !stoppageAt(choice, strikes))
  const dropped = orphans.slice(0, -MAX_ORPHANS)
  return saved.choices.flatMap((choice) => {
    const stoppage = stoppageAt(choice, strikes)
    if (!stoppage) return dropped.includes(choice) ? [] : choice
    // Settings' switch lifts a cross as the stoppage's own does.
    if (
      choice.setting.kind === 'removed' &&
      !preferences.defaultRemindersOn &&
      !isSwitched(stoppage, situation)
    )
      return []
    const next = stoppage.newDate && stoppageWithNotice(strikes, stoppage.newDate.noticeId)
    if (next && !silences(choice.setting)) {
      const setting = postponed(choice.setting, next, situation)
      return setting ? { ...anchorOf(next), setting } : []
    }
    const setting = isScheduled(stoppage) ? edited(choice.setting, stoppage, situation) : choice.setting
    return { ...anchorOf(stoppage), setting }
  })
}
