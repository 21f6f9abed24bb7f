import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ChoiceRow } from '@/components/ui/Row'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setPreferences } from '@/lib/storage/preferences'
import { LANGUAGE_NAMES } from '@/lib/wording/wording'

export function LanguagePicker() {
  const { t } = useWording()
  const chosen = usePreference('language')
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <Card>
        {Object.entries({ system: t('settings.system'), ...LANGUAGE_NAMES }).map(([language, name]) => (
          <ChoiceRow
            key={language}
            role="radio"
            label={name}
            checked={language === chosen}
            onPress={() => setPreferences({ language })}
          />
        ))}
      </Card>
    </View>
  )
}
