// A schema drops the fields that it does not know. They may be a later release's, so a save puts them back.
import { replaceEqualDeep } from '@tanstack/react-query'

type Fields = Record<string, unknown>

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

const isUnchanged = (known: unknown, next: unknown) => replaceEqualDeep(known, next) === known

/** The first field of an object's schema says which thing it is: a trip's id, a town's name, a setting's kind. */
function isSameThing(known: unknown, next: unknown): boolean {
  if (!isFields(known) || !isFields(next)) return Array.isArray(known) && Array.isArray(next)
  const [name] = Object.keys(known)
  return name === undefined || isUnchanged(known[name], next[name])
}

function withUnknownInItems(stored: unknown[], known: unknown[], next: unknown[]): unknown[] {
  const origins = next.map(() => -1)
  for (const matches of [isUnchanged, isSameThing])
    next.forEach((item, index) => {
      if (origins[index] === -1)
        origins[index] = known.findIndex((old, at) => !origins.includes(at) && matches(old, item))
    })
  return origins.map((at, index) => withUnknownFields(stored[at], known[at], next[index]))
}

/** `next`, with whatever `stored` has that `known`, its reading by the schema, lacks. A removed thing takes its own along. */
export function withUnknownFields(stored: unknown, known: unknown, next: unknown): unknown {
  if (isUnchanged(known, stored)) return next
  if (Array.isArray(stored) && Array.isArray(known) && Array.isArray(next))
    return withUnknownInItems(stored, known, next)
  if (!isFields(stored) || !isFields(known) || !isFields(next)) return next
  const merged = { ...next }
  for (const [key, field] of Object.entries(stored)) {
    if (!(key in known)) merged[key] ??= field
    else if (isSameThing(known[key], next[key])) merged[key] = withUnknownFields(field, known[key], next[key])
  }
  return merged
}
