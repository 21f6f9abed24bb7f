import { Toggle } from '@/components/ui/Toggle'
import type { MetroLine } from '@/constants/metroLines'
import { usePreference } from '@/lib/hooks/usePreferences'
import { useWording } from '@/lib/hooks/useWording'
import { toggleFilter } from '@/lib/storage/preferences'

export function FollowToggle({ line, testID }: { line: MetroLine; testID?: string }) {
  const { t } = useWording()
  const isFollowed = usePreference('followedLineIds').includes(line.id)
  return (
    <Toggle
      label={t('line.follow', { line: `${t(`city.${line.city}`)} ${line.code}` })}
      value={isFollowed}
      onChange={() => toggleFilter('followedLineIds', line.id)}
      testID={testID}
    />
  )
}
