import { View } from 'react-native'
import { CardBody } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { useWording } from '@/lib/hooks/useWording'
import { clearFromStoppage, setOnStoppage } from '@/lib/reminders/actions'
import type { Controls } from '@/lib/reminders/controls'
import { romeDay, romeTime } from '@/lib/time/rome'
import type { Stoppage } from '@/lib/travel/stoppages'
import { dayText } from '@/lib/wording/dateText'

export function BeforeStart({ stoppage, controls }: { stoppage: Stoppage; controls: Controls }) {
  const wording = useWording()
  const { t } = wording
  const { start, offsets, listed } = controls
  if (start === null) {
    const isKept = listed.some(({ kind }) => kind === 'beforeStart')
    return (
      <CardBody>
        <Footnote>{t(isKept ? 'reminders.startLost' : 'reminders.noStart')}</Footnote>
      </CardBody>
    )
  }
  return (
    <CardBody>
      <View style={layout.lines}>
        <Text variant="row">{t('reminders.notifyBefore')}</Text>
        <Footnote>
          {t('reminders.starts', {
            time: `${dayText(wording, romeDay(start), 'short')}, ${romeTime(start)}`,
          })}
        </Footnote>
      </View>
      <View style={layout.wrap}>
        {offsets.map((minutes) => {
          const isSet = listed.some(
            ({ setting }) => setting?.kind === 'beforeStart' && setting.minutes === minutes,
          )
          return (
            <Chip
              key={minutes}
              label={t('reminders.minutes', { minutes })}
              selected={isSet}
              onPress={() =>
                (isSet ? clearFromStoppage : setOnStoppage)(stoppage, { kind: 'beforeStart', minutes })
              }
            />
          )
        })}
      </View>
    </CardBody>
  )
}
