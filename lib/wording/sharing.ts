// A stoppage as text to pass on, or to keep in a calendar.
import type { StoppageAnswer, Timeline } from '@/lib/answers/stoppage'
import { isSupport } from '@/lib/strikes/companyKeys'
import type { DayRun } from '@/lib/strikes/dayRuns'
import { limitSentence, orderText } from './cardText'
import { dayText } from './dateText'
import { segmentSentence } from './hours'
import { companiesNamed, coverageTitle, exceptText, modesText, placeText, strikeName } from './titles'
import { capitalised, labelled, type Wording } from './wording'

export function runTitle(wording: Wording, { first, last }: DayRun): string {
  if (first === last) return capitalised(dayText(wording, first, 'long'))
  return wording.t('timeline.everyDay', {
    first: dayText(wording, first, 'short'),
    last: dayText(wording, last, 'short'),
  })
}

const timelineText = (wording: Wording, { runs, goesOnUntil }: Timeline, implied: string[]) => [
  ...runs.map((run) =>
    [
      runTitle(wording, run),
      ...run.services.flatMap(({ covers, segments }) => [
        coverageTitle(wording, covers, implied),
        ...segments.map((segment) => `• ${segmentSentence(wording, segment)}`),
      ]),
    ].join('\n'),
  ),
  goesOnUntil !== null && wording.t('timeline.goesOn', { day: dayText(wording, goesOnUntil) }),
]

export function sharedStrike(wording: Wording, answer: StoppageAnswer): { title: string; text: string } {
  const { t } = wording
  const { notice, status, own, others, excluded, limited } = answer
  const isOff = status === 'revoked' || status === 'postponed'
  const name = [
    !notice.companyIsPhrase && t('strike.title'),
    strikeName(wording, notice),
    placeText(wording, notice),
  ]
  const title = [isOff && t(`strike.${status}`), ...name].filter(Boolean).join(' · ')
  const hours = isOff
    ? [capitalised(dayText(wording, answer.start.day, 'long'))]
    : timelineText(wording, own, companiesNamed(notice))
  const remarks = [
    notice.modes.length === 0 && t('miss.noTransport'),
    isSupport(notice) && t('miss.indirect'),
    orderText(wording, answer.register),
    limitSentence(wording, limited),
    exceptText(wording, excluded.targets),
    others && labelled(wording, t('detail.otherServices'), `${modesText(wording, others.modes)}.`),
    t('date.italianTime'),
  ]
  const parts = [title, ...hours, !isOff && remarks.filter(Boolean).join(' '), answer.link?.noticeUrl]
  return { title, text: parts.filter(Boolean).join('\n\n') }
}
