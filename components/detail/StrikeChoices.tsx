// "Follow" and "Not my transport". Each turns into its own undo.
import { TypesBackNote } from '@/components/pickers/WholeTypes'
import { Button } from '@/components/ui/Button'
import { Note } from '@/components/ui/Note'
import { operatorsWithIds, type Operator } from '@/constants/operators'
import type { StoppageAnswer } from '@/lib/answers/stoppage'
import { usePreference, usePreferences } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { setListed } from '@/lib/storage/preferences'
import { nameKey } from '@/lib/strikes/companyKeys'
import { isMuted } from '@/lib/travel/impact'
import { notFollowed, pickIdsOf } from '@/lib/travel/picks'

function FollowChoice({ operator: { id, name } }: { operator: Operator }) {
  const { t } = useWording()
  const isFollowed = usePreference('followedOperatorIds').includes(id)
  const toggle = () => setListed('followedOperatorIds', id, !isFollowed)
  if (!isFollowed) {
    return (
      <Button
        label={t('line.follow', { line: name })}
        icon="follow"
        onPress={toggle}
        testID={`follow-${id}`}
      />
    )
  }
  return (
    <Note text={t('detail.following', { name })} tone="grey">
      <Button label={t('detail.unfollow', { name })} icon="undo" onPress={toggle} testID={`unfollow-${id}`} />
    </Note>
  )
}

export function StrikeChoices({
  answer: { notice, followableIds, mutableNames, isFollowed },
}: {
  answer: StoppageAnswer
}) {
  const { t } = useWording()
  const preferences = usePreferences()
  const { mutedCompanies } = preferences
  const own = [...mutableNames, ...notice.companies.map(({ name }) => name)].map(nameKey)
  const mute = () => mutableNames.forEach((name) => setListed('mutedCompanies', name, true))
  const unmute = () =>
    mutedCompanies
      .filter((name) => own.includes(nameKey(name)))
      .forEach((name) => setListed('mutedCompanies', name, false))
  // What the user follows is theirs whatever they mute.
  const unfollowed = notFollowed(mutableNames, pickIdsOf(preferences))
  const canMute = mutableNames.length > 0 && !isFollowed && unfollowed.length === mutableNames.length
  if (canMute && isMuted(notice, mutedCompanies)) {
    return (
      <Note text={t('settings.mutedNote', { name: mutableNames.join(', ') })} tone="grey">
        <Button label={t('action.undo')} icon="undo" onPress={unmute} testID="unmute" />
      </Note>
    )
  }
  return (
    <>
      {operatorsWithIds(followableIds).map((operator) => (
        <FollowChoice key={operator.id} operator={operator} />
      ))}
      <TypesBackNote />
      {canMute && <Button label={t('detail.mute')} icon="mute" onPress={mute} testID="mute" />}
    </>
  )
}
