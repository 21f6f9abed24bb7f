import { memo, useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Strip } from '@/components/ui/Strip'
import { layout } from '@/components/ui/layout'
import { ChoiceRow, Row } from '@/components/ui/Row'
import { REGION_CODES } from '@/constants/regions'
import type { ShownArea, Showing, Scope } from '@/lib/answers/upcoming'
import { useWording } from '@/lib/hooks/useWording'
import { toggled } from '@/lib/lists'
import { MODES } from '@/lib/strikes/model'
import { areaText, typesText } from '@/lib/wording/calendar'
import type { Wording } from '@/lib/wording/wording'

const areaOptions = ({ t, language }: Wording): { area: ShownArea; label: string }[] => [
  { area: 'mine', label: t('upcoming.myPlaces') },
  { area: 'all', label: t('upcoming.allRegions') },
  ...REGION_CODES.map((area) => ({ area, label: t(`region.${area}`) })).sort((a, b) =>
    a.label.localeCompare(b.label, language),
  ),
]

type Props = { scope: Scope; onChange(choice: Showing): void }

/** Says which places and types are shown, and changes them without touching the saved filters. */
export const ScopePicker = memo(function ScopePicker({ scope, onChange }: Props) {
  const wording = useWording()
  const [isOpen, setOpen] = useState(false)
  const { area, modes, shown } = scope
  return (
    <View style={layout.cards}>
      <Card>
        <Row
          icon="place"
          title={areaText(wording, scope)}
          subtitle={typesText(wording, shown.sectors)}
          action={isOpen ? 'fold' : 'unfold'}
          expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          testID="upcoming-places"
        />
        {isOpen &&
          areaOptions(wording).map((option) => (
            <ChoiceRow
              key={option.area}
              role="radio"
              label={option.label}
              checked={option.area === area}
              onPress={() => {
                setOpen(false)
                onChange({ area: option.area, modes })
              }}
            />
          ))}
      </Card>
      <Strip>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={wording.t(`mode.${mode}`)}
            icon={mode}
            selected={modes.includes(mode)}
            onPress={() => onChange({ area, modes: toggled(modes, mode) })}
          />
        ))}
      </Strip>
    </View>
  )
})
