// Starts the development server, for Expo Go and the browser.
import { runCommand } from './lib/command'
import { expo } from './lib/expo'

runCommand(() => expo(['start', ...process.argv.slice(2)]))
