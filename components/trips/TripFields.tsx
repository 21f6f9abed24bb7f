import { View } from 'react-native'
import { PlaceSearch } from '@/components/pickers/PlaceSearch'
import { DateField, TimeField } from '@/components/pickers/WallFields'
import { IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip, RemovableChip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { linesFor, placesOf, type TripDraft } from '@/lib/answers/tripDraft'
import { useWording } from '@/lib/hooks/useWording'
import type { Mode } from '@/lib/strikes/model'
import { isLongDistance } from '@/lib/travel/rides'
import type { Trip } from '@/lib/travel/model'
import { distinctTownNames } from '@/lib/wording/placeText'
import { linesText } from '@/lib/wording/titles'
import { CompanyField } from './CompanyField'
import { FieldRow } from './FieldRow'

type Props = { draft: TripDraft; onChange(changes: Partial<TripDraft>): void }

/** Those that people plan ahead come first. */
const MODES: Mode[] = ['train', 'flight', 'ferry', 'bus', 'metro', 'tram', 'taxi']
const NOON = 12 * 60

function When({ draft: { day, minutes }, onChange }: Props) {
  const { t } = useWording()
  const time = t('tripField.time')
  return (
    <Card>
      <FieldRow label={t('tripField.date')}>
        <DateField label={t('tripField.date')} value={day} onChange={(day) => onChange({ day })} />
      </FieldRow>
      {minutes === null ? (
        <Row
          title={t('tripField.addTime')}
          subtitle={t('tripField.anyTime')}
          action="add"
          onPress={() => onChange({ minutes: NOON })}
          testID="trip-add-time"
        />
      ) : (
        <FieldRow label={time} hint={t('tripField.italianTime')}>
          <TimeField label={time} value={minutes} onChange={(minutes) => onChange({ minutes })} />
          <IconButton
            icon="close"
            label={t('tripField.remove', { what: time })}
            onPress={() => onChange({ minutes: null })}
          />
        </FieldRow>
      )}
    </Card>
  )
}

function EndField({ end, draft, onChange }: Props & { end: 'from' | 'to' }) {
  const wording = useWording()
  const { t } = wording
  const place = draft[end]
  const label = t(`tripField.${end}`)
  if (typeof place === 'string') {
    return (
      <PlaceSearch
        label={label}
        airports={draft.mode === 'flight' ? 'first' : 'last'}
        onType={(typed) => onChange({ [end]: typed })}
        onPick={(picked) => onChange({ [end]: picked })}
        testID={`trip-${end}`}
      />
    )
  }
  const name = distinctTownNames(wording, [place])[0]!
  return (
    <View style={layout.stack}>
      <Text variant="row">{label}</Text>
      <View style={layout.wrap}>
        <RemovableChip
          label={name}
          spokenLabel={t('tripField.remove', { what: name })}
          onRemove={() => onChange({ [end]: '' })}
        />
      </View>
    </View>
  )
}

function LineChoice({ draft, onChange }: Props) {
  const wording = useWording()
  const lines = linesFor(draft)
  if (lines.length === 0) return null
  return (
    <View style={layout.stack}>
      <Text variant="row">{wording.t('tripField.line')}</Text>
      <View style={layout.wrap}>
        {lines.map((line) => (
          <Chip
            key={line.id}
            label={linesText(wording, [line])}
            selected={line.id === draft.lineId}
            onPress={() => onChange({ lineId: line.id === draft.lineId ? null : line.id })}
          />
        ))}
      </View>
    </View>
  )
}

/** `trip` is what the draft comes to, with what the user has left unsaid worked out. */
export function TripFields({
  trip,
  dateProblem,
  ...props
}: Props & { trip: Trip; dateProblem: string | null }) {
  const { t } = useWording()
  const { draft, onChange } = props
  return (
    <>
      <View style={layout.wrap}>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            icon={mode}
            label={t(`tripMode.${mode}`)}
            selected={mode === draft.mode}
            onPress={() => onChange({ mode })}
          />
        ))}
      </View>
      <When {...props} />
      {dateProblem && <Note text={dateProblem} tone="red" />}
      <EndField end="from" {...props} />
      <EndField end="to" {...props} />
      {placesOf(draft).length < 2 && <Footnote>{t('tripField.onePlace')}</Footnote>}
      {draft.mode === 'train' && (
        <View style={layout.wrap}>
          {[false, true].map((longDistance) => (
            <Chip
              key={`${longDistance}`}
              label={t(longDistance ? 'tripField.longDistance' : 'tripField.regional')}
              selected={longDistance === isLongDistance(trip)}
              onPress={() => onChange({ longDistance })}
            />
          ))}
        </View>
      )}
      <LineChoice {...props} />
      {trip.lineId === null && <CompanyField draft={draft} onChange={(company) => onChange({ company })} />}
    </>
  )
}
