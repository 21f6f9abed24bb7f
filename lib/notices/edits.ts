/** Whether two neighbouring letters, and nothing else, have changed places. */
export function isSwap(typed: string, meant: string): boolean {
  const at = firstDifference(typed, meant)
  return (
    typed[at] === meant[at + 1] && typed[at + 1] === meant[at] && typed.slice(at + 2) === meant.slice(at + 2)
  )
}

/** Whether one letter is wrong, missing, extra or swapped with the next. */
export function isOneEditAway(typed: string, meant: string): boolean {
  const extra = typed.length - meant.length
  if (extra > 1 || extra < -1) return false
  const at = firstDifference(typed, meant)
  if (extra !== 0) return typed.slice(extra > 0 ? at + 1 : at) === meant.slice(extra > 0 ? at : at + 1)
  return typed.slice(at + 1) === meant.slice(at + 1) || isSwap(typed, meant)
}

const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm'

/** Whether the first wrong letter is beside the right one on a keyboard. */
export function isNextKey(typed: string, meant: string): boolean {
  const at = firstDifference(typed, meant)
  return Math.abs(KEYBOARD.indexOf(typed.charAt(at)) - KEYBOARD.indexOf(meant.charAt(at))) === 1
}

function firstDifference(first: string, second: string): number {
  let at = 0
  while (at < first.length && first[at] === second[at]) at++
  return at
}
