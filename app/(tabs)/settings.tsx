import { router } from 'expo-router'
import { LanguagePicker } from '@/components/pickers/LanguagePicker'
import { MutedCompanies } from '@/components/pickers/MutedCompanies'
import { ReminderSettings } from '@/components/pickers/ReminderSettings'
import { About } from '@/components/shell/About'
import { onceShown } from '@/components/shell/onceShown'
import { Card, SectionLabel } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { TabScreen } from '@/components/ui/Screen'
import { StorageNote } from '@/components/widgets/DataNotes'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { placesSummary, ridesSummary } from '@/lib/wording/settings'
import { modesText } from '@/lib/wording/titles'

function SettingsScreen() {
  const wording = useWording()
  const { t } = wording
  const travel = usePreferences()
  return (
    <TabScreen title={t('tabs.settings')}>
      <StorageNote />
      <SectionLabel>{t('settings.travel')}</SectionLabel>
      <Card>
        <Row
          icon="place"
          title={t('filters.places')}
          subtitle={placesSummary(wording, travel)}
          onPress={() => router.push('/filters?only=regions')}
        />
        <Row
          icon="train"
          title={t('filters.transport')}
          subtitle={modesText(wording, travel.sectors) || t('filters.none')}
          onPress={() => router.push('/filters?only=transport')}
        />
        <Row
          icon="follow"
          title={t('filters.rides')}
          subtitle={ridesSummary(wording, travel)}
          onPress={() => router.push('/filters?only=rides')}
        />
      </Card>
      <MutedCompanies />
      <SectionLabel>{t('reminders.title')}</SectionLabel>
      <ReminderSettings />
      <SectionLabel>{t('settings.language')}</SectionLabel>
      <LanguagePicker />
      <About />
    </TabScreen>
  )
}

export default onceShown(SettingsScreen)
