import { useState } from 'react'
import { View } from 'react-native'
import { TimeField } from '@/components/pickers/WallFields'
import { Card, CardBody } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { layout } from '@/components/ui/layout'
import { Note } from '@/components/ui/Note'
import { Row } from '@/components/ui/Row'
import { isSameFollow, returnsNextDay, type CommuteTimes } from '@/lib/answers/tripList'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { range, toggled } from '@/lib/lists'
import { askPermission } from '@/lib/reminders/actions'
import { removeCommute, saveCommute } from '@/lib/storage/tripChanges'
import type { Follow } from '@/lib/travel/rides'
import { weekdayText } from '@/lib/wording/tripText'
import { useTripList } from './useTrips'

const OFFICE_HOURS: CommuteTimes = { weekdays: range(1, 5), out: 8 * 60, back: 18 * 60 }

/** Weekdays and the times out and back, on a line's or an operator's screen. Each change is saved at once. */
export function CommuteCard({ follow }: { follow: Follow }) {
  const wording = useWording()
  const { t } = wording
  const commute = useTripList().commutes.find((one) => isSameFollow(one.follow, follow))
  // First run asks for permission in its last step.
  const isOnboarded = usePreference('onboarded')
  const [removed, setRemoved] = useState<CommuteTimes>()
  const [wouldHaveNoDay, setWouldHaveNoDay] = useState(false)

  if (!commute) {
    const add = () => saveCommute(follow, removed ?? OFFICE_HOURS).then(isOnboarded ? askPermission : null)
    return (
      <Card>
        <Row
          icon="commute"
          title={removed ? t('trip.deleted', { name: t('commute.title') }) : t('commute.add')}
          subtitle={t(removed ? 'action.undo' : 'commute.hint')}
          action={removed ? 'undo' : 'add'}
          onPress={add}
          testID="commute-add"
        />
      </Card>
    )
  }

  function change(changes: Partial<CommuteTimes>) {
    const times = { ...commute!, ...changes }
    setWouldHaveNoDay(times.weekdays.length === 0)
    if (times.weekdays.length > 0) void saveCommute(follow, times)
  }

  function remove() {
    setRemoved(commute)
    void removeCommute(follow)
  }

  return (
    <Card title={t('commute.title')} icon="commute">
      <CardBody>
        {!commute.isFollowed && <Note text={t('commute.unfollowed')} tone="grey" />}
        <View style={layout.wrap}>
          {range(1, 7).map((weekday) => (
            <Chip
              key={weekday}
              label={weekdayText(wording, weekday)}
              selected={commute.weekdays.includes(weekday)}
              onPress={() => change({ weekdays: toggled(commute.weekdays, weekday) })}
            />
          ))}
        </View>
        {wouldHaveNoDay && <Note text={t('commute.noDays')} tone="red" />}
      </CardBody>
      {(['out', 'back'] as const).map((way) => (
        <TimeField
          key={way}
          label={t(`commute.${way}`)}
          hint={t(way === 'back' && returnsNextDay(commute) ? 'commute.nextDay' : 'tripField.italianTime')}

          value={commute[way]}
          onChange={(minutes) => change({ [way]: minutes })}
        />
      ))}
      <Row title={t('commute.remove')} action="remove" onPress={remove} testID="commute-remove" />
    </Card>
  )
}
