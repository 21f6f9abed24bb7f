import { Stack } from 'expo-router'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { fetchTheRest } from '@/components/later/fetchTheRest'
import { AboveKeyboard } from '@/components/shell/AboveKeyboard'
import { RefreshToast } from '@/components/shell/RefreshToast'
import { NavigationTheme } from '@/components/shell/NavigationTheme'
import { IconButton } from '@/components/ui/Button'
import { colours, type } from '@/constants/theme'
import { useAppLifecycle } from '@/lib/hooks/useAppLifecycle'
import { useNotificationTaps } from '@/lib/hooks/useNotificationTaps'
import { useWording } from '@/lib/hooks/useWording'
import { closeScreen } from '@/lib/navigation'
import { useFontStyles } from '@/lib/platform/fonts'
import { setPageLanguage } from '@/lib/platform/pageLanguage'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

void preventAutoHideAsync()

function Screens() {
  const { t, language } = useWording()
  const { fontFamily } = useFontStyles().semibold
  useNotificationTaps()
  useEffect(() => hide(), [])
  useEffect(() => void fetchTheRest(), [])
  useEffect(() => setPageLanguage(language), [language])

  const modal = (title: string) => ({
    title,
    presentation: 'modal' as const,
    headerShown: true,
    headerTitleAlign: 'center' as const,
    headerTitleStyle: { fontFamily, fontSize: type.headline.fontSize, color: colours.text },
    headerShadowVisible: false,
    headerLeft: () => <IconButton icon="close" label={t('action.close')} onPress={closeScreen} />,
  })
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="onboarding" />
      <Stack.Screen name="strike/[id]" options={modal(t('strike.title'))} />
      <Stack.Screen name="notice/[id]" options={modal(t('notice.title'))} />
      <Stack.Screen name="line/[id]" options={modal(t('tabs.metro'))} />
      <Stack.Screen name="operator/[id]" options={modal(t('line.operator'))} />
      <Stack.Screen name="trip/new" options={modal(t('trip.check'))} />
      <Stack.Screen name="trip/[id]" options={modal(t('trip.title'))} />
      <Stack.Screen name="trips" options={modal(t('trip.list'))} />
      <Stack.Screen name="filters" options={modal(t('filters.title'))} />
      <Stack.Screen name="+not-found" options={modal(t('app.name'))} />
    </Stack>
  )
}

export default function AppShell() {
  const isLoaded = useAppLifecycle()
  return (
    <NavigationTheme>
      <StatusBar style="light" />
      <AboveKeyboard>{isLoaded && <Screens />}</AboveKeyboard>
      {isLoaded && <RefreshToast />}
    </NavigationTheme>
  )
}
