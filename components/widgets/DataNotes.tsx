// What the user must know about the data itself: its absence, its age and its faults.
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { layout } from '@/components/ui/layout'
import { Footnote, Note } from '@/components/ui/Note'
import { LoadingCards } from '@/components/ui/LoadingCards'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { doubtOn } from '@/lib/answers/doubt'
import { deviceZone } from '@/lib/clock'
import { useFeed, useIsOffline, useIsSyncing, useTrust } from '@/lib/hooks/useFeed'
import { useLive, useToday } from '@/lib/hooks/useLive'
import { useWording } from '@/lib/hooks/useWording'
import { remindersStore } from '@/lib/reminders/store'
import { preferencesStore } from '@/lib/storage/preferences'
import { feedCacheStore } from '@/lib/sync/feedCache'
import { refresh } from '@/lib/refresh/refresh'
import type { Instant } from '@/lib/time/days'
import { romeMinutes } from '@/lib/time/rome'
import { deviceTimeText } from '@/lib/wording/dateText'

export function NoData() {
  const { t } = useWording()
  const fault = useFeed().sync.lastError
  const isSyncing = useIsSyncing()
  if (!fault || isSyncing) {
    return (
      <View style={layout.stack}>
        <Text variant="lead" style={layout.centred}>
          {`${t('data.loading')}…`}
        </Text>
        <LoadingCards label={t('data.loading')} />
      </View>
    )
  }
  const isOffline = fault === 'network'
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      text={t(isOffline ? 'data.none' : 'data.notLoaded')}
      detail={t(`fault.${fault}`)}
    >
      <Button label={t('action.retry')} icon="refresh" onPress={refresh} primary />
    </EmptyState>
  )
}

export function DoubtNote() {
  const { t } = useWording()
  const trust = useTrust()
  const today = useToday()
  const doubt = trust && doubtOn(trust, today)
  return doubt ? <Note text={t(`doubt.${doubt}`)} /> : null
}

export function SkippedNote() {
  const { t } = useWording()
  const count = useFeed().snapshot?.skipped
  return count ? <Note text={t('data.skipped', { count })} /> : null
}

export function StorageNote() {
  const { t } = useWording()
  const preferences = useStore(preferencesStore, (state) => state.problem)
  const reminders = useStore(remindersStore, (state) => state.problem)
  const feed = useStore(feedCacheStore, (state) => (state.unsaved.length > 0 ? 'unsaved' : null))
  const problem = preferences ?? reminders ?? feed
  if (!problem) return null
  return (
    <Note text={t(`storage.${problem}`)} tone="red">
      {(problem === 'unreadable' || problem === 'unsaved') && (
        <Button label={t('action.retry')} onPress={refresh} />
      )}
    </Note>
  )
}

const isAbroad = (now: Instant) => deviceZone.minutesAt(now) !== romeMinutes(now)

export function ItalianTimeNote() {
  const { t } = useWording()
  return useLive(isAbroad) ? <Footnote>{t('date.italianTime')}</Footnote> : null
}

export function OfflineBadge() {
  const { t } = useWording()
  return useIsOffline() ? <Tag label={t('data.offline')} tone="amber" icon="offline" /> : null
}

export function LastUpdated() {
  const wording = useWording()
  const { t } = wording
  const lastSuccessAt = useFeed().sync.lastSuccessAt
  return (
    <View style={layout.wrap}>
      <OfflineBadge />
      {lastSuccessAt && (
        <Footnote>
          {t('data.lastUpdated', { when: deviceTimeText(wording, Date.parse(lastSuccessAt), deviceZone) })}
        </Footnote>
      )}
    </View>
  )
}
