// On the web, metro.config.js puts this in place of every route but Today, so that Today loads without them.
import { useRoute } from 'expo-router'
import { createElement, useEffect } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { useWording } from '@/lib/hooks/useWording'
import { fetchScreens, useScreens } from './screens'

export default function LaterScreen() {
  const { t } = useWording()
  const { name } = useRoute()
  const { screenNamed, hasFailed } = useScreens()
  useEffect(() => void fetchScreens(), [])
  if (screenNamed) return createElement(screenNamed(name))
  return (
    <View style={layout.screen}>
      {hasFailed && (
        <EmptyState icon="warning" text={t('error.notLoaded')}>
          <Button label={t('action.retry')} onPress={fetchScreens} primary />
        </EmptyState>
      )}
    </View>
  )
}
