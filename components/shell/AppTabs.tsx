import { BottomTabBar, Tabs } from 'expo-router/js-tabs'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useHasOpened } from '@/components/ui/Deferred'
import { Icon } from '@/components/ui/Icon'
import { TAB_BAR_HEIGHT, colours, type } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { useFontStyles } from '@/lib/platform/fonts'
import { TABS } from './tabs'

export function AppTabs() {
  const { t } = useWording()
  const font = useFontStyles().regular
  const { bottom } = useSafeAreaInsets()
  const hasOpened = useHasOpened()
  const bar = { height: TAB_BAR_HEIGHT + bottom, backgroundColor: colours.bars }
  return (
    <Tabs
      tabBar={(props) => (hasOpened ? <BottomTabBar {...props} /> : <View style={bar} />)}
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
        tabBarStyle: { ...bar, borderTopColor: colours.hairline },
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
