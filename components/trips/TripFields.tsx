import { View } from 'react-native'
import { DateField, TimeField } from '@/components/pickers/WallFields'
import { IconButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { linesFor, type TripDraft } from '@/lib/answers/tripDraft'
import { useWording } from '@/lib/hooks/useWording'
import type { Mode } from '@/lib/strikes/model'
import { formatMinutes } from '@/lib/time/days'
import type { Trip } from '@/lib/travel/model'
import { isTimedByArrival } from '@/lib/travel/places'
import { isLongDistance } from '@/lib/travel/railways'
import { linesText } from '@/lib/wording/titles'
import { CompanyField } from './CompanyField'
import { EndField } from './EndField'

type Props = { draft: TripDraft; onChange(changes: Partial<TripDraft>): void }

/** Those that people plan ahead come first. */
const MODES: Mode[] = ['train', 'flight', 'ferry', 'bus', 'metro', 'tram', 'taxi']
const ENDS = ['from', 'to'] as const
const NOON = 12 * 60

function When({
  draft: { day, minutes, otherMinutes = null },
  isArrival,
  onChange,
}: Props & { isArrival: boolean }) {
  const { t } = useWording()
  const date = t(isArrival ? 'tripField.arrivalDate' : 'tripField.date')
  const time = t(isArrival ? 'tripField.arrival' : 'tripField.time')
  return (
    <Card>
      <DateField label={date} value={day} onChange={(day) => onChange({ day })} />
      {minutes === null ? (
        <Row
          title={t(isArrival ? 'tripField.addArrival' : 'tripField.addTime')}
          subtitle={
            otherMinutes === null
              ? t('tripField.anyTime')
              : t(isArrival ? 'tripField.wasDeparture' : 'tripField.wasArrival', {
                  time: formatMinutes(otherMinutes),
                })
          }
          action="add"
          onPress={() => onChange({ minutes: NOON })}
          testID="trip-add-time"
        />
      ) : (
        <TimeField
          label={time}
          hint={t('tripField.italianTime')}
          value={minutes}
          onChange={(minutes) => onChange({ minutes })}
        >
          <IconButton
            icon="close"
            label={t('tripField.remove', { what: time })}
            onPress={() => onChange({ minutes: null })}
          />
        </TimeField>
      )}
    </Card>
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
            selected={mode === trip.mode}
            onPress={() => onChange({ mode })}
          />
        ))}
      </View>
      {ENDS.map((end) => (
        <EndField
          key={end}
          end={end}
          value={draft[end]}
          isFlight={trip.mode === 'flight'}
          onChange={(value) => onChange({ [end]: value })}
        />
      ))}
      {ENDS.some((end) => draft[end] === '') && <Footnote>{t('tripField.onePlace')}</Footnote>}
      <When {...props} isArrival={isTimedByArrival(trip)} />
      {dateProblem && <Note text={dateProblem} tone="red" />}
      <LineChoice {...props} />
      {trip.lineId === null && <CompanyField typed={draft.company} trip={trip} onChange={onChange} />}
      {trip.mode === 'train' && (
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
    </>
  )
}
