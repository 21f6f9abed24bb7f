// Draws the app's icon, a day's timeline bent into a clock face, into assets/.
import { chromium } from '@playwright/test'
import { colours, tones } from '@/constants/theme'
import { launchOptions } from './lib/chromium'
import { runCommand } from './lib/command'

function arc(fromHour: number, toHour: number, colour: string, width: number): string {
  const point = (hour: number) =>
    `${50 + 33 * Math.sin((hour * Math.PI) / 6)} ${50 - 33 * Math.cos((hour * Math.PI) / 6)}`
  return `<path d="M${point(fromHour)}A33 33 0 0 1 ${point(toHour)}" fill="none" stroke="${colour}" stroke-width="${width}"/>`
}

function mark(only?: string): string {
  const ink = (colour: string) => only ?? colour
  return `${arc(0.1, 3.9, ink(tones.red.solid), 11)}${arc(4.1, 7.9, ink(colours.text), 5)}${arc(8.1, 11.9, ink(tones.green.solid), 5)}
    <g fill="${ink(colours.accent)}">
      <path fill-rule="evenodd" d="M44 32h12a8 8 0 0 1 8 8v18a5 5 0 0 1-5 5H41a5 5 0 0 1-5-5V40a8 8 0 0 1 8-8z
        M40 41a3 3 0 0 1 3-3h14a3 3 0 0 1 3 3v8H40z M42.5 53.5a2.5 2.5 0 1 0 .01 0z M57.5 53.5a2.5 2.5 0 1 0 .01 0z"/>
      <path d="M42 65h4l-4 5h-4zM54 65h4l4 5h-4z"/>
    </g>`
}

const ground = `<rect x="-50" y="-50" width="200" height="200" fill="${colours.card}"/>`

/** `margin` leaves the room that Android's masks cut away. */
const IMAGES = [
  { name: 'icon', size: 1024, margin: 0, content: ground + mark() },
  { name: 'favicon', size: 64, margin: -8, content: ground + mark() },
  { name: 'mark', size: 1024, margin: 18, content: mark() },
  { name: 'notification', size: 96, margin: -8, content: mark(colours.white) },
]

runCommand(async () => {
  const browser = await chromium.launch(launchOptions)
  for (const { name, size, margin, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${box}">${content}</svg>`,
    )
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
})
