import { useRef, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { WebView } from 'react-native-webview'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { ModalScreen } from '@/components/ui/Screen'
import { colours } from '@/constants/theme'
import { useBackButton } from '@/lib/hooks/useBackButton'
import { useWording } from '@/lib/hooks/useWording'

function Page({ url, onFail }: { url: string; onFail(): void }) {
  const { t } = useWording()
  const { bottom } = useSafeAreaInsets()
  const page = useRef<WebView>(null)
  const hasHistory = useRef(false)
  useBackButton(() => {
    if (hasHistory.current) page.current?.goBack()
    return hasHistory.current
  })
  return (
    <View testID="notice-frame" style={[layout.screen, { paddingBottom: bottom }]}>
      <WebView
        ref={page}
        testID="notice-browser"
        source={{ uri: url }}
        startInLoadingState
        renderLoading={() => (
          <View style={[StyleSheet.absoluteFill, layout.screen, styles.loading]}>
            <ActivityIndicator aria-label={t('notice.loading')} color={colours.accent} size="large" />
          </View>
        )}
        allowsBackForwardNavigationGestures
        onNavigationStateChange={({ canGoBack }) => (hasHistory.current = canGoBack)}
        onError={onFail}
        onHttpError={onFail}
        // A system that is short of memory ends the page's process, which leaves it blank.
        onContentProcessDidTerminate={onFail}
        onRenderProcessGone={onFail}
      />
    </View>
  )
}

export function NoticeBrowser({ url }: { url: string }) {
  const { t } = useWording()
  const [hasFailed, setFailed] = useState(false)
  if (!hasFailed) return <Page url={url} onFail={() => setFailed(true)} />
  return (
    <ModalScreen>
      <EmptyState icon="offline" text={t('notice.failed')}>
        <Button label={t('action.retry')} onPress={() => setFailed(false)} primary />
      </EmptyState>
    </ModalScreen>
  )
}

const styles = StyleSheet.create({ loading: { justifyContent: 'center' } })
