// The banner's three chips.
import type { Stoppage } from '@/lib/strikes/stoppages'
import type { Edge } from '@/lib/strikes/timeline'
import type { Today } from '@/lib/strikes/today'
import type { Freshness } from '@/lib/sync/freshness'
import type { Day } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import { dayName, dayText } from './dates'
import { endTime, rangeText } from './hours'
import { linesText, modesText } from './names'
import { capitalised, type Wording } from './wording'

export type Fact = { label: string; value: string }

function endText(wording: Wording, { at, inWords }: Edge, today: Day): string {
  const time = inWords ? wording.t('hours.serviceEnd') : endTime(at)
  const day = romeDay(at - 1)
  return day === today ? time : `${dayName(wording, day, today)} ${time}`
}

/** The window is one line's or one stoppage's, and must not read as a promise for the rest. */
function windowOwner(wording: Wording, stoppages: Stoppage[]): string | null {
  const { lines, modes } = stoppages[0]!
  if (lines[0]) return linesText(wording, [lines[0].line])
  return stoppages.length > 1 ? modesText(wording, modes) : null
}

function factsOf(
  wording: Wording,
  { verdict, next, asideTomorrow, day }: Today,
  { doubt, knownUntil }: Freshness,
): Fact[] {
  const { t } = wording
  const unknown = t('banner.notKnown')
  if (verdict.kind === 'direct') {
    const { hoursKnown, start, hasBegun, until, window } = verdict
    const startText = start.inWords ? t('hours.serviceStart') : romeTime(start.at)
    return [
      { label: t(hasBegun ? 'banner.since' : 'banner.starts'), value: hoursKnown ? startText : unknown },
      { label: t('banner.until'), value: hoursKnown ? endText(wording, until, day) : unknown },
      {
        label: [
          window && windowOwner(wording, verdict.stoppages),
          t(window?.kind === 'usual' ? 'banner.usual' : 'banner.guaranteed'),
        ]
          .filter(Boolean)
          .join(' · '),
        value: window
          ? rangeText(wording, window)
          : t(verdict.windowsVary ? 'banner.windowsVary' : 'banner.noWindow'),
      },
    ]
  }
  return [
    {
      label: t('date.tomorrow'),
      value:
        next?.day === day + 1
          ? t('banner.someStrike')
          : asideTomorrow
            ? t('banner.asideStrike')
            : doubt
              ? unknown
              : t('banner.noStrike'),
    },
    {
      label: t('banner.nextStrike'),
      value: next ? dayText(wording, next.day, 'short') : doubt ? unknown : t('banner.noneAnnounced'),
    },
    { label: t('banner.knownUntil'), value: dayText(wording, knownUntil, 'short') },
  ]
}

export const bannerFacts = (wording: Wording, today: Today, freshness: Freshness): Fact[] =>
  factsOf(wording, today, freshness).map(({ label, value }) => ({ label, value: capitalised(value) }))
