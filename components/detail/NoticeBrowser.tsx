import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { ModalScreen } from '@/components/ui/Screen'
import { colours } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'

export function NoticeBrowser({ url }: { url: string }) {
  const { t } = useWording()
  const [hasFailed, setFailed] = useState(false)
  if (hasFailed) {
    return (
      <ModalScreen>
        <EmptyState icon="offline" text={t('notice.failed')}>
          <Button label={t('action.retry')} onPress={() => setFailed(false)} primary />
        </EmptyState>
      </ModalScreen>
    )
  }
  return (
    <WebView
      testID="notice-browser"
      source={{ uri: url }}
      startInLoadingState
      renderLoading={() => (
        <View style={[StyleSheet.absoluteFill, layout.screen, styles.loading]}>
          <ActivityIndicator aria-label={t('notice.loading')} color={colours.accent} size="large" />
        </View>
      )}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
    />
  )
}

const styles = StyleSheet.create({ loading: { justifyContent: 'center' } })
