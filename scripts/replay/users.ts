import { METRO_LINES } from '@/constants/metroLines'
import { REGION_CODES } from '@/constants/regions'
import { preferencesSchema, type Preferences } from '@/lib/storage/preferencesSchema'
import { parseDay, type Day } from '@/lib/time/days'

export type User = {
  name: string
  preferences: Preferences
  /** The day of their first sync. */
  from?: Day
  /** They set a "before start" and a custom reminder on every stoppage of theirs. */
  setsOwn?: boolean
  /** They change zone every other day, and their phone is off on some evenings and nights. */
  roams?: boolean
  /** More notifications than this is a fault. */
  most?: number
}

const preferencesOf = (preferences: object) => preferencesSchema.parse({ onboarded: true, ...preferences })

const ROME = { name: 'Roma', provinceCode: '058' }
const MILAN = { name: 'Milano', provinceCode: '015' }
const NAPLES = { name: 'Napoli', provinceCode: '063' }
const VENICE = { name: 'Venezia', provinceCode: '027' }
const FIUMICINO = { name: 'Roma Fiumicino', provinceCode: '058', airportCode: 'FCO' }
const ONLY_FOR_TRIPS = ['flight', 'ferry', 'taxi']

const ROME_RIDER = {
  regionCodes: ['12'],
  towns: [ROME],
  occasionalSectors: [...ONLY_FOR_TRIPS, 'train'],
  followedLineIds: ['rome-b'],
  followedOperatorIds: ['atac'],
}

export const USERS: User[] = [
  { name: 'Rome, metro B and ATAC buses', preferences: preferencesOf(ROME_RIDER), most: 50 },
  {
    name: 'The same with the early notice',
    preferences: preferencesOf({ ...ROME_RIDER, earlyNoticeOn: true }),
  },
  {
    name: 'Milan, M1, M2 and Trenord, own reminders, roaming',
    setsOwn: true,
    roams: true,
    preferences: preferencesOf({
      regionCodes: ['03'],
      towns: [MILAN],
      occasionalSectors: ONLY_FOR_TRIPS,
      followedLineIds: ['milan-m1', 'milan-m2'],
      followedOperatorIds: ['trenord'],
    }),
  },
  {
    name: 'Naples and EAV, own reminders only',
    setsOwn: true,
    preferences: preferencesOf({
      regionCodes: ['15'],
      towns: [NAPLES],
      occasionalSectors: ['flight', 'taxi'],
      followedOperatorIds: ['eav'],
      defaultRemindersOn: false,
    }),
  },
  {
    name: 'A visitor with three trips',
    from: parseDay('2026-04-01'),
    preferences: preferencesOf({
      sectors: [],
      defaultRemindersOn: false,
      trips: [
        { id: 'flight', mode: 'flight', date: '2026-05-11', places: [FIUMICINO] },
        { id: 'train', mode: 'train', date: '2026-05-18', places: [ROME, VENICE] },
        { id: 'vaporetto', mode: 'ferry', date: '2026-05-29', places: [VENICE] },
      ],
    }),
  },
  {
    name: 'A follower of everything, own reminders, roaming',
    setsOwn: true,
    roams: true,
    preferences: preferencesOf({
      regionCodes: REGION_CODES,
      followedLineIds: METRO_LINES.map(({ id }) => id),
    }),
  },
]
