import { METRO_LINES } from './metroLines'
import { colours, inkOn, tones } from './theme'

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b)
  return (light + 0.05) / (dark + 0.05)
}

const grounds = [colours.background, colours.card, colours.raised, colours.bars]

test.each([
  ...grounds.flatMap((ground) => [colours.text, colours.muted, colours.accent].map((ink) => [ink, ground])),
  ...Object.values(tones).flatMap(({ solid, text, tint, sky }) => [
    [text, tint],
    [colours.background, solid],
    ...sky.flatMap((ground) => [
      [colours.text, ground],
      [tones.amber.text, ground],
    ]),
  ]),
  ...METRO_LINES.map(({ colour }) => [inkOn(colour), colour]),
])('text in %s on %s meets AA contrast', (ink, ground) =>
  expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5),
)

test.each([colours.running, tones.green.solid, tones.red.solid])(
  'hours drawn in %s stand out from the card',
  (fill) => expect(contrast(fill, colours.card)).toBeGreaterThanOrEqual(3),
)
