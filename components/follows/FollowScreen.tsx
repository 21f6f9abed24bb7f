import { useCallback } from 'react'
import { View } from 'react-native'
import { NotFound } from '@/components/detail/NotFound'
import { OperatorLink } from '@/components/detail/OperatorLink'
import { TypesBackNote } from '@/components/pickers/WholeTypes'
import { DayTimeline } from '@/components/timeline/DayTimeline'
import { CommuteCard } from '@/components/trips/CommuteCard'
import { Card, CardBody, SectionLabel } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { ModalScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import { DoubtNote, ItalianTimeNote, NoData } from '@/components/widgets/DataNotes'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { colours } from '@/constants/theme'
import { marksOf } from '@/lib/answers/alerts'
import { comingStrikes, usualWindowsOf, type FollowCard } from '@/lib/answers/follows'
import { useAnswer, useFollowCard } from '@/lib/hooks/useAnswer'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { FOLLOW_LISTS, setListed } from '@/lib/storage/preferences'
import { followRide, type Follow } from '@/lib/travel/rides'
import { dayName } from '@/lib/wording/dateText'
import { departureLines, followNotes, notNamedText, operatorOf, phaseText } from '@/lib/wording/followText'
import { operatorGloss } from '@/lib/wording/glosses'
import { rideName } from '@/lib/wording/rideNames'
import { coverageTitle } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'
import { FollowName } from './FollowName'
import { StatusReason, StatusTag } from './FollowStatus'
import { UsualWindowsCard } from './UsualWindowsCard'

function ComingStrikes({ card: { follow, day } }: { card: FollowCard }) {
  const wording = useWording()
  const { t } = wording
  const coming = useAnswer(
    useCallback(
      ({ strikes, travel, trust, now }) => trust && comingStrikes(follow, strikes, travel, now),
      [follow],
    ),
  )
  if (!coming) return <NoData />
  return (
    <>
      {coming.map(({ card, lastDay }) => (
        <StrikeRow
          key={card.key}
          card={card}
          date={[card.day, ...(lastDay > card.day ? [lastDay] : [])]
            .map((one) => dayName(wording, one, day, 'long'))
            .join(' – ')}
        />
      ))}
      <Footnote>
        {[coming.length === 0 && t('line.noStrikes'), t('tripReason.clearSoFar')].filter(Boolean).join(' ')}
      </Footnote>
    </>
  )
}

function StatusNow({ card }: { card: FollowCard }) {
  const wording = useWording()
  const { follow, day, services, isHit } = card
  const caveat = isHit && services[0]!.notNamed ? [notNamedText(wording, [operatorOf(follow)])] : []
  return (
    <CardBody>
      <View style={layout.wrap}>
        <StatusTag card={card} />
      </View>
      <StatusReason
        card={card}
        phase={phaseText(wording, card)}
        departures={departureLines(wording, card)}
        notes={[...followNotes(wording, card), ...caveat]}
      />
      {services.map(({ covers, segments }, index) => (
        <View key={index} style={layout.stack}>
          {services.length > 1 && (
            <Text variant="row" colour={colours.accent}>
              {coverageTitle(wording, covers, [operatorOf(follow).name])}
            </Text>
          )}
          <DayTimeline day={day} segments={segments} marks={marksOf(card)} />
        </View>
      ))}
      <ItalianTimeNote />
    </CardBody>
  )
}

/** The screen of a line or an operator. */
export function FollowScreen(follow: Follow) {
  const wording = useWording()
  const { t } = wording
  const preferences = usePreferences()
  const card = useFollowCard(follow)
  const ride = followRide(follow, preferences)
  if (!card || !ride) return <NotFound text={t('line.notFound')} />
  const { line } = ride
  const operator = operatorOf(follow)
  const list = FOLLOW_LISTS[follow.kind]
  return (
    <ModalScreen>
      <FollowName follow={follow} large />
      <Footnote>{line ? line.termini.join(' – ') : capitalised(operatorGloss(wording, operator))}</Footnote>
      <DoubtNote />
      <Card>
        <Row
          title={t('line.following')}
          control={
            <Toggle
              label={t('line.follow', { line: rideName(wording, ride) })}
              value={preferences[list].includes(follow.id)}
              onChange={(isOn) => setListed(list, follow.id, isOn)}
              testID={`${follow.kind}-toggle-${follow.id}`}
            />
          }
        />
        <StatusNow card={card} />
      </Card>
      <TypesBackNote />
      <CommuteCard follow={follow} />
      <UsualWindowsCard windows={usualWindowsOf(ride)} mainline={Boolean(operator.mainline)} />
      <SectionLabel>{t('line.strikes')}</SectionLabel>
      <ComingStrikes card={card} />
      <OperatorLink operator={operator} />
      <Footnote>{t('detail.disclaimer')}</Footnote>
    </ModalScreen>
  )
}
