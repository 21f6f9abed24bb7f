import { startTransition, useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react'
import { Keyboard, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { SearchField } from '@/components/ui/SearchField'
import { usePlaceSearch } from '@/lib/hooks/usePlaceSearch'
import { useWording } from '@/lib/hooks/useWording'
import type { Place } from '@/lib/travel/model'
import type { AirportOrder } from '@/lib/travel/placeNamed'
import { townName, whereaboutsText } from '@/lib/wording/placeText'
import { capitalised } from '@/lib/wording/wording'

export type PlaceSearchHandle = {
  /** Picks the place that the typed text names. False if text is left, and the field then says why. */
  takeTyped(): boolean
}

type Props = {
  ref?: Ref<PlaceSearchHandle>
  label: string
  onPick(place: Place): void
  /** Text that has been typed and not picked, for a form that must not lose it. */
  onType?(typed: string): void
  /** Offers the typed text as a place outside Italy. */
  onAbroad?(name: string): void
  airports?: AirportOrder
  /** A town that was typed in full counts as picked when the field goes. */
  picksOnLeaving?: boolean
  testID?: string
}

/** A field that finds a town or an airport, and empties when one is picked. Put it in a KeyboardScroll. */
export function PlaceSearch({
  ref,
  label,
  onPick,
  onType,
  onAbroad,
  airports = 'last',
  picksOnLeaving,
  testID = 'place-search',
}: Props) {
  const wording = useWording()
  const { t } = wording
  const { search, hasFailed, retry } = usePlaceSearch()
  const [typed, setTyped] = useState('')
  const [isRefused, setRefused] = useState(false)
  const query = typed.trim()
  const places = search?.searchPlaces(query, airports) ?? []
  const hasRows = places.length > 0 || Boolean(onAbroad && search && query)

  const pickTyped = useEffectEvent(() => {
    const town = picksOnLeaving && search?.placeNamed(query, airports)
    if (town) onPick(town)
  })
  useEffect(() => () => pickTyped(), [])

  function type(text: string) {
    setTyped(text)
    setRefused(false)
    // A form that listens is drawn again after the keystroke, not within it.
    startTransition(() => onType?.(text))
  }

  function pick(place: Place) {
    type('')
    Keyboard.dismiss()
    onPick(place)
  }

  function takeTyped(): boolean {
    const place = search?.placeNamed(query, airports)
    if (place) pick(place)
    else setRefused(true)
    return place !== undefined || query === ''
  }
  useImperativeHandle(ref, () => ({ takeTyped }))

  return (
    <View style={layout.stack}>
      <SearchField
        label={label}
        placeholder={t(airports === 'first' ? 'search.airportExample' : 'search.townExample')}
        value={typed}
        onChange={type}
        onSubmit={takeTyped}
        testID={testID}
      />
      {isRefused && hasRows && (
        <View role="alert">
          <Note text={t('search.pickOne', { query })} tone="amber" />
        </View>
      )}
      {hasRows && (
        <Card>
          {places.map(({ place, alias }, index) => (
            <Row
              key={index}
              icon={place.airportCode ? 'flight' : 'place'}
              title={townName(wording, place)}
              subtitle={[alias, whereaboutsText(wording, place)].filter(Boolean).join(' · ')}
              onPress={() => pick(place)}
              action="add"
              testID={`${testID}-result-${index}`}
            />
          ))}
          {onAbroad && (
            <Row
              icon="trip"
              title={capitalised(query)}
              subtitle={t('place.abroad')}
              onPress={() => onAbroad(capitalised(query))}
              action="add"
              testID={`${testID}-abroad`}
            />
          )}
        </Card>
      )}
      {hasFailed ? (
        <Note text={t('search.failed')} tone="red">
          <Button label={t('action.retry')} onPress={retry} />
        </Note>
      ) : (
        query !== '' &&
        places.length === 0 && (
          <View role="alert">
            {search ? (
              <Note text={t('search.unknown', { query })} tone="grey" />
            ) : (
              <Footnote>{t('search.loading')}</Footnote>
            )}
          </View>
        )
      )}
    </View>
  )
}
