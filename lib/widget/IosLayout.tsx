// Babel turns this function into a string, which the widget's own process runs with @expo/ui's names as globals.
// So it can use nothing else from outside itself, and no spread or other syntax that needs a Babel helper.
import { HStack, Image, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { WidgetFace } from './face'

export function IosLayout(face: WidgetFace, environment: WidgetEnvironment) {
  'widget'
  // The system first draws a placeholder, with empty props.
  if (!face.answer)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Italy Strike Calendar</Text>

  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular'
  const isWide = environment.widgetFamily === 'systemMedium'

  const small = (text: string, lines: number, weight: 'regular' | 'semibold') =>
    text ? (
      <Text
        modifiers={[
          font({ size: isWide ? 12 : 11, weight }),
          foregroundStyle(face.softInk),
          lineLimit(lines),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    ) : null

  const sky = {
    type: 'linearGradient' as const,
    colors: [face.top, face.bottom],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  }
  const modifiers = [
    padding({ all: isOnLockScreen ? 0 : 14 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    // iOS 16 has neither content margins nor container backgrounds.
    background(isOnLockScreen || environment.widgetContentMargins ? 'clear' : sky),
    containerBackground(isOnLockScreen ? 'clear' : sky, 'widget'),
    accessibilityElement('ignore'),
    accessibilityLabel(face.label),
    widgetURL(face.link),
  ]

  return (
    <VStack alignment="leading" spacing={isOnLockScreen ? 0 : 2} modifiers={modifiers}>
      <HStack spacing={4}>
        <Image systemName={face.symbol} size={11} color={face.ink} />
        {small(face.date, 1, 'semibold')}
        <Spacer minLength={0} />
        {isWide ? small(face.status, 1, 'semibold') : null}
      </HStack>
      {isOnLockScreen ? null : <Spacer minLength={0} />}
      {isWide || isOnLockScreen ? null : small(face.status, 1, 'regular')}
      <Text
        modifiers={[
          font({ size: isOnLockScreen ? 14 : isWide ? 20 : 18, weight: 'bold', design: 'rounded' }),
          foregroundStyle(face.ink),
          minimumScaleFactor(0.6),
        ]}
      >
        {face.answer}
      </Text>
      {isOnLockScreen ? null : small(face.detail, 2, 'regular')}
      {isOnLockScreen ? null : <Spacer minLength={0} />}
      {isWide && face.bar.length > 0 ? (
        <VStack spacing={1}>
          <HStack spacing={0}>
            {face.bar.map((cell, index) => (
              <Rectangle
                key={index}
                modifiers={[foregroundStyle(cell.colour), frame({ height: cell.height })]}
              />
            ))}
          </HStack>
          <HStack spacing={0}>
            {face.hours.map((hour) => (
              <Text
                key={hour}
                modifiers={[
                  font({ size: 10 }),
                  foregroundStyle(face.softInk),
                  frame({ maxWidth: Infinity, alignment: 'leading' }),
                ]}
              >
                {hour}
              </Text>
            ))}
          </HStack>
        </VStack>
      ) : null}
      {small(face.next, isOnLockScreen ? 1 : 2, 'regular')}
    </VStack>
  )
}
