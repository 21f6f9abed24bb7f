export { OPERATORS, OPERATORS_CHECKED_ON } from './operators'
