import { router, type Href } from 'expo-router'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import type { IconName } from '@/components/ui/icons'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import { usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'

type Props = { name: 'towns' | 'follow'; icon: IconName; title: string; hint: string; href: Href }

/** It can be dismissed, for good. */
function Invitation({ name, icon, title, hint, href }: Props) {
  const { t } = useWording()
  return (
    <View style={[layout.card, layout.row, { gap: 0 }]}>
      <View style={layout.fill}>
        <Row icon={icon} title={title} subtitle={hint} onPress={() => router.navigate(href)} />
      </View>
      <IconButton
        icon="close"
        label={t('today.dismiss', { what: title })}
        onPress={() => setListed('dismissed', name, true)}
      />
    </View>
  )
}

/** What would make the answer more the user's own. */
export function Invitations() {
  const { t } = useWording()
  const { regionCodes, towns, followedLineIds, followedOperatorIds, dismissed } = usePreferences()
  const followsNothing = followedLineIds.length + followedOperatorIds.length === 0
  return (
    <>
      {regionCodes.length > 0 && towns.length === 0 && !dismissed.includes('towns') && (
        <Invitation
          name="towns"
          icon="place"
          title={t('today.addTowns')}
          hint={t('today.addTownsHint')}
          href="/filters"
        />
      )}
      {followsNothing && !dismissed.includes('follow') && (
        <Invitation
          name="follow"
          icon="metro"
          title={t('line.invite')}
          hint={t('line.inviteHint')}
          href="/metro"
        />
      )}
    </>
  )
}
