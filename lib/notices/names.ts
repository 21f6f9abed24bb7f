const LINKING_WORDS = new Set('di d de del dell della dello dei degli delle e ed nell sull sul'.split(' '))

/** Lower case without accents, the form in which every name and word is compared. */
export function fold(text: string): string {
  const lower = text.toLowerCase()
  return /[^\s -~]/.test(lower) ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lower
}

/** A name's words, so that "Reggio di Calabria" and "REGGIO CALABRIA" come out alike. */
export function nameWords(name: string): string[] {
  return fold(name)
    .replace(/[^a-z0-9 ]/g, ' ')
    .split(' ')
    .filter((word) => word !== '' && !LINKING_WORDS.has(word))
}

export const placeKey = (name: string): string => nameWords(name).join('')
