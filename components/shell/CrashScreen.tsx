import type { ErrorBoundaryProps } from 'expo-router'
import { hide } from 'expo-splash-screen'
import { useEffect } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { useWording } from '@/lib/hooks/useWording'
import { refresh } from '@/lib/refresh/refresh'

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useWording()
  useEffect(() => hide(), [])
  return (
    <ScrollView style={layout.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="warning" text={t('error.title')} detail={t('error.hint')}>
        <Button label={t('action.retry')} onPress={retry} primary />
        <Button label={t('action.refresh')} icon="refresh" onPress={() => refresh().finally(retry)} />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } })
