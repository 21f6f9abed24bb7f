import type { Mode, Network } from '../modes'
import type { Waters } from '../waters'

/** The hours in which an operator normally keeps running during a strike. */
export type UsualWindows = {
  modes: Mode[]
  network?: Network
  provinceCodes?: string[]
  lineIds?: string[]
  /** "HH:mm-HH:mm" in Italian time. None means a list of guaranteed services instead of windows. */
  hours: string[]
  /** On Sundays and national holidays. */
  holidayHours?: string[]
  exceptMonths?: number[]
  /** Thinly sourced: mentioned, never drawn. */
  weak?: true
  source: string
}

export type GroundWork = 'airport' | 'handling' | 'security' | 'services'

export type Operator = {
  id: string
  name: string
  modes: Mode[]
  /** Part of the national railway, as opposed to local transport. */
  mainline?: true
  /** None means nationwide. */
  regionCodes: string[]
  /** The provinces that it serves, line ends in other regions included. None means its regions whole. */
  provinceCodes?: string[]
  /** It strikes district by district. Any other's notice reaches every province that it serves. */
  byDistrict?: true
  /** Its buses run between towns, so a notice filed under one province may reach the rest of its region. */
  intercity?: true
  coaches?: 'longDistance' | 'shuttle'
  /** What it does, if it carries no passengers itself. */
  role?: 'track' | 'airControl' | 'ground'
  /** The railways that run on its track. None means every mainline one. */
  trackOf?: string[]
  work?: GroundWork
  /** The airports at which a ground firm is known to work. A notice filed elsewhere goes by its own area. */
  airportCodes?: string[]
  /** Where its boats sail, the main waters first. */
  waters?: Waters[]
  matchNames: string[]
  /** Names that other companies have too, which match only around `homeProvinceCodes`. */
  sharedNames?: string[]
  homeProvinceCodes?: string[]
  /** Other companies whose names contain a match name. */
  lookalikes?: string[]
  website?: string
  usualWindows: UsualWindows[]
}
