import { useCallback } from 'react'
import { FlatList, View } from 'react-native'
import { NextTrips } from '@/components/trips/NextTrips'
import { SectionLabel } from '@/components/ui/Card'
import { useHasOpened } from '@/components/ui/Deferred'
import { layout } from '@/components/ui/layout'
import { useContentStyle } from '@/components/ui/Screen'
import { TabFrame } from '@/components/ui/TabFrame'
import { usePullToRefresh } from '@/components/ui/usePullToRefresh'
import { Banner } from '@/components/widgets/Banner'
import { ItalianTimeNote, NoData, SkippedNote, StorageNote } from '@/components/widgets/DataNotes'
import { FollowsCard } from '@/components/widgets/FollowsCard'
import { Invitations } from '@/components/widgets/Invitations'
import { OtherStrikes } from '@/components/widgets/OtherStrikes'
import { RingingNote } from '@/components/widgets/RingingNote'
import { StatStrip } from '@/components/widgets/StatStrip'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { WeekStrip } from '@/components/widgets/WeekStrip'
import { answerToday } from '@/lib/answers/today'
import { useAnswer, type Facts } from '@/lib/hooks/useAnswer'
import { useLive } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { belowText, topText } from '@/lib/wording/today'

const today = ({ strikes, travel, trust, now }: Facts) => trust && answerToday(strikes, travel, trust, now)

export default function TodayScreen() {
  const wording = useWording()
  const answer = useAnswer(today)
  const top = useLive(useCallback((now) => answer && topText(wording, answer, now), [wording, answer]))
  // The banner is the answer, so nothing below it holds it up.
  const hasOpened = useHasOpened()
  const below = hasOpened && answer && top ? belowText(wording, answer, top) : null
  const header = (
    <View style={layout.cards}>
      {answer && <StatStrip tiles={answer.tiles} />}
      {answer && top && <Banner answer={answer} text={top} />}
      {hasOpened && (
        <>
          <ItalianTimeNote />
          <StorageNote />
          <SkippedNote />
          {below ? <FollowsCard rows={below.rows} /> : <NoData />}
          <RingingNote />
        </>
      )}
    </View>
  )
  const footer = (
    <View style={layout.cards}>
      {below && <OtherStrikes cards={below.others} />}
      {answer && <WeekStrip week={answer.week} />}
      <NextTrips />
      {answer && <Invitations />}
    </View>
  )
  return (
    <TabFrame>
      <FlatList
        testID="today"
        data={below?.cards}
        keyExtractor={({ card }) => card.key}
        renderItem={({ item, index }) => (
          <View style={layout.cards}>
            {below?.cards[index - 1]?.card.level !== item.card.level && (
              <SectionLabel>
                {wording.t(item.card.level === 'yours' ? 'today.strikes' : 'today.nearby')}
              </SectionLabel>
            )}
            <StrikeRow {...item} />
          </View>
        )}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        ListHeaderComponent={header}
        ListFooterComponent={hasOpened ? footer : null}
        contentContainerStyle={useContentStyle()}
        refreshControl={usePullToRefresh()}
      />
    </TabFrame>
  )
}
