import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { onceShown } from '@/components/shell/onceShown'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Title } from '@/components/ui/Screen'
import { TabFrame } from '@/components/ui/TabFrame'
import { ChosenDay } from '@/components/upcoming/ChosenDay'
import { MonthGrid } from '@/components/upcoming/MonthGrid'
import { ScopePicker } from '@/components/upcoming/ScopePicker'
import { UpcomingList } from '@/components/upcoming/UpcomingList'
import { useJump } from '@/components/upcoming/useJump'
import { useLinkedDay } from '@/components/upcoming/useLinkedDay'
import { DoubtNote, ItalianTimeNote, OfflineBadge } from '@/components/widgets/DataNotes'
import { unwatchedIn } from '@/lib/answers/dayMarks'
import { UPCOMING_DAYS } from '@/lib/answers/doubt'
import { OWN_TRAVEL, isUpcoming, scopeOf, type Showing } from '@/lib/answers/upcoming'
import { useTrust } from '@/lib/hooks/useFeed'
import { useToday } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import type { Day } from '@/lib/time/days'
import { openTripCheck } from '@/lib/navigation'

function UpcomingScreen() {
  const { t } = useWording()
  const travel = usePreferences()
  const hasData = useTrust() !== null
  const today = useToday()
  const [choice, setChoice] = useState(OWN_TRAVEL)
  const [asked, setAsked] = useState<Day | null>(null)
  const scope = useMemo(() => scopeOf(travel, choice), [travel, choice])
  const chosen = asked !== null && isUpcoming(asked, today) ? asked : null
  const [isBadLink, setBadLink] = useState(false)
  const { list, onHeaderLayout, jump } = useJump(hasData)

  const choose = useCallback(
    (day: Day) => {
      setAsked(day)
      setBadLink(false)
      jump()
    },
    [jump],
  )
  // The list of regions is longer than the screen, and folds away under the thumb.
  const show = useCallback(
    (next: Showing) => {
      setChoice(next)
      if (next.area !== scope.area) list.current?.scrollToOffset({ offset: 0, animated: false })
    },
    [list, scope.area],
  )
  // Today's week is about the user's own travel, so its links show that.
  useLinkedDay((day) => {
    setChoice(OWN_TRAVEL)
    choose(day)
    setBadLink(!isUpcoming(day, today))
  })

  const header = (
    <View style={layout.cards} onLayout={onHeaderLayout}>
      <View style={[layout.wrap, styles.heading]}>
        <Title>{t('tabs.upcoming')}</Title>
        <OfflineBadge />
        <Button
          label={t('trip.check')}
          icon="trip"
          onPress={() => openTripCheck(chosen ?? undefined)}
          testID="upcoming-check-trip"
        />
      </View>
      <ScopePicker scope={scope} onChange={show} />
      <DoubtNote />
      {unwatchedIn(scope.shown, today).map((what) => (
        <Footnote key={what}>{t(`caution.${what}`)}</Footnote>
      ))}
      {hasData && <MonthGrid scope={scope} chosen={chosen} onChoose={choose} />}
      <ItalianTimeNote />
      {isBadLink && <Note text={t('upcoming.outOfRange', { days: UPCOMING_DAYS })} />}
      {hasData && chosen !== null && <ChosenDay day={chosen} scope={scope} onClear={() => setAsked(null)} />}
    </View>
  )
  return (
    <TabFrame>
      <UpcomingList ref={list} scope={scope} chosen={chosen} header={header} />
    </TabFrame>
  )
}

export default onceShown(UpcomingScreen)

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } })
