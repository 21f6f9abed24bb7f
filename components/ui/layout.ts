import { StyleSheet } from 'react-native'
import { HAIRLINE, MAX_WIDTH, colours, radius, space } from '@/constants/theme'

export const layout = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  content: { padding: space.gutter, gap: space.gap },
  padded: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  card: {
    backgroundColor: colours.card,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  divided: { borderTopWidth: HAIRLINE, borderTopColor: colours.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  cards: { gap: space.gap },
  stack: { gap: space.small },
  lines: { gap: space.hair },
  spaced: { marginTop: space.small },
  fill: { flex: 1 },
  bleed: { marginHorizontal: -space.gutter },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
})
