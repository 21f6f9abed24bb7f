import { useState } from 'react'
import { Card } from '@/components/ui/Card'
import { Deferred } from '@/components/ui/Deferred'
import { EmptyState } from '@/components/ui/EmptyState'
import { SearchField } from '@/components/ui/SearchField'
import { useWording } from '@/lib/hooks/useWording'
import { searchRides } from '@/lib/wording/rideSearch'
import { OperatorRow } from './FollowRows'
import { CityLines, RidePicker } from './RidePicker'

/** Every line and operator with its status, or those that a search finds. */
export function RideSearch() {
  const wording = useWording()
  const { t } = wording
  const [typed, setTyped] = useState('')
  const found = typed.trim() === '' ? null : searchRides(wording, typed)
  return (
    <>
      <SearchField
        label={t('picker.search')}
        placeholder={t('picker.searchExample')}
        value={typed}
        onChange={setTyped}
        testID="ride-search"
      />
      {found?.cities.map((lines) => (
        <CityLines key={lines[0].city} lines={lines} withStatus />
      ))}
      {found && found.operators.length > 0 && (
        <Card>
          {found.operators.map((operator) => (
            <OperatorRow key={operator.id} operator={operator} withStatus />
          ))}
        </Card>
      )}
      {found && found.cities.length + found.operators.length === 0 && (
        <EmptyState icon="search" text={t('picker.notFound', { query: typed.trim() })} />
      )}
      {!found && (
        <Deferred>
          <RidePicker withStatus />
        </Deferred>
      )}
    </>
  )
}
