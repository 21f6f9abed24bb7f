import { createUserStore } from '@/lib/storage/userStore'
import { savedRemindersSchema } from './model'

export const remindersStore = createUserStore('reminders', savedRemindersSchema)
