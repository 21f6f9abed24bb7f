import { Keyboard, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { SearchField } from '@/components/ui/SearchField'
import { carrierCalled, placesOf, type TripDraft } from '@/lib/answers/tripDraft'
import { useWording } from '@/lib/hooks/useWording'
import { searchCarriers } from '@/lib/travel/carrierSearch'
import { operatorGloss } from '@/lib/wording/glosses'
import { capitalised } from '@/lib/wording/wording'

/** Any name can be typed. The table's operators of the trip's type are offered until it is one of them. */
export function CompanyField({ draft, onChange }: { draft: TripDraft; onChange(company: string): void }) {
  const wording = useWording()
  const { t } = wording
  const { company, mode } = draft
  const name = company.trim()
  const isUnknown = name !== '' && !carrierCalled(name, mode)
  const offered = isUnknown ? searchCarriers(name, mode, placesOf(draft)) : []

  function pick(picked: string) {
    Keyboard.dismiss()
    onChange(picked)
  }

  return (
    <View style={layout.stack}>
      <SearchField
        label={t('tripField.company')}
        placeholder={t('tripField.anyCompany')}
        value={company}
        onChange={onChange}
        testID="trip-company"
      />
      {offered.length > 0 && (
        <Card>
          {offered.map((operator) => (
            <Row
              key={operator.id}
              icon={mode}
              title={operator.name}
              subtitle={capitalised(operatorGloss(wording, operator))}
              action="add"
              onPress={() => pick(operator.name)}
              testID={`trip-company-${operator.id}`}
            />
          ))}
        </Card>
      )}
      {isUnknown && <Note text={t('tripField.unknownCompany', { name })} tone="grey" />}
    </View>
  )
}
