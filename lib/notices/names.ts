const LINKING_WORDS = new Set('di d de del dell della dello dei degli delle e ed nell sull sul'.split(' '))
const NOT_PLAIN = /[^a-z0-9 ]/g

/** Lower case without accents, the form in which every name and word is compared. */
export function fold(text: string): string {
  const lower = text.toLowerCase()
  return /[^\s -~]/.test(lower) ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lower
}

/** A name's words, so that "Reggio di Calabria" and "REGGIO CALABRIA" come out alike. */
export function nameWords(name: string): string[] {
  const lower = name.toLowerCase()
  const plain = lower.search(NOT_PLAIN) < 0 ? lower : fold(lower).replace(NOT_PLAIN, ' ')
  return plain.split(' ').filter((word) => word !== '' && !LINKING_WORDS.has(word))
}

export const placeKey = (name: string): string => nameWords(name).join('')

/** A piece cut from "NET (Nord Est Trasporti)" may have lost its closing bracket. */
export const withBracketClosed = (text: string): string =>
  text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text

export const inTitleCase = (name: string): string =>
  name.toLowerCase().replace(/(?:^|[ '’-])\S/g, (start) => start.toUpperCase())
