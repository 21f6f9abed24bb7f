// A lock screen cuts long text, so each thing has several wordings, the fullest first, and one that fits is chosen.
import { capitalised, type Wording } from '@/lib/wording/wording'

const MOST_CHARACTERS = { title: 50, body: 180 }
/** The other languages need more letters to say as much as English. */
const TRANSLATED = 1.4

const roomFor = (part: keyof typeof MOST_CHARACTERS, { language }: Wording) =>
  MOST_CHARACTERS[part] * (language === 'en' ? 1 : TRANSLATED)

export const fittedTitle = (wording: Wording, forms: string[]): string =>
  forms.find(({ length }) => length <= roomFor('title', wording)) ?? forms.at(-1)!

const asSentence = (text: string) => capitalised(text.endsWith('.') ? text : `${text}.`)

/**
 * Every line starts in its last wording, which holds no outside text and may be empty. Then each takes the
 * fullest that leaves room for the rest, `urgent` before the others.
 */
export function fittedBody(wording: Wording, lines: string[][], urgent: string[]): string {
  const chosen = new Map(lines.map((forms) => [forms, forms.at(-1) ?? '']))
  const body = () =>
    [...chosen.values()]
      .flatMap((form) => form.split('\n'))
      .filter(Boolean)
      .map(asSentence)
      .join('\n')
  for (const forms of [urgent, ...lines]) {
    for (const form of forms) {
      chosen.set(forms, form)
      if (body().length <= roomFor('body', wording)) break
    }
  }
  return body()
}
