// The library calls these functions itself and draws the result as a picture, so they take no hooks or fragments.
import { FlexWidget, TextWidget } from 'react-native-android-widget'
import { space } from '@/constants/theme'
import type { WidgetFace } from './face'

const WIDE = 230
const TALL = 150
const ROW = { flexDirection: 'row', alignItems: 'center', width: 'match_parent' } as const
const SHARE = { flex: 1, width: 0 } as const

function Bar({ face }: { face: WidgetFace }) {
  return (
    <FlexWidget style={{ width: 'match_parent', marginTop: space.tight }}>
      <FlexWidget style={ROW}>
        {face.bar.map(({ colour, height }, index) => (
          <FlexWidget key={index} style={{ ...SHARE, height, backgroundColor: colour }} />
        ))}
      </FlexWidget>
      <FlexWidget style={ROW}>
        {face.hours.map((hour) => (
          <FlexWidget key={hour} style={SHARE}>
            <TextWidget text={hour} allowFontScaling={false} style={{ fontSize: 10, color: face.softInk }} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  )
}

export function AndroidLayout({ face, width, height }: { face: WidgetFace; width: number; height: number }) {
  // A picture cannot scroll, so larger small text would only squeeze the answer out.
  const small = (text: string, maxLines: number, fontWeight: '400' | '600' = '400') =>
    text !== '' && (
      <TextWidget
        text={text}
        maxLines={maxLines}
        truncate="END"
        allowFontScaling={false}
        style={{ fontSize: 12, fontWeight, color: face.softInk }}
      />
    )
  const isWide = width >= WIDE
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={face.label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: space.gap,
        borderRadius: 20,
        backgroundGradient: { from: face.top, to: face.bottom, orientation: 'TOP_BOTTOM' },
      }}
    >
      {small([face.date, face.status].filter(Boolean).join(isWide ? ' · ' : '\n'), isWide ? 1 : 2, '600')}
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent', marginTop: space.hair }}>
        <TextWidget
          text={face.answer}
          style={{
            width: 'match_parent',
            height: 'match_parent',
            fontSize: isWide ? 22 : 18,
            fontWeight: '700',
            color: face.ink,
            adjustsFontSizeToFit: true,
          }}
        />
      </FlexWidget>
      {height >= TALL && small(face.detail, 2)}
      {isWide && face.bar.length > 0 && <Bar face={face} />}
      {small(face.next, isWide ? 1 : 2)}
    </FlexWidget>
  )
}
