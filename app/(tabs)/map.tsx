import { useCallback, useState } from 'react'
import { View } from 'react-native'
import { MapKey } from '@/components/map/MapKey'
import { RegionMap } from '@/components/map/RegionMap'
import { RegionSheet } from '@/components/map/RegionSheet'
import { onceShown } from '@/components/shell/onceShown'
import { Deferred } from '@/components/ui/Deferred'
import { Chip, Strip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { TabScreen, useContentStyle } from '@/components/ui/Screen'
import { DoubtNote, NoData } from '@/components/widgets/DataNotes'
import type { RegionCode } from '@/constants/regions'
import { regionsOn } from '@/lib/answers/map'
import { useFreshness, useStrikes } from '@/lib/hooks/useFeed'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { range } from '@/lib/lists'
import { dayName } from '@/lib/wording/dates'

const DAYS_AHEAD = 14

function MapScreen() {
  const wording = useWording()
  const { t } = wording
  const strikes = useStrikes()
  const modes = usePreference('sectors')
  const freshness = useFreshness()
  const today = useToday()
  const contentStyle = useContentStyle()
  const [chosenDay, setDay] = useState(today)
  const [selected, setSelected] = useState<RegionCode | null>(null)
  const day = Math.min(Math.max(chosenDay, today), today + DAYS_AHEAD)
  const regions = useLive(useCallback((now) => regionsOn(strikes, modes, day, now), [strikes, modes, day]))
  if (!freshness) {
    return (
      <TabScreen title={t('tabs.map')}>
        <NoData />
      </TabScreen>
    )
  }

  const isBeyond = day > freshness.knownUntil
  const region = regions.find(({ code }) => code === selected)
  return (
    <View style={layout.screen}>
      <View style={[contentStyle, layout.fill]}>
        <Strip>
          {range(today, today + DAYS_AHEAD).map((option) => (
            <Chip
              key={option}
              label={dayName(wording, option, today)}
              selected={option === day}
              onPress={() => setDay(option)}
            />
          ))}
        </Strip>
        {isBeyond ? <Note text={t('map.beyond')} /> : <DoubtNote />}
        <View style={[layout.fill, layout.bleed]}>
          <Deferred>
            <RegionMap regions={regions} selected={selected} onSelect={setSelected} />
          </Deferred>
        </View>
        <MapKey regions={regions} onSelect={setSelected} />
      </View>
      {region && (
        <RegionSheet
          title={t(`region.${region.code}`)}
          subtitle={dayName(wording, day, today, 'long')}
          cards={region.cards}
          emptyText={t(isBeyond ? 'map.beyond' : 'map.none')}
          onClose={() => setSelected(null)}
        />
      )}
    </View>
  )
}

export default onceShown(MapScreen)
