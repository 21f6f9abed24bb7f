import type { ComponentType } from 'react'

// Listed from the project's root, since metro.config.js redirects what is listed from app/ itself.
const files = require.context('../..', true, /^\.\/app\/.*\.tsx$/)

/** A route's screen, by the name that its navigator knows it by. */
export function screenNamed(name: string): ComponentType {
  const file = files.keys().find((key) => key.replace('(tabs)/', '') === `./app/${name}.tsx`)!
  return files(file).default
}
