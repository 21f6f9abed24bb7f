import { View } from 'react-native'
import { FollowToggle } from '@/components/pickers/LinePicker'
import { DayTimeline } from '@/components/timeline/DayTimeline'
import { Card, CardBody, SectionLabel } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { ModalScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { DoubtNote, ItalianTimeNote, NoData } from '@/components/widgets/DataNotes'
import { LineBadge } from '@/components/widgets/LineBadge'
import { LineReason, LineStatusTag } from '@/components/widgets/LineStatus'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import type { MetroLine } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import { OPERATORS_CHECKED_ON } from '@/constants/operatorTable'
import { useFreshness, useStrikes } from '@/lib/hooks/useFeed'
import { useLineState } from '@/lib/hooks/useLineState'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { lineWindows } from '@/lib/metro/match'
import { LINE_DAYS, lineStoppages } from '@/lib/strikes/calendar'
import { parseDay } from '@/lib/time/days'
import { dayName, dayText } from '@/lib/wording/dates'
import { tableHoursText, usualWindowsNote } from '@/lib/wording/hours'
import { capitalised } from '@/lib/wording/wording'
import { useCallback } from 'react'
import { OperatorLink } from './StrikeFacts'

function UsualWindows({ line }: { line: MetroLine }) {
  const wording = useWording()
  const { t } = wording
  const usual = lineWindows(line)
  if (!usual) return null
  const hours = (windows: string[]) => capitalised(tableHoursText(wording, windows))
  return (
    <Card title={t('line.usualWindows')} icon="guaranteed">
      <CardBody>
        <Text>
          {usualWindowsNote(wording, usual) ??
            (usual.holidayHours ? `${t('line.workdays')}: ${hours(usual.hours)}` : hours(usual.hours))}
        </Text>
        {usual.holidayHours && <Text>{`${t('line.holidays')}: ${hours(usual.holidayHours)}`}</Text>}
        <Footnote>
          {t('line.checkedOn', {
            date: dayText(wording, parseDay(OPERATORS_CHECKED_ON), 'full'),
            source: usual.source.split('/')[2],
          })}
        </Footnote>
      </CardBody>
    </Card>
  )
}

function ComingStrikes({ line }: { line: MetroLine }) {
  const wording = useWording()
  const strikes = useStrikes()
  const freshness = useFreshness()
  const today = useToday()
  const stoppages = useLive(useCallback((now) => lineStoppages(strikes, line, now), [strikes, line]))
  if (!freshness) return <NoData />
  const knownUntil = dayText(wording, Math.min(freshness.knownUntil, today + LINE_DAYS))
  return (
    <>
      {stoppages.map((stoppage) => (
        <StrikeRow
          key={stoppage.key}
          stoppage={stoppage}
          date={dayName(wording, stoppage.day, today, 'long')}
        />
      ))}
      <Footnote>
        {wording.t(stoppages.length > 0 ? 'upcoming.knownUntil' : 'line.noStrikes', { day: knownUntil })}
      </Footnote>
    </>
  )
}

export function LineDetail({ line }: { line: MetroLine }) {
  const { t } = useWording()
  const status = useLineState(line)
  const { day, segments } = status.state
  const operator = operatorWithId(line.operatorId)!
  return (
    <ModalScreen>
      <View style={layout.wideRow}>
        <LineBadge line={line} />
        <View style={[layout.fill, layout.lines]}>
          <Text variant="title" heading={2}>
            {`${t(`city.${line.city}`)} · ${operator.name}`}
          </Text>
          <Footnote>{line.termini.join(' – ')}</Footnote>
        </View>
      </View>
      <DoubtNote />
      <Card>
        <CardBody>
          <View style={layout.wrap}>
            <LineStatusTag {...status} />
          </View>
          <LineReason {...status} />
          {segments.length > 0 && <DayTimeline day={day} segments={segments} />}
          <ItalianTimeNote />
        </CardBody>
        <Row title={t('line.following')} control={<FollowToggle line={line} />} />
      </Card>
      <UsualWindows line={line} />
      <SectionLabel>{t('line.strikes')}</SectionLabel>
      <ComingStrikes line={line} />
      <OperatorLink operator={operator} />
      <Footnote>{t('detail.disclaimer')}</Footnote>
    </ModalScreen>
  )
}
