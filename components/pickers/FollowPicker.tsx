import { useMemo } from 'react'
import { Card, SectionLabel } from '@/components/ui/Card'
import { Fold } from '@/components/ui/Fold'
import { CITIES, type MetroLine } from '@/constants/metroLines'
import type { Operator } from '@/constants/operators'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import type { Group } from '@/lib/lists'
import { OPERATOR_KINDS, suggestFollows } from '@/lib/travel/suggestions'
import { provinceName } from '@/lib/wording/placeText'
import { shortList } from '@/lib/wording/wording'
import { LineRow, OperatorRow } from './FollowRows'

/** Lines and operators to follow, the user's own first. With `withStatus`, a row leads to its screen. */
export function FollowPicker({ withStatus }: { withStatus?: boolean }) {
  const wording = useWording()
  const { t } = wording
  const { regionCodes, towns, sectors, occasionalSectors, followedOperatorIds } = usePreferences()
  const { nearCities, nearOperators, otherCities, otherOperators } = useMemo(
    () => suggestFollows({ regionCodes, towns, sectors, occasionalSectors }),
    [regionCodes, towns, sectors, occasionalSectors],
  )

  const cityCard = (lines: Group<MetroLine>) => (
    <Card key={lines[0].city} title={provinceName(wording, CITIES[lines[0].city].provinceCode)} icon="metro">
      {lines.map((line) => (
        <LineRow key={line.id} line={line} withStatus={withStatus} />
      ))}
    </Card>
  )
  const operatorRow = (operator: Operator, inLongList: boolean) => (
    <OperatorRow key={operator.id} operator={operator} withStatus={withStatus} inLongList={inLongList} />
  )
  const followedAmong = (operators: Operator[]) => {
    const names = operators.filter(({ id }) => followedOperatorIds.includes(id)).map(({ name }) => name)
    return names.length > 0 ? t('picker.following', { names: shortList(names, 3) }) : t('picker.noneFollowed')
  }

  return (
    <>
      {nearCities.map(cityCard)}
      {nearOperators.length > 0 && (
        <Card title={t('picker.near')} icon="place">
          {nearOperators.map((operator) => operatorRow(operator, false))}
        </Card>
      )}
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
