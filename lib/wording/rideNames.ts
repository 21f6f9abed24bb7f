// What rides and their services are called in a sentence.
import { linesWithIds } from '@/constants/metroLines'
import type { StrikeCard } from '@/lib/answers/cards'
import { groupBy, sortedBy, unique, without, type Group } from '@/lib/lists'
import { companyKey, companyName, isSupport, stopsOthers } from '@/lib/strikes/companyKeys'
import { modesIn, type Coverage } from '@/lib/strikes/lanes'
import { townsStruck } from '@/lib/travel/localFirms'
import { sailsLagoon } from '@/lib/travel/networks'
import type { Ride } from '@/lib/travel/rides'
import type { Cause, ServiceStatus } from '@/lib/travel/serviceStatus'
import { distinctions, linesText, modeName, placeText, modeWords, strikeGloss, supportName } from './titles'
import { listText, shortList, type Wording } from './wording'

export type SentenceSubject = { text: string; isPlural: boolean }

/** "buses and trams" */
function typeWords(wording: Wording, covers: Coverage[], isRegional = false): string {
  const { t } = wording
  const rest = covers.filter(({ network }) => network !== 'funicular')
  if (rest.length === 0) return t('modeWord.funicular')
  const names = modesIn(rest).map((mode) =>
    mode === 'train' && isRegional ? 'regionalTrain' : modeName(mode, rest),
  )
  return modeWords(
    wording,
    sortedBy(names, (name) => [Number(name !== 'vaporetto')]),
  )
}

const MOST_TYPES_NAMED = 2

/** Some companies' part, or the whole sector's: "ATVO buses", "ATAC", "trains". */
function partName(
  wording: Wording,
  covers: Group<Coverage>,
  isRegional: boolean,
  ride?: Ride,
): SentenceSubject {
  const [first] = covers
  const companies = covers.flatMap((one) => one.companies)
  const carriers = companies.some(stopsOthers) ? [] : unique(companies.map(companyName))
  const company =
    ride?.operator?.name ?? (carriers.length > 2 ? shortList(carriers, 1) : listText(wording, carriers))
  const modes = unique(covers.flatMap((one) => one.modes))
  if (covers.every(({ lineIds }) => lineIds.length > 0)) {
    const lines = linesWithIds(covers.flatMap(({ lineIds }) => lineIds))
    return { text: `${linesText(wording, lines)}${company && ` (${company})`}`, isPlural: lines.length > 1 }
  }
  const types = typeWords(wording, covers, isRegional)
  const isWhole = ride?.operator
    ? without(ride.operator.modes, modes).length === 0 &&
      (!isRegional || ride.operator.regionCodes.length > 0)
    : company !== '' && modes.length > MOST_TYPES_NAMED && !sailsLagoon(first)
  const name = isWhole ? company : company ? wording.t('answer.companyTypes', { company, types }) : types
  // Someone with one town need not be told that it is that town's.
  const isHome = ({ provinceCodes, townNames }: Coverage) =>
    !townNames && ride?.homes.join() === provinceCodes.join()
  const placed = covers.map((one) =>
    isHome(one) && one.provinceCodes.length > 0 ? { ...one, regionCodes: [] } : one,
  )
  const marks = distinctions(wording, placed).filter((mark) => mark !== wording.t('network.urban'))
  return {
    text: marks.length > 0 ? `${name} (${marks.join(', ')})` : name,
    isPlural: isWhole ? !ride?.operator && carriers.length > 1 : modes.join() !== 'metro',
  }
}

/** Who is stopped: a line, a company's services, or whole types. Support firms are not named, since nobody rides them. */
export function subjectOf(wording: Wording, cause: Cause | ServiceStatus, ride?: Ride): SentenceSubject {
  const { notice } = cause
  if (ride?.line) {
    const lines = linesWithIds([ride.line.id, ...cause.covers.flatMap(({ lineIds }) => lineIds)])
    return { text: linesText(wording, lines), isPlural: lines.length > 1 }
  }
  if (notice.indirect && notice.sectorWide && !ride?.operator)
    return { text: typeWords(wording, cause.covers), isPlural: true }
  // A railway's windows are for regional trains only.
  const isRegional = notice.mainline && 'outlook' in cause && cause.outlook.phase === 'usual'
  const covers = cause.covers.map((one) => (isSupport(notice) ? { ...one, companies: [] } : one))
  const everyones = covers.flatMap(({ companies, modes }) => (companies.length === 0 ? modes : []))
  const isOneType = modesIn(covers).length === 1
  const parts = groupBy(
    covers.filter(({ companies, modes }) => companies.length === 0 || without(modes, everyones).length > 0),
    ({ companies }) => (isOneType ? 0 : companies.map(companyKey).join()),
  ).map((part) => partName(wording, part, isRegional && part[0].modes.join() === 'train', ride))
  const texts = unique(parts.map(({ text }) => text))
  return { text: shortList(texts, 2), isPlural: texts.length > 1 || parts[0]!.isPlural }
}

export const rideName = (wording: Wording, { line, operator, modes }: Ride): string =>
  line
    ? linesText(wording, [line])
    : (operator?.name ?? modes.map((mode) => wording.t(`modeWord.${mode}`)).join(', '))

/** Who strikes, to follow "Strike today": "ATAC", "Italo trains", "Civitavecchia buses", "general strike". */
export function strikerText(wording: Wording, { notice, level, miss, modes, services }: StrikeCard): string {
  const { t } = wording
  const company = shortList(unique(notice.companies.map(companyName)), 1)
  const covers = services.flatMap((service) => service.covers)
  const types = covers.length > 0 ? typeWords(wording, covers) : ''
  const isInOtherTown = level !== 'yours' && townsStruck(notice).length > 0
  const place = placeText(wording, notice, 1)
  if (isInOtherTown && types && !notice.indirect) return t('answer.companyTypes', { company: place, types })
  const named = () => {
    if (notice.sector === 'general') return t('answer.general')
    if (notice.sectorWide || !company) return modeWords(wording, notice.modes)
    if (isSupport(notice) || notice.companies.some(stopsOthers))
      return `${company} (${strikeGloss(wording, notice) ?? types})`
    const isWhole =
      notice.modes.length > MOST_TYPES_NAMED && (level === 'yours' || modes.length > MOST_TYPES_NAMED)
    return isWhole || !types ? company : t('answer.companyTypes', { company, types })
  }
  const who = supportName(wording, notice) ?? named()
  const isAway = (miss === 'otherTown' || miss === 'otherRegion') && notice.scope !== 'national'
  return isAway ? `${who}, ${place}` : who
}
