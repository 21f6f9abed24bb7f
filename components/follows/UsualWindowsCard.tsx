import { Card, CardBody } from '@/components/ui/Card'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { OPERATORS_CHECKED_ON, type UsualWindows as Windows } from '@/constants/operators'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import { parseDay } from '@/lib/time/days'
import { dayText } from '@/lib/wording/dateText'
import { tableHoursText, undrawnText } from '@/lib/wording/hours'
import { coverageTitle } from '@/lib/wording/titles'
import { capitalised, labelled, type Wording } from '@/lib/wording/wording'
import { regionOf } from '@/lib/strikes/area'

function titleOf(wording: Wording, { modes, network, lineIds = [], provinceCodes = [] }: Windows): string {
  const regionCodes = unique(provinceCodes.map(regionOf))
  return coverageTitle(wording, [
    { modes, network: network ?? null, lineIds, regionCodes, provinceCodes, companies: [], label: null },
  ])
}

function hoursLines(wording: Wording, usual: Windows): string[] {
  const { t } = wording
  const hours = (windows: string[]) => tableHoursText(wording, windows)
  const undrawn = undrawnText(wording, usual)
  if (undrawn || !usual.holidayHours) return [undrawn ?? capitalised(hours(usual.hours))]
  return [
    labelled(wording, t('line.workdays'), hours(usual.hours)),
    labelled(wording, t('line.holidays'), hours(usual.holidayHours)),
  ]
}

export function UsualWindowsCard({ windows, mainline }: { windows: Windows[]; mainline: boolean }) {
  const wording = useWording()
  const { t } = wording
  if (windows.length === 0) return null
  return (
    <Card title={t('line.usualWindows')} icon="guaranteed">
      {windows.map((usual, index) => (
        <CardBody key={index}>
          {windows.length > 1 && (
            <Text variant="row" colour={colours.accent}>
              {titleOf(wording, usual)}
            </Text>
          )}
          <Text>{hoursLines(wording, usual).join('\n')}</Text>
        </CardBody>
      ))}
      <CardBody>
        {mainline && windows[0]!.hours.length > 0 && <Footnote>{t('timeline.trainNote')}</Footnote>}
        <Footnote>
          {t('line.checkedOn', {
            date: dayText(wording, parseDay(OPERATORS_CHECKED_ON), 'full'),
            source: unique(windows.map(({ source }) => source.split('/')[2])).join(', '),
          })}
        </Footnote>
      </CardBody>
    </Card>
  )
}
