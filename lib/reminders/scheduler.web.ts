import { now } from '@/lib/clock'
import { createLocalScheduler } from './localScheduler'

export const scheduler = createLocalScheduler(now)
