import type { ReactNode, Ref } from 'react'
import { View } from 'react-native'
import { SectionLabel } from '@/components/ui/Card'
import { RemovableChip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { addTown, removeTown } from '@/lib/storage/preferences'
import { distinctTownNames } from '@/lib/wording/placeText'
import { PlaceSearch, type PlaceSearchHandle } from './PlaceSearch'
import { RegionPicker } from './RegionPicker'
import { TypesBackNote } from './WholeTypes'

type Props = { searchRef?: Ref<PlaceSearchHandle>; children?: ReactNode }

/** The user's towns, above the regions that they tick. Its children go between the two. */
export function PlacesPicker({ searchRef, children }: Props) {
  const wording = useWording()
  const { t } = wording
  const towns = usePreference('towns')
  const names = distinctTownNames(wording, towns)
  return (
    <>
      <PlaceSearch
        ref={searchRef}
        label={t('filters.addTown')}
        onPick={addTown}
        picksOnLeaving
        testID="town-search"
      />
      {towns.length > 0 && (
        <View style={layout.wrap}>
          {names.map((name, index) => (
            <RemovableChip
              key={name}
              label={name}
              spokenLabel={t('filters.removeTown', { town: name })}
              onRemove={() => removeTown(towns[index]!)}
            />
          ))}
        </View>
      )}
      <TypesBackNote />
      {towns.length > 0 && <Footnote>{t('filters.townsHint')}</Footnote>}
      {children}
      <SectionLabel>{t('filters.regions')}</SectionLabel>
      <RegionPicker />
    </>
  )
}
