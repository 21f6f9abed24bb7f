// Checks every value of every table by the name of its field, so a new table is checked too.
import { readdirSync } from 'node:fs'
import { parseDay } from '@/lib/time/days'
import { AIRPORTS, airportWithCode } from './airports'
import { linesWithIds, METRO_LINES } from './metroLines'
import { OPERATORS, operatorWithId } from './operators'
import { isRegionCode, PROVINCES } from './regions'

const codeOf = (value) => ({ field: value.length === 2 ? 'regionCode' : 'provinceCode', value })

/** Each value with its field's name. An item of a list, or of a table by code, takes the name of the whole. */
function valuesIn(value, field) {
  if (typeof value === 'string' || typeof value === 'number') return [{ field, value }]
  return Object.entries(value ?? {}).flatMap(([key, item]) => {
    if (Array.isArray(value)) return valuesIn(item, field)
    return /^\d/.test(key) ? [...key.split(' ').map(codeOf), ...valuesIn(item, field)] : valuesIn(item, key)
  })
}

const VALUES = readdirSync(__dirname, { recursive: true })
  .filter((file) => /(?<!\.test|theme)\.ts$/.test(file))
  .flatMap((file) => valuesIn(require(`./${file}`), file))

function isWindow(hours) {
  const [, start, end] = /^(\d\d:[0-5]\d)-(\d\d:[0-5]\d)$/.exec(hours) ?? []
  return start < end && end <= '24:00'
}

test.each([
  ['window', /hours$/i, isWindow],
  ['month', /months$/i, (month) => month >= 1 && month <= 12],
  ['date', /^date$|_ON$/, (date) => Number.isFinite(parseDay(date))],
  ['region', /^region(?:Codes?)?$/, isRegionCode],
  ['province', /provinceCodes?$|_PROVINCES$|^filedUnder$|^VENICE$/i, (code) => code in PROVINCES],
  ['airport', /airportCodes?$/i, airportWithCode],
  ['operator', /operatorIds?$|_OPERATORS$|^trackOf$|^FUNICULAR_ONLY$/i, operatorWithId],
  ['line', /lineIds?$/i, (id) => linesWithIds([id]).length > 0],
  ['colour', /^colour$/, (colour) => /^#[\dA-F]{6}$/i.test(colour)],
  ['link', /^(?:source|url|website)$/, (url) => /^https:\/\/\S+$/.test(url)],
])('every %s is valid', (_, fields, isValid) => {
  const values = VALUES.filter(({ field }) => fields.test(field))
  expect(values).not.toEqual([])
  expect(values.filter(({ value }) => !isValid(value))).toEqual([])
})

test.each([
  ['operator', OPERATORS.map(({ id }) => id)],
  ['line', METRO_LINES.map(({ id }) => id)],
  ['airport', AIRPORTS.map(({ code }) => code)],
])('no %s is listed twice', (_, ids) => {
  expect(ids.filter((id, at) => ids.indexOf(id) !== at)).toEqual([])
})

test("usual windows are for their operator's own provinces and lines, and in order", () => {
  const fits = (operator, { provinceCodes = [], lineIds = [], hours, holidayHours = [] }) =>
    provinceCodes.every((code) => operator.provinceCodes?.includes(code) ?? true) &&
    linesWithIds(lineIds).every(({ operatorId }) => operatorId === operator.id) &&
    [hours, holidayHours].every((list) => list.join('-') === list.join('-').split('-').sort().join('-'))
  const misfits = OPERATORS.filter(
    (operator) => !operator.usualWindows.every((usual) => fits(operator, usual)),
  )
  expect(misfits.map(({ id }) => id)).toEqual([])
})
