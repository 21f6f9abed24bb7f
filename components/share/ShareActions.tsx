import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { useWording } from '@/lib/hooks/useWording'
import { addToCalendar } from '@/lib/platform/calendarEvent'
import type { CalendarEvent } from '@/lib/platform/calendarEventModel'
import { shareText } from '@/lib/platform/share'

type Props = { title: string; text: string; event: CalendarEvent | null }

type Outcome = 'offered' | 'copied' | 'downloaded' | 'shareFailed' | 'calendarFailed'

export function ShareActions({ title, text, event }: Props) {
  const { t } = useWording()
  // It is kept with its text, so that "copied" goes when the verdict changes.
  const [last, setLast] = useState<{ outcome: Outcome; text: string }>()
  const outcome = last?.text === text ? last.outcome : undefined

  async function report(action: Promise<Outcome>, failure: Outcome) {
    setLast(undefined)
    setLast({ text, outcome: await action.catch(() => failure) })
  }

  return (
    <View>
      <View style={layout.wrap}>
        <View style={styles.action}>
          <Button
            label={t('share.text')}
            icon="share"
            onPress={() => report(shareText(title, text), 'shareFailed')}
            testID="share-text"
          />
        </View>
        {event && (
          <View style={styles.action}>
            <Button
              label={t('share.event')}
              icon="addEvent"
              onPress={() => report(addToCalendar(event), 'calendarFailed')}
              testID="share-event"
            />
          </View>
        )}
      </View>
      <View aria-live="polite" style={outcome && outcome !== 'offered' && layout.spaced}>
        {(outcome === 'copied' || outcome === 'downloaded') && (
          <Note tone="grey" text={t(`share.${outcome}`)} />
        )}
        {(outcome === 'shareFailed' || outcome === 'calendarFailed') && (
          <Note tone="red" text={t(`share.${outcome}`)}>
            <Text selectable>{text}</Text>
          </Note>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } })
