import { memo, type ReactNode } from 'react'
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
import type { MetroLine } from '@/constants/metroLines'
import { operatorWithId, type Operator } from '@/constants/operators'
import { space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { openLine, openOperator } from '@/lib/navigation'
import { preferencesStore, setListed } from '@/lib/storage/preferences'
import { operatorGloss } from '@/lib/wording/glosses'
import { lineCity, lineTitle } from '@/lib/wording/titles'
import { capitalised } from '@/lib/wording/wording'

const KINDS = {
  line: { list: 'followedLineIds', open: openLine },
  operator: { list: 'followedOperatorIds', open: openOperator },
} as const

type Props = {
  kind: keyof typeof KINDS
  id: string
  badge: ReactNode
  title: string
  detail: string
  spokenName: string
  /** The row shows its status and opens its screen. Otherwise a tap on it follows it. */
  withStatus?: boolean
  /** In a long list only a followed row has a status, since every status is worked out again at each change. */
  inLongList?: boolean
}

function FollowRow({ kind, id, badge, title, detail, spokenName, withStatus, inLongList }: Props) {
  const { t } = useWording()
  const { list, open } = KINDS[kind]
  const isFollowed = useStore(preferencesStore, ({ value }) => value[list].includes(id))
  return (
    <>
      <View style={[layout.wideRow, styles.row]}>
        <Touchable
          onPress={() => (withStatus ? open(id) : setListed(list, id, !isFollowed))}
          style={[layout.wideRow, layout.fill, styles.summary]}
          testID={`${kind}-${id}`}
          {...(!withStatus && { role: 'checkbox', 'aria-checked': isFollowed })}
        >
          {badge}
          <View style={[layout.fill, styles.texts]}>
            <Text variant="row">{title}</Text>
            <Footnote>{detail}</Footnote>
            {withStatus && (isFollowed || !inLongList) && (
              <View style={layout.wrap}>
                <FollowStatusTag kind={kind} id={id} />
              </View>
            )}
          </View>
        </Touchable>
        <Toggle
          label={t('picker.follow', { name: spokenName })}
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
}

export const LineRow = memo(function LineRow({
  line,
  withStatus,
}: {
  line: MetroLine
  withStatus?: boolean
}) {
  const wording = useWording()
  return (
    <FollowRow
      kind="line"
      id={line.id}
      badge={<LineBadge line={line} />}
      title={lineTitle(wording, line)}
      detail={`${operatorWithId(line.operatorId)!.name} · ${line.termini.join(' – ')}`}
      spokenName={`${lineCity(wording, line)} ${line.code}`}
      withStatus={withStatus}
    />
  )
})

type OperatorProps = { operator: Operator } & Pick<Props, 'withStatus' | 'inLongList'>

export const OperatorRow = memo(function OperatorRow({ operator, ...options }: OperatorProps) {
  return (
    <FollowRow
      kind="operator"
      id={operator.id}
      badge={<IconTile name={operator.modes[0]!} />}
      title={operator.name}
      detail={capitalised(operatorGloss(useWording(), operator))}
      spokenName={operator.name}
      {...options}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingRight: space.gutter },
  summary: { paddingLeft: space.gutter, paddingVertical: space.gap },
  commute: { paddingHorizontal: space.small, paddingBottom: space.small },
  texts: { gap: space.tight },
})
