import { router } from 'expo-router'
import { isoDate, type Day } from '@/lib/time/days'

export const openTrip = (id: string): void => router.push({ pathname: '/trip/[id]', params: { id } })

export const openTripCheck = (date?: Day): void =>
  router.push({ pathname: '/trip/new', params: date === undefined ? {} : { date: isoDate(date) } })

export const openTrips = (): void => router.push('/trips')
