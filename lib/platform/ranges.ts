const WORD = String.raw`[^\s\d.,:;·–]+`

/** "17:00–20:00". One end may be up to three words, such as "end of service". */
export const TIME_RANGE = new RegExp(
  String.raw`((?:\d\d:\d\d|(?:${WORD} ){0,2}${WORD})–\d\d:\d\d|\d\d:\d\d–${WORD}(?: ${WORD}){0,2})`,
  'g',
)
