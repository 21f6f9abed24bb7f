import { View } from 'react-native'
import { ItalianTimeNote } from '@/components/widgets/DataNotes'
import { Card, CardBody } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { colours } from '@/constants/theme'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import { concernOf } from '@/lib/strikes/concern'
import { lanesOf, type Lane } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { dayRuns, type DayRun } from '@/lib/strikes/schedule'
import { dayText } from '@/lib/wording/dates'
import { windowNotes } from '@/lib/wording/hours'
import { laneTitle } from '@/lib/wording/names'
import { capitalised, type Wording } from '@/lib/wording/wording'
import { DayTimeline } from './DayTimeline'

function runTitle(wording: Wording, { first, last }: DayRun): string {
  if (first === last) return capitalised(dayText(wording, first, 'long'))
  return wording.t('timeline.everyDay', {
    first: dayText(wording, first, 'short'),
    last: dayText(wording, last, 'short'),
  })
}

function LaneHeading({ lanes }: { lanes: Lane[] }) {
  const wording = useWording()
  const labels = unique(lanes.flatMap((lane) => lane.service.label ?? []))
  return (
    <View>
      <Text variant="row">{laneTitle(wording, lanes)}</Text>
      {labels.length > 0 && <Footnote>{`“${labels.join('”, “')}”`}</Footnote>}
    </View>
  )
}

export function StrikeTimeline({ strike }: { strike: Strike }) {
  const wording = useWording()
  const { t } = wording
  const preferences = usePreferences()
  const today = useToday()
  // A sector's strike has no windows of its own, but the lines that the user follows do.
  const lineLanes = strike.sectorWide ? concernOf(strike, preferences).lines.map(({ lane }) => lane) : []
  const lanes = [...lineLanes, ...lanesOf(strike)]
  const { runs, goesOn } = dayRuns(lanes, today)
  if (runs.length === 0) return null

  const isOff = strike.status !== 'scheduled'
  const drawn = runs.flatMap(({ bars }) => bars.flatMap(({ segments }) => segments))
  const hasLanes = runs.some(({ bars }) => bars.some((bar) => bar.lanes.length < lanes.length))
  const notes = [
    ...(goesOn ? [t('timeline.goesOn', { day: dayText(wording, strike.lastDay) })] : []),
    ...(isOff ? [] : windowNotes(wording, strike, lanes, drawn)),
  ]
  return (
    <>
      <Card title={t(isOff ? 'detail.revokedHours' : 'detail.hours')} icon="clock">
        {runs.map((run) => (
          <CardBody key={run.first}>
            <Text variant="row" colour={colours.accent}>
              {runTitle(wording, run)}
            </Text>
            {run.bars.map((bar, index) => (
              <View key={index} style={[layout.stack, index > 0 && layout.spaced]}>
                {hasLanes && <LaneHeading lanes={bar.lanes} />}
                <DayTimeline day={run.day} segments={bar.segments} faded={isOff} />
              </View>
            ))}
          </CardBody>
        ))}
        {notes.length > 0 && (
          <CardBody>
            {notes.map((note) => (
              <Footnote key={note}>{note}</Footnote>
            ))}
          </CardBody>
        )}
      </Card>
      <ItalianTimeNote />
    </>
  )
}
