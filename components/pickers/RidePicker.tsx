import { useMemo } from 'react'
import { Card, SectionLabel } from '@/components/ui/Card'
import { Fold } from '@/components/ui/Fold'
import type { MetroLine } from '@/constants/metroLines'
import { MODES } from '@/constants/modes'
import type { Operator } from '@/constants/operators'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { without, type Group } from '@/lib/lists'
import { OPERATOR_KINDS, suggestFollows } from '@/lib/travel/suggestions'
import { everydayTypes } from '@/lib/travel/wholeTypes'
import { lineCity } from '@/lib/wording/titles'
import { shortList } from '@/lib/wording/wording'
import { LineRow, OperatorRow } from './FollowRows'
import { TypesBackNote, WholeTypes } from './WholeTypes'

export function CityLines({ lines, withStatus }: { lines: Group<MetroLine>; withStatus?: boolean }) {
  return (
    <Card title={lineCity(useWording(), lines[0])} icon="metro">
      {lines.map((line) => (
        <LineRow key={line.id} line={line} withStatus={withStatus} />
      ))}
    </Card>
  )
}

/** The list of rides, the nearest first. With `withStatus` it has only lines and operators, which lead to their screens. */
export function RidePicker({ withStatus }: { withStatus?: boolean }) {
  const wording = useWording()
  const { t } = wording
  const travel = usePreferences()
  const { regionCodes, towns, sectors, followedOperatorIds } = travel
  const { nearCities, nearOperators, otherCities, otherOperators } = useMemo(
    () => suggestFollows({ regionCodes, towns, sectors }),
    [regionCodes, towns, sectors],
  )

  const cityCard = (lines: Group<MetroLine>) => (
    <CityLines key={lines[0].city} lines={lines} withStatus={withStatus} />
  )
  const everyday = everydayTypes(travel)
  const operatorRow = (operator: Operator, inLongList: boolean) => (
    <OperatorRow key={operator.id} operator={operator} withStatus={withStatus} inLongList={inLongList} />
  )
  const followedAmong = (operators: Operator[]) => {
    const names = operators.filter(({ id }) => followedOperatorIds.includes(id)).map(({ name }) => name)
    return names.length > 0 ? t('picker.following', { names: shortList(names, 3) }) : t('picker.noneFollowed')
  }

  return (
    <>
      <TypesBackNote />
      {!withStatus && <WholeTypes modes={everyday} />}
      {nearCities.map(cityCard)}
      {nearOperators.length > 0 && (
        <Card title={t('picker.near')} icon="place">
          {nearOperators.map((operator) => operatorRow(operator, false))}
        </Card>
      )}
      {!withStatus && <WholeTypes modes={without(MODES, everyday)} />}
      {otherCities.length > 0 && (
        <SectionLabel>{t(nearCities.length > 0 ? 'picker.otherMetros' : 'picker.metros')}</SectionLabel>
      )}
      {otherCities.map(cityCard)}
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
          {otherOperators[kind].map((operator) => operatorRow(operator, true))}
        </Fold>
      ))}
    </>
  )
}
