import { useState } from 'react'
import { Card, SectionLabel } from '@/components/ui/Card'
import { Deferred } from '@/components/ui/Deferred'
import { Fold } from '@/components/ui/Fold'
import { Note } from '@/components/ui/Note'
import { SearchField } from '@/components/ui/SearchField'
import type { MetroLine } from '@/constants/metroLines'
import { MODES } from '@/constants/modes'
import type { Operator } from '@/constants/operators'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { without, type Group } from '@/lib/lists'
import { OPERATOR_KINDS, suggestFollows } from '@/lib/travel/suggestions'
import { everydayTypes } from '@/lib/travel/wholeTypes'
import { searchRides } from '@/lib/wording/rideSearch'
import { lineCity } from '@/lib/wording/titles'
import { shortList } from '@/lib/wording/wording'
import { FollowRow } from './FollowRow'
import { WholeTypes } from './WholeTypes'

/** The list of rides, the nearest first, or what a search finds. With `withStatus` it has only lines and operators, which lead to their screens. */
export function RidePicker({ withStatus }: { withStatus?: boolean }) {
  const wording = useWording()
  const { t } = wording
  const travel = usePreferences()
  const [typed, setTyped] = useState('')
  const query = typed.trim()
  const found = query === '' ? null : searchRides(wording, query, travel)
  const { nearCities, nearOperators, otherCities, otherOperators } = suggestFollows(travel)

  const cityCard = (lines: Group<MetroLine>) => (
    <Card key={lines[0].city} title={lineCity(wording, lines[0])} icon="metro">
      {lines.map(({ id }) => (
        <FollowRow key={id} kind="line" id={id} withStatus={withStatus} />
      ))}
    </Card>
  )
  const operatorRows = (operators: Operator[], inLongList = false) =>
    operators.map(({ id }) => (
      <FollowRow key={id} kind="operator" id={id} withStatus={withStatus} inLongList={inLongList} />
    ))
  const followedAmong = (operators: Operator[]) => {
    const names = operators.flatMap(({ id, name }) => (travel.followedOperatorIds.includes(id) ? name : []))
    return names.length > 0 ? t('picker.following', { names: shortList(names, 3) }) : t('picker.noneFollowed')
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        placeholder={t('picker.searchExample')}
        value={typed}
        onChange={setTyped}
        testID="ride-search"
      />
      {found?.cities.map(cityCard)}
      {found && found.operators.length > 0 && <Card>{operatorRows(found.operators)}</Card>}
      {found && found.cities.length + found.operators.length === 0 && (
        <Note text={t('picker.notFound', { query })} tone="grey" />
      )}
      {!found && (
        <Deferred>
          {!withStatus && <WholeTypes modes={everydayTypes(travel)} />}
          {nearCities.map(cityCard)}
          {nearOperators.length > 0 && (
            <Card title={t('picker.near')} icon="place">
              {operatorRows(nearOperators)}
            </Card>
          )}
          {!withStatus && <WholeTypes modes={without(MODES, everydayTypes(travel))} />}
          <SectionLabel>
            {t(nearOperators.length > 0 ? 'picker.otherOperators' : 'picker.operators')}
          </SectionLabel>
          {OPERATOR_KINDS.filter((kind) => otherOperators[kind].length > 0).map((kind) => (
            <Fold
              key={kind}
              icon={kind}
              title={t(`picker.${kind}`)}
              subtitle={followedAmong(otherOperators[kind])}
              testID={`operators-${kind}`}
            >
              {operatorRows(otherOperators[kind], true)}
            </Fold>
          ))}
          {otherCities.length > 0 && <SectionLabel>{t('picker.otherMetros')}</SectionLabel>}
          {otherCities.map(cityCard)}
        </Deferred>
      )}
    </>
  )
}
