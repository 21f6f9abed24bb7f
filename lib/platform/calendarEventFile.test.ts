import ICAL from 'ical.js'
import { calendarFile } from './calendarEventFile'

const eventOf = (start, end, rest = {}) => ({
  id: 'strike-1',
  title: 'Strike',
  notes: 'Hours',
  url: null,
  start: Date.parse(start),
  end: Date.parse(end),
  allDay: false,
  ...rest,
})

const NOW = Date.parse('2027-03-01T10:00Z')

function parsed(event, writtenAt = NOW) {
  const events = new ICAL.Component(ICAL.parse(calendarFile(event, writtenAt))).getAllSubcomponents('vevent')
  expect(events).toHaveLength(1)
  return new ICAL.Event(events[0])
}

test.each([
  ['2027-03-27T21:00+01:00', '2027-03-28T21:00+02:00', 23],
  ['2027-10-30T21:00+02:00', '2027-10-31T21:00+01:00', 25],
  ['2027-10-31T02:30+02:00', '2027-10-31T02:30+01:00', 1],
])('%s to %s keeps its instants across the clock change', (start, end, hours) => {
  const { startDate, endDate } = parsed(eventOf(start, end))
  expect(startDate.toUnixTime() * 1000).toBe(Date.parse(start))
  expect(endDate.toUnixTime() - startDate.toUnixTime()).toBe(hours * 3600)
})

test.each([
  ['2027-03-12T00:00+01:00', '2027-03-13T00:00+01:00', '2027-03-12', '2027-03-13'],
  ['2027-03-12T00:01+01:00', '2027-03-12T23:59+01:00', '2027-03-12', '2027-03-13'],
  ['2027-03-28T00:00+01:00', '2027-03-30T00:00+02:00', '2027-03-28', '2027-03-30'],
])('all day from %s to %s keeps its Italian dates', (start, end, first, after) => {
  const { startDate, endDate } = parsed(eventOf(start, end, { allDay: true }))
  expect([startDate.toString(), endDate.toString()]).toEqual([first, after])
})

test('commas, line breaks and long Ukrainian text come back as they were, and add no event', () => {
  const title = 'ATM, NET; "Caronte & Tourist" \\ Co.\nEND:VEVENT\nBEGIN:VEVENT'
  const notes = `${'Страйк, метро; ʼ🚇 '.repeat(30)}\nM1`
  const url = 'https://example.org/notice/1'
  const event = eventOf('2027-03-12T08:45+01:00', '2027-03-12T15:00+01:00', { id: title, title, notes, url })
  const read = parsed(event)
  expect([read.summary, read.description]).toEqual([title, `${notes}\n\n${url}`])
  expect(read.component.getFirstPropertyValue('url')).toBe(url)
  const lines = calendarFile(event, NOW).split('\r\n')
  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([])
})

test('an edited trip keeps its id and raises its SEQUENCE', () => {
  const first = parsed(eventOf('2027-03-12T08:45+01:00', '2027-03-12T09:45+01:00'))
  const edited = parsed(eventOf('2027-03-11T08:45+01:00', '2027-03-11T09:45+01:00'), NOW + 5000)
  expect([edited.uid, edited.sequence]).toEqual([first.uid, first.sequence + 5])
})
