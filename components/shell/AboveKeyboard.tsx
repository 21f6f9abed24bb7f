// Only Android needs it.
export { Fragment as AboveKeyboard } from 'react'
