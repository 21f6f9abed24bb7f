import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import type { AdviceFact, AdviceLink } from '@/constants/adviceFacts'
import { colours, space } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { leaveForPage } from '@/lib/platform/links'
import { adviceDateText, adviceText } from '@/lib/wording/adviceText'

function Link({ kind, url }: AdviceLink) {
  const { t } = useWording()
  const site = new URL(url).hostname.replace(/^www\./, '')
  return (
    <Touchable role="link" onPress={() => leaveForPage(url)} style={[layout.row, styles.link]}>
      <Icon name="link" size={16} />
      <Text variant="row" colour={colours.accent} style={layout.shrink}>
        {`${t(`adviceLink.${kind}`)} · ${site}`}
      </Text>
    </Touchable>
  )
}

export function AdviceItem({ fact }: { fact: AdviceFact }) {
  const wording = useWording()
  return (
    <View style={[styles.item, fact.link && styles.linked]}>
      <Text>{adviceText(wording, fact)}</Text>
      <Footnote>{adviceDateText(wording, fact)}</Footnote>
      {fact.link && <Link {...fact.link} />}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.hair },
  linked: { paddingBottom: 0 },
  link: { justifyContent: 'flex-start' },
})
