import { useCallback } from 'react'
import { View } from 'react-native'
import { DayTimeline } from '@/components/timeline/DayTimeline'
import { Card, CardBody } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { ItalianTimeNote } from '@/components/widgets/DataNotes'
import { strikeIcon } from '@/components/widgets/StrikeRow'
import type { TripAnswer } from '@/lib/answers/trip'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { openStrike } from '@/lib/navigation'
import type { Mode, Strike } from '@/lib/strikes/model'
import { limitSentence } from '@/lib/wording/cardText'
import { placeText, strikeGloss, strikeName } from '@/lib/wording/titles'
import { safeHoursText, tripRemarks } from '@/lib/wording/tripText'
import { capitalised } from '@/lib/wording/wording'
import { useTripReason } from './useTrips'
import { VerdictTag } from './VerdictTag'

function StrikeBehind({ notice, mode }: { notice: Strike; mode: Mode }) {
  const wording = useWording()
  const about = [strikeGloss(wording, notice), placeText(wording, notice)].filter(Boolean).join(' · ')
  return (
    <Row
      icon={strikeIcon(notice, [mode])}
      title={strikeName(wording, notice)}
      subtitle={capitalised([about, limitSentence(wording, notice)].filter(Boolean).join('\n'))}
      onPress={() => openStrike(notice.id)}
      testID={`trip-strike-${notice.id}`}
    />
  )
}

/** The verdict with its reason, the day's hours and the strikes behind it. */
export function TripVerdict({ answer }: { answer: TripAnswer }) {
  const wording = useWording()
  const { t } = wording
  const { trip, day, departure, segments, delays, safe, notices, doubt } = answer
  const remarks = useLive(useCallback((now) => tripRemarks(wording, answer, now), [wording, answer]))
  const marks = departure === null ? [] : [departure]
  const showsDelays = delays.length > 0 && (segments.length === 0 || answer.verdict === 'delays')
  return (
    <Card>
      <CardBody>
        <View style={layout.wrap}>
          <VerdictTag answer={answer} solid testID="trip-verdict" />
        </View>
        <Text variant="answer" testID="trip-reason">
          {useTripReason(answer)}
        </Text>
        {remarks.map((remark) => (
          <Text key={remark} muted>
            {remark}
          </Text>
        ))}
        {doubt && <Note text={t(`doubt.${doubt}`)} />}
        {segments.length > 0 && <DayTimeline day={day} segments={segments} marks={marks} />}
        {showsDelays && <Footnote>{t('tripReason.delayHours')}</Footnote>}
        {showsDelays && <DayTimeline day={day} segments={delays} marks={marks} />}
        <ItalianTimeNote />
      </CardBody>
      {safe && (
        <CardBody>
          <View style={layout.lines}>
            <Text variant="row" heading={2}>
              {t('tripReason.safeHours')}
            </Text>
            {safeHoursText(wording, safe).map((way) => (
              <Text key={way}>{way}</Text>
            ))}
          </View>
        </CardBody>
      )}
      {notices.map((notice) => (
        <StrikeBehind key={notice.id} notice={notice} mode={trip.mode} />
      ))}
    </Card>
  )
}
