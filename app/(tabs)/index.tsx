import { router } from 'expo-router'
import { useCallback } from 'react'
import { FlatList, View } from 'react-native'
import { Card, SectionLabel } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import { TabFrame, useContentStyle, usePullToRefresh } from '@/components/ui/Screen'
import { Banner } from '@/components/widgets/Banner'
import { LastUpdated, NoData, SkippedNote, StorageNote } from '@/components/widgets/DataNotes'
import { LinesCard } from '@/components/widgets/LinesCard'
import { NextStrike } from '@/components/widgets/NextStrike'
import { StatStrip } from '@/components/widgets/StatStrip'
import { StrikeRow } from '@/components/widgets/StrikeRow'
import { useFreshness, useStrikes } from '@/lib/hooks/useFeed'
import { useLive } from '@/lib/hooks/useLive'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import type { Stoppage } from '@/lib/strikes/stoppages'
import { readToday } from '@/lib/strikes/today'

const renderStoppage = ({ item }: { item: Stoppage }) => <StrikeRow stoppage={item} withTimeline />

export default function TodayScreen() {
  const { t } = useWording()
  const strikes = useStrikes()
  const preferences = usePreferences()
  const freshness = useFreshness()
  const today = useLive(useCallback((now) => readToday(strikes, preferences, now), [strikes, preferences]))
  const isDoubtful = Boolean(freshness?.doubt)

  const header = freshness ? (
    <View style={layout.cards}>
      <StatStrip modes={today.modes} isDoubtful={isDoubtful} />
      <Banner today={today} freshness={freshness} />
      <LastUpdated />
      <StorageNote />
      <SkippedNote />
      {preferences.regionCodes.length === 0 && (
        <Card>
          <Row
            icon="place"
            title={t('today.addRegions')}
            subtitle={t('today.addRegionsHint')}
            onPress={() => router.push('/filters')}
          />
        </Card>
      )}
      <LinesCard lines={today.lines} isDoubtful={isDoubtful} />
      {today.stoppages.length > 0 && <SectionLabel>{t('today.strikes')}</SectionLabel>}
    </View>
  ) : (
    <View style={layout.cards}>
      <LastUpdated />
      <StorageNote />
      <NoData />
    </View>
  )
  return (
    <TabFrame>
      <FlatList
        testID="today"
        data={today.stoppages}
        keyExtractor={(stoppage) => stoppage.key}
        renderItem={renderStoppage}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        ListHeaderComponent={header}
        ListFooterComponent={
          freshness && (
            <NextStrike
              next={today.next}
              asideTomorrow={today.asideTomorrow}
              day={today.day}
              knownUntil={freshness.knownUntil}
            />
          )
        }
        contentContainerStyle={useContentStyle()}
        refreshControl={usePullToRefresh()}
      />
    </TabFrame>
  )
}
