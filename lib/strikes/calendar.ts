export { UPCOMING_DAYS } from '@/lib/answers/upcoming'
