import { View } from 'react-native'
import { Card, CardBody } from '@/components/ui/Card'
import { Fold } from '@/components/ui/Fold'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { ItalianTimeNote } from '@/components/widgets/DataNotes'
import { colours } from '@/constants/theme'
import type { StoppageAnswer, Timeline } from '@/lib/answers/stoppage'
import { useWording } from '@/lib/hooks/useWording'
import { unique } from '@/lib/lists'
import type { Coverage } from '@/lib/strikes/lanes'
import { dayText } from '@/lib/wording/dateText'
import { windowNoteText } from '@/lib/wording/hours'
import { runTitle } from '@/lib/wording/sharing'
import { companiesNamed, coverageTitle, modesText } from '@/lib/wording/titles'
import { DayTimeline } from './DayTimeline'

function BarTitle({ covers, implied }: { covers: Coverage[]; implied: string[] }) {
  const wording = useWording()
  // Words for only some of a bar's services would read as said of all.
  const labels = covers.every(({ label }) => label) ? unique(covers.map(({ label }) => label)) : []
  return (
    <View>
      <Text variant="row">{coverageTitle(wording, covers, implied)}</Text>
      {labels.length > 0 && <Footnote>{`“${labels.join('”, “')}”`}</Footnote>}
    </View>
  )
}

type DaysProps = { timeline: Timeline; implied: string[]; faded: boolean }

function Days({ timeline: { runs, goesOnUntil, notes }, implied, faded }: DaysProps) {
  const wording = useWording()
  const footnotes = [
    ...(goesOnUntil === null ? [] : [wording.t('timeline.goesOn', { day: dayText(wording, goesOnUntil) })]),
    ...(faded ? [] : notes.map((note) => windowNoteText(wording, note))),
  ]
  return (
    <CardBody>
      {runs.map((run, position) => (
        <View key={run.first} style={[layout.cards, position > 0 && layout.spaced]}>
          <Text variant="row" colour={colours.accent}>
            {runTitle(wording, run)}
          </Text>
          {run.services.map(({ covers, segments }, index) => (
            <View key={index} style={[layout.stack, index > 0 && layout.spaced]}>
              <BarTitle covers={covers} implied={implied} />
              <DayTimeline day={run.day} segments={segments} faded={faded} />
            </View>
          ))}
        </View>
      ))}
      {footnotes.map((note) => (
        <Footnote key={note}>{note}</Footnote>
      ))}
    </CardBody>
  )
}

/** A stoppage's joined hours: the user's own services first, and the others folded. */
export function StrikeTimeline({ answer: { notice, status, own, others } }: { answer: StoppageAnswer }) {
  const wording = useWording()
  const { t } = wording
  if (own.runs.length === 0) return null
  const shared = { implied: companiesNamed(notice), faded: status === 'revoked' || status === 'postponed' }
  return (
    <>
      <Card title={t(shared.faded ? 'detail.revokedHours' : 'detail.hours')} icon="clock">
        <Days timeline={own} {...shared} />
        {others && (
          <Fold
            title={t('detail.otherServices')}
            subtitle={modesText(wording, others.modes)}
            testID="other-services"
          >
            <Days timeline={others} {...shared} />
          </Fold>
        )}
      </Card>
      <ItalianTimeNote />
    </>
  )
}
