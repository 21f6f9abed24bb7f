import { Card } from '@/components/ui/Card'
import { ChoiceRow } from '@/components/ui/Row'
import { REGION_CODES } from '@/constants/regions'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { toggleFilter } from '@/lib/storage/preferences'
import { MODES } from '@/lib/strikes/model'

export function RegionPicker() {
  const { t, language } = useWording()
  const chosen = usePreference('regionCodes')
  const regions = REGION_CODES.map((code) => ({ code, name: t(`region.${code}`) })).sort((a, b) =>
    a.name.localeCompare(b.name, language),
  )
  return (
    <Card>
      {regions.map(({ code, name }) => (
        <ChoiceRow
          key={code}
          label={name}
          checked={chosen.includes(code)}
          onPress={() => toggleFilter('regionCodes', code)}
        />
      ))}
    </Card>
  )
}

export function TransportPicker() {
  const { t } = useWording()
  const chosen = usePreference('sectors')
  return (
    <Card>
      {MODES.map((mode) => (
        <ChoiceRow
          key={mode}
          icon={mode}
          label={t(`mode.${mode}`)}
          checked={chosen.includes(mode)}
          onPress={() => toggleFilter('sectors', mode)}
        />
      ))}
    </Card>
  )
}
