import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createEventInCalendarAsync } from 'expo-calendar/legacy'
import * as Linking from 'expo-linking'
import { Share } from 'react-native'
import { WhatToDo } from '@/components/advice/WhatToDo'
import { ShareActions } from '@/components/share/ShareActions'
import { FRIDAY, at } from '../support/notices'

// It has no call for permissions, so asking for one would fail.
jest.mock('expo-calendar/legacy', () => ({
  Availability: { FREE: 'free' },
  createEventInCalendarAsync: jest.fn(),
}))
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }))

const TEXT = 'ATM strikes on Friday'
const EVENT = {
  id: '1',
  title: 'Strike: ATM',
  notes: TEXT,
  url: 'https://example.org/1',
  start: at('08:45'),
  end: at('15:00'),
  allDay: false,
}

const press = (text) => act(async () => fireEvent.press(screen.getByText(text)))
const show = (event) => render(<ShareActions title="Strike" text={TEXT} event={event} />)

beforeEach(() => createEventInCalendarAsync.mockReset())

test('the text goes to the system sheet, and no event means no calendar button', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  show(null)
  await press('Share')
  expect(share.mock.calls[0][0]).toEqual({ title: 'Strike', message: TEXT })
  expect(screen.queryByText('Add to calendar')).toBeNull()
})

test("the event goes to the system's form, in Italian time", async () => {
  show(EVENT)
  await press('Add to calendar')
  expect(createEventInCalendarAsync.mock.calls[0][0]).toMatchObject({
    title: 'Strike: ATM',
    notes: `${TEXT}\n\nhttps://example.org/1`,
    startDate: new Date('2027-03-12T07:45Z'),
    endDate: new Date('2027-03-12T14:00Z'),
    timeZone: 'Europe/Rome',
  })
})

test('an all-day event does not spill into the next day', async () => {
  show({ ...EVENT, start: at('00:00'), end: at('00:00', FRIDAY + 1), allDay: true })
  await press('Add to calendar')
  const { startDate, endDate, allDay } = createEventInCalendarAsync.mock.calls[0][0]
  expect([startDate.getDate(), endDate.getDate(), allDay]).toEqual([12, 12, true])
})

test('a form that cannot open says so, and shows the text to copy', async () => {
  createEventInCalendarAsync.mockRejectedValue(new Error('no calendar'))
  show(EVENT)
  await press('Add to calendar')
  expect(screen.getByText(/^The calendar could not be opened/)).toBeOnTheScreen()
  expect(screen.getByText(TEXT)).toBeOnTheScreen()
})

describe('what to do', () => {
  const advice = (modes) =>
    render(<WhatToDo modes={modes} operatorIds={[]} airportCodes={[]} longDistance={null} />)

  test('is folded when long, and leads to the guaranteed flights', async () => {
    advice(['flight', 'train'])
    expect(screen.queryByText(/^Source dated/)).toBeNull()
    await press('Flights')
    await press('Guaranteed flights · enac.gov.it')
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/enac\.gov\.it.*voli-garantiti/))
  })

  test('is open when short, and absent when there is nothing to say', () => {
    advice(['taxi'])
    expect(screen.getByText('Source dated 13 March 2017')).toBeOnTheScreen()
    expect(advice([]).toJSON()).toBeNull()
  })
})
