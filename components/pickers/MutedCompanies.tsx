import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card, SectionLabel } from '@/components/ui/Card'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'

/** The companies marked "Not my transport" on a strike's screen, each with its undo. */
export function MutedCompanies() {
  const { t } = useWording()
  const companies = usePreference('mutedCompanies')
  if (companies.length === 0) return null
  return (
    <>
      <SectionLabel>{t('settings.muted')}</SectionLabel>
      <Card>
        {companies.map((company) => (
          <View key={company} style={[layout.wrap, styles.row]}>
            <Text variant="row" style={styles.name}>
              {company}
            </Text>
            <Button
              label={t('settings.unmute')}
              spokenLabel={t('settings.unmuteCompany', { company })}
              onPress={() => setListed('mutedCompanies', company, false)}
            />
          </View>
        ))}
      </Card>
      <Footnote>{t('settings.mutedHint')}</Footnote>
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.small },
  // With large text, the button drops below the name rather than squeeze it.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
})
