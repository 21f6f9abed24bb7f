import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/Text'
import { TAB_BAR_HEIGHT, colours, radius, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { refreshFailureStore } from '@/lib/refresh/refresh'

const SHOWN_FOR = 6000

export function RefreshToast() {
  const { t } = useWording()
  const fault = useStore(refreshFailureStore)
  const { bottom } = useSafeAreaInsets()
  useEffect(() => {
    if (!fault) return
    const timer = setTimeout(() => refreshFailureStore.setState(null, true), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [fault])
  if (!fault) return null
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, { marginBottom: bottom }]}>
      <Text variant="row" colour={colours.background}>
        {t('data.updateFailed')}
      </Text>
      <Text variant="caption" colour={colours.background}>
        {t(`fault.${fault}`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.small,
    right: space.small,
    bottom: TAB_BAR_HEIGHT + space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: colours.text,
    pointerEvents: 'none',
  },
})
