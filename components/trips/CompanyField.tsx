import { Keyboard, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { SearchField } from '@/components/ui/SearchField'
import type { TripDraft } from '@/lib/answers/tripDraft'
import { useWording } from '@/lib/hooks/useWording'
import { searchCarriers, type CarrierOffer } from '@/lib/travel/carrierSearch'
import type { Trip } from '@/lib/travel/model'
import { operatorGloss } from '@/lib/wording/glosses'
import { companyNote } from '@/lib/wording/tripText'
import { capitalised } from '@/lib/wording/wording'

type Props = { typed: string; trip: Trip; onChange(changes: Partial<TripDraft>): void }

/** Any text can be typed, and the field says which company it was taken for. */
export function CompanyField({ typed, trip, onChange }: Props) {
  const wording = useWording()
  const { t } = wording
  const offers = searchCarriers(typed, trip.mode, trip.places)
  const note = companyNote(wording, trip)

  function pick({ name, mode }: CarrierOffer) {
    Keyboard.dismiss()
    onChange({ company: name, mode })
  }

  return (
    <View style={layout.stack}>
      <SearchField
        label={t('tripField.company')}
        placeholder={t('tripField.anyCompany')}
        value={typed}
        onChange={(company) => onChange({ company })}
        testID="trip-company"
      />
      {offers.length > 0 && (
        <Card>
          {offers.map((offer, index) => (
            <Row
              key={offer.name}
              icon={offer.mode}
              title={offer.name}
              subtitle={
                offer.name === offer.operator.name
                  ? capitalised(operatorGloss(wording, offer.operator))
                  : offer.operator.name
              }
              action="add"
              onPress={() => pick(offer)}
              testID={`trip-company-result-${index}`}
            />
          ))}
        </Card>
      )}
      {note && <Footnote>{note}</Footnote>}
    </View>
  )
}
