import { router } from 'expo-router'
import { isoDate, type Day } from '@/lib/time/days'
import type { Follow } from '@/lib/travel/rides'

export const openStrike = (id: string): void => router.push({ pathname: '/strike/[id]', params: { id } })

export const openFollow = ({ kind, id }: Follow): void =>
  router.push({ pathname: `/${kind}/[id]`, params: { id } })

export const openTrip = (id: string): void => router.push({ pathname: '/trip/[id]', params: { id } })

export const openTripCheck = (date?: Day): void =>
  router.push({ pathname: '/trip/new', params: date === undefined ? {} : { date: isoDate(date) } })

/** In place of the saved trip, so that a holiday does not pile up screens to close. */
export const openNextLeg = (after: string): void =>
  router.replace({ pathname: '/trip/new', params: { after } })

export const openTrips = (): void => router.push('/trips')

/** A screen opened by its address has nothing behind it. */
export const closeScreen = (): void => (router.canGoBack() ? router.back() : router.replace('/'))
