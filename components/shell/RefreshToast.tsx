import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/Text'
import { TAB_BAR_HEIGHT, colours, radius } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { refreshFailureStore } from '@/lib/refresh/refresh'

const SHOWN_FOR = 6000

const dismiss = () => refreshFailureStore.setState(null, true)

export function RefreshToast() {
  const { t } = useWording()
  const fault = useStore(refreshFailureStore)
  if (!fault) return null
  return (
    <Snackbar
      visible
      duration={SHOWN_FOR}
      onDismiss={dismiss}
      elevation={0}
      wrapperStyle={styles.place}
      style={styles.toast}
    >
      <View role="alert">
        <Text variant="row" colour={colours.background}>
          {t('data.updateFailed')}
        </Text>
        <Text variant="caption" colour={colours.background}>
          {t(`fault.${fault}`)}
        </Text>
      </View>
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  place: { bottom: TAB_BAR_HEIGHT },
  toast: { backgroundColor: colours.text, borderRadius: radius.card },
})
