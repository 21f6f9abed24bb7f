import { Card, SectionLabel } from '@/components/ui/Card'
import { Footnote } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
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
          <Row
            key={company}
            title={company}
            subtitle={t('settings.unmute')}
            action="undo"
            onPress={() => setListed('mutedCompanies', company, false)}
          />
        ))}
      </Card>
      <Footnote>{t('settings.mutedHint')}</Footnote>
    </>
  )
}
