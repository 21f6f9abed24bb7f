import { router } from 'expo-router'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { colours } from '@/constants/theme'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import type { Day } from '@/lib/time/days'
import { staysBetween } from '@/lib/travel/stays'
import { townName } from '@/lib/wording/placeText'
import { travelPlaces } from '@/lib/wording/titles'
import { shortList } from '@/lib/wording/wording'

/** Where the answer is for. It opens the filters. */
export function PlacesPill({ day }: { day: Day }) {
  const wording = useWording()
  const { t } = wording
  const travel = usePreferences()
  const away = staysBetween(travel, day).flatMap((stay) =>
    stay.places.map((place) => townName(wording, place)),
  )
  const places = shortList(unique([...away, ...travelPlaces(wording, travel)]), 1)
  return (
    <Touchable
      onPress={() => router.push('/filters')}
      aria-label={places ? t('banner.places', { places }) : undefined}
      style={[layout.row, layout.shrink]}
      testID="today-places"
    >
      <Icon name="place" size={16} colour={colours.text} />
      <Text variant="row" style={layout.shrink}>
        {places || t('today.addRegions')}
      </Text>
      <Icon name="unfold" size={14} colour={colours.text} />
    </Touchable>
  )
}
