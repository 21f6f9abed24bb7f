import { METRO_LINES } from '@/constants/metroLines'
import { REGION_CODES } from '@/constants/regions'
import { wordingFor } from '@/lib/i18n/translator'
import type { Preferences } from '@/lib/storage/preferencesSchema'
import { parseDay, type Day } from '@/lib/time/days'
import { travelSchema } from '@/lib/travel/model'
import { isLanguage, type Wording } from '@/lib/wording/wording'
import { preferencesOf } from '../lib/user'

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

export const wordingOf = ({ language }: Preferences): Wording =>
  wordingFor(isLanguage(language) ? language : 'en')

const ROME = { provinceCodes: ['058'], picked: ['rome-b'] }
const MILAN = { provinceCodes: ['015'], picked: ['milan-m2', 'trenord'] }

const commute = (ride: object, times: string[]) =>
  times.map((time) => ({ ...ride, id: time, time, weekdays: [1, 2, 3, 4, 5] }))

const { trips: MILAN_COMMUTE } = travelSchema.parse({
  trips: [
    ...commute({ mode: 'train', operatorId: 'trenord' }, ['08:10', '18:50']),
    ...commute({ mode: 'metro', lineId: 'milan-m2' }, ['08:55', '18:20']),
  ],
})

/** Each starts from first run, and the first three do nothing more. */
export const USERS: User[] = [
  { name: 'Rome, metro B', preferences: preferencesOf(ROME), most: 47 },
  {
    name: 'Turin, its metro',
    preferences: preferencesOf({ provinceCodes: ['001'], picked: ['turin-1'] }),
    most: 33,
  },
  { name: 'Milan, M2 and Trenord', preferences: preferencesOf(MILAN), most: 108 },
  { name: 'Milan, with commute times', preferences: { ...preferencesOf(MILAN), trips: MILAN_COMMUTE } },
  { name: 'Florence, no ride picked', preferences: preferencesOf({ provinceCodes: ['048'] }) },
  { name: 'Rome, with the early notice', preferences: preferencesOf({ ...ROME, earlyNoticeOn: true }) },
  {
    name: 'Naples and EAV, own reminders only',
    setsOwn: true,
    preferences: preferencesOf({ provinceCodes: ['063'], picked: ['eav'], defaultRemindersOn: false }),
  },
  {
    name: 'A visitor with three trips',
    from: parseDay('2026-04-01'),
    preferences: preferencesOf({
      sectors: [],
      trips: [
        { id: 'flight', mode: 'flight', at: '2026-05-11', places: ['FCO'] },
        { id: 'train', mode: 'train', at: '2026-05-18', places: ['058', '027'] },
        { id: 'vaporetto', mode: 'ferry', at: '2026-05-29', places: ['027'] },
      ],
    }),
  },
  {
    name: 'A follower of everything, own reminders, roaming',
    setsOwn: true,
    roams: true,
    preferences: preferencesOf({
      regionCodes: REGION_CODES,
      picked: METRO_LINES.map(({ id }) => id),
      occasionalSectors: [],
    }),
  },
]
