// Checks labelled wordings. Each row starts on Friday 12 March.
// A label is "+mode time" for stopped, "-mode time" for running, or "line time status". "1/" is a day later.
import { romeIso } from '@/lib/time/rome'
import { stateAt } from '@/scripts/lib/moments'
import { ALL_LOCAL, FRIDAY, at, strikeOf } from './notices'

export const ATM = {}
export const GTT = { company: 'GTT', area: 'TORINO' }
export const ANM = { company: 'ANM', area: 'NAPOLI' }
export const FERRY = { sector: 'Trasporto marittimo', company: 'TRAGHETTI ESEMPIO', area: 'SICILIA' }
export const SECTORS = {
  ...ALL_LOCAL,
  sector: 'Trasporto ferroviario, Trasporto pubblico locale, Trasporto aereo',
}
export const over = (days, who) => ({ ...who, last: FRIDAY + days - 1 })

function answerTo(strike, label) {
  const [subject, when, status] = label.split(' ')
  const [time, days = 0] = when.split('/').reverse()
  const { lines, stopped } = stateAt([strike], romeIso(at(time, FRIDAY + Number(days))))
  if (status) return `${subject} ${when} ${lines[subject]}`
  const mode = subject.slice(1)
  return `${stopped[strike.id]?.includes(mode) ? '+' : '-'}${mode} ${when}`
}

export const checkWordings = (byKind) =>
  describe.each(Object.entries(byKind))('%s', (_, wordings) => {
    test.each(wordings.map(([who, text, labels]) => [text, who, labels]))('%j', (text, who, labels) => {
      const strike = strikeOf({ ...who, text })
      expect(
        labels
          .split(', ')
          .map((label) => answerTo(strike, label))
          .join(', '),
      ).toBe(labels)
    })
  })
