import { createUserStore } from '@/lib/storage/userStore'
import { fromFormat1 } from './format1'
import { fromFormat2 } from './format2'
import { savedRemindersSchema } from './model'

export const remindersStore = createUserStore('reminders', savedRemindersSchema, [fromFormat1, fromFormat2])
