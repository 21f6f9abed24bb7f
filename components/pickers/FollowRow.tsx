import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { FollowStatusTag } from '@/components/follows/FollowStatus'
import { CommuteCard } from '@/components/trips/CommuteCard'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { IconTile } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { Toggle } from '@/components/ui/Toggle'
import { Touchable } from '@/components/ui/Touchable'
import { LineBadge } from '@/components/widgets/LineBadge'
import { linesWithIds } from '@/constants/metroLines'
import { space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { openFollow } from '@/lib/navigation'
import { FOLLOW_LISTS, preferencesStore, setListed } from '@/lib/storage/preferences'
import type { Follow } from '@/lib/travel/rides'
import { operatorOf } from '@/lib/wording/followText'
import { operatorGloss } from '@/lib/wording/glosses'
import { lineCity, lineTitle } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

type Props = Follow & {
  /** The row shows its status and opens its screen. Otherwise a tap on it follows it. */
  withStatus?: boolean
  /** In a long list only a followed row has a status, since every status is worked out again at each change. */
  inLongList?: boolean
}

export const FollowRow = memo(function FollowRow({ kind, id, withStatus, inLongList }: Props) {
  const wording = useWording()
  const [line] = linesWithIds([id])
  const operator = operatorOf({ kind, id })
  const list = FOLLOW_LISTS[kind]
  const isFollowed = useStore(preferencesStore, ({ value }) => value[list].includes(id))
  const name = line ? `${lineCity(wording, line)} ${line.code}` : operator.name
  const detail = line
    ? `${operator.name} · ${line.termini.join(' – ')}`
    : capitalised(operatorGloss(wording, operator))
  return (
    <>
      <View style={[layout.wideRow, styles.row]}>
        <Touchable
          onPress={() => (withStatus ? openFollow({ kind, id }) : setListed(list, id, !isFollowed))}
          style={[layout.wideRow, layout.fill, styles.summary]}
          testID={`${kind}-${id}`}
          {...(!withStatus && { role: 'checkbox', 'aria-checked': isFollowed })}
        >
          {line ? <LineBadge line={line} /> : <IconTile name={operator.modes[0]!} />}
          <View style={[layout.fill, styles.texts]}>
            <Text variant="row">{line ? lineTitle(wording, line) : name}</Text>
            <Footnote>{detail}</Footnote>
            {withStatus && (isFollowed || !inLongList) && (
              <View style={layout.wrap}>
                <FollowStatusTag kind={kind} id={id} />
              </View>
            )}
          </View>
        </Touchable>
        <Toggle
          label={wording.t('picker.follow', { name })}
          value={isFollowed}
          onChange={(isOn) => setListed(list, id, isOn)}
          testID={`${kind}-toggle-${id}`}
        />
      </View>
      {isFollowed && !withStatus && (
        <View style={styles.commute}>
          <CommuteCard follow={{ kind, id }} />
        </View>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  row: { paddingRight: space.gutter },
  summary: { paddingLeft: space.gutter, paddingVertical: space.gap },
  commute: { paddingHorizontal: space.small, paddingBottom: space.small },
  texts: { gap: space.tight },
})
