import { router } from 'expo-router'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Row } from '@/components/ui/Row'
import { usePreference, usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'

const INVITATIONS = {
  towns: { icon: 'place', title: 'today.addTowns', hint: 'today.addTownsHint', href: '/filters' },
  follow: { icon: 'metro', title: 'line.invite', hint: 'line.inviteHint', href: '/metro' },
} as const

/** It can be dismissed, for good. */
function Invitation({ name }: { name: keyof typeof INVITATIONS }) {
  const { t } = useWording()
  const { icon, title, hint, href } = INVITATIONS[name]
  if (usePreference('dismissed').includes(name)) return null
  return (
    <View style={[layout.card, layout.row, { gap: 0 }]}>
      <View style={layout.fill}>
        <Row icon={icon} title={t(title)} subtitle={t(hint)} onPress={() => router.navigate(href)} />
      </View>
      <IconButton
        icon="close"
        label={t('today.dismiss', { what: t(title) })}
        onPress={() => setListed('dismissed', name, true)}
      />
    </View>
  )
}

/** What would make the answer more the user's own. */
export function Invitations() {
  const { regionCodes, towns, followedLineIds, followedOperatorIds } = usePreferences()
  const followsNothing = followedLineIds.length + followedOperatorIds.length === 0
  return (
    <>
      {regionCodes.length > 0 && towns.length === 0 && <Invitation name="towns" />}
      {followsNothing && <Invitation name="follow" />}
    </>
  )
}
