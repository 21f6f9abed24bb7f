import { NativeTabs } from 'expo-router/unstable-native-tabs'
import type { SFSymbol } from 'sf-symbols-typescript'
import { icons } from '@/components/ui/icons'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { TABS } from './tabs'

export function AppTabs() {
  const { t } = useWording()
  return (
    <NativeTabs
      backgroundColor={colours.bars}
      // Up to iOS 18, the bar would lose its background over a FlatList.
      disableTransparentOnScrollEdge
      tintColor={colours.accent}
      iconColor={{ default: colours.muted, selected: colours.accent }}
    >
      {TABS.map(({ route, label, icon }) => (
        // Screens pad themselves by the safe area, as they do on the other platforms.
        <NativeTabs.Trigger key={route} name={route} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={icons[icon].symbol as SFSymbol} />
          <NativeTabs.Trigger.Label>{t(`tabs.${label}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
