export { REVOKED_DAYS_SHOWN } from './notices'
