import * as z from 'zod'
import { createUserStore } from '@/lib/storage/userStore'
import { fromFormat1 } from './format1'
import { savedRemindersSchema } from './model'

const isFormat1 = (data: unknown) => typeof data === 'object' && data !== null && 'removed' in data

export const remindersStore = createUserStore(
  'reminders',
  z.preprocess((data) => (isFormat1(data) ? fromFormat1(data) : data), savedRemindersSchema),
)
