import { Card } from '@/components/ui/Card'
import { ChoiceRow } from '@/components/ui/Row'
import { REGION_CODES } from '@/constants/regions'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'
import { mainCitiesText } from '@/lib/wording/placeText'

export function RegionPicker() {
  const wording = useWording()
  const chosen = usePreference('regionCodes')
  const regions = REGION_CODES.map((code) => ({ code, name: wording.t(`region.${code}`) })).sort((a, b) =>
    a.name.localeCompare(b.name, wording.language),
  )
  return (
    <Card>
      {regions.map(({ code, name }) => (
        <ChoiceRow
          key={code}
          label={name}
          detail={mainCitiesText(wording, code)}
          checked={chosen.includes(code)}
          onPress={() => setListed('regionCodes', code, !chosen.includes(code))}
        />
      ))}
    </Card>
  )
}
