import { Card } from '@/components/ui/Card'
import { ChoiceRow } from '@/components/ui/Row'
import { MODES } from '@/constants/modes'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'

export function TransportPicker() {
  const { t } = useWording()
  const ticked = usePreference('sectors')
  return (
    <Card>
      {MODES.map((mode) => (
        <ChoiceRow
          key={mode}
          icon={mode}
          label={t(`mode.${mode}`)}
          checked={ticked.includes(mode)}
          onPress={() => setListed('sectors', mode, !ticked.includes(mode))}
        />
      ))}
    </Card>
  )
}
