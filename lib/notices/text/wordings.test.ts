import { romeIso } from '@/lib/time/rome'
import { stateAt } from '@/scripts/lib/moments'
import { FRIDAY, at, strikesOf } from '@/tests/support/notices'
import { WORDINGS } from '@/tests/wordings'

function answerTo(strikes, label) {
  const [subject, when, status] = label.split(' ')
  if (subject === 'hours') return strikes[0].hoursKnown ? 'hours known' : 'hours unknown'
  const [time, days = 0] = when.split('/').reverse()
  const { lines, stopped } = stateAt(strikes, romeIso(at(time, FRIDAY + Number(days))))
  if (status) return `${subject} ${when} ${lines[subject]}`
  const mode = subject.slice(1)
  return `${Object.values(stopped).flat().includes(mode) ? '+' : '-'}${mode} ${when}`
}

describe.each(WORDINGS)('%s', (_, wordings) => {
  test.each(wordings.map(([who, text, labels]) => [text, who, labels]))('%j', (text, who, labels) => {
    const strikes = strikesOf({ ...who, text })
    const answers = labels.split(', ').map((label) => answerTo(strikes, label))
    expect(answers.join(', ')).toBe(labels)
  })
})
