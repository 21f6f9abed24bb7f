import { Tabs } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { TAB_BAR_HEIGHT, colours, type } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { useFontStyles } from '@/lib/platform/fonts'
import { TABS } from './tabs'

export function AppTabs() {
  const { t } = useWording()
  const font = useFontStyles().regular
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...font,
          fontSize: type.overline.fontSize,
          lineHeight: type.overline.lineHeight,
          marginHorizontal: -4,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colours.bars,
          borderTopColor: colours.hairline,
        },
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${label}`),
            tabBarButtonTestID: `tab-${label}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} colour={focused ? colours.accent : colours.muted} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
