// One company of a notice: which operator it is, what it does, and which transport it stops.
import { AIR_OPERATORS, SEA_OPERATORS, type Operator } from '@/constants/operators'
import { common, intersects, unique } from '@/lib/lists'
import type { Codes } from '@/lib/strikes/area'
import { LOCAL_MODES, type Mode, type Strike } from '@/lib/strikes/model'
import { operatorCalled } from '@/lib/strikes/operatorCalled'
import type { SECTOR_TAGS } from './companyVocabulary'
import { readCompanyWords, SECTOR_TRAITS, type CompanyWords, type Trait } from './companyWords'
import { operatorsAmong } from './operatorNames'

export type SectorTag = keyof typeof SECTOR_TAGS | 'unknown'
type Sector = (typeof SECTOR_TRAITS)[number]

/** What the rest of the row says about its companies. */
export type RowContext = { tags: SectorTag[]; area: Codes & Pick<Strike, 'scope'> }

export type Striker = Pick<CompanyWords, 'traits'> & {
  name: string
  operators: Operator[]
  /** A phrase for many companies, with no operator in it. */
  isSectorWide: boolean
}

export const SECTOR_MODES: Record<Sector, Mode[]> = {
  rail: ['train'],
  local: LOCAL_MODES,
  air: ['flight'],
  sea: ['ferry'],
  taxi: ['taxi'],
}

export const is = (company: Striker, ...traits: Trait[]): boolean => intersects(company.traits, traits)

export const sectorsAmong = (items: (SectorTag | Trait)[]): Sector[] =>
  SECTOR_TRAITS.filter((sector) => items.includes(sector))

const isOffLand = (tags: SectorTag[]) => sectorsAmong(tags).length > 0 && !intersects(tags, ['rail', 'local'])

/** A name counts only in its own sector: SEA is no bus company, and the railway group's ferries no railway. */
function isInSector(operator: Operator, tags: SectorTag[], traits: Trait[]): boolean {
  if (tags.includes('unknown') && sectorsAmong(tags).length === 0) return true
  if (AIR_OPERATORS.includes(operator)) return tags.includes('air')
  // Lake and lagoon boats are filed as local transport.
  if (SEA_OPERATORS.includes(operator)) return tags.includes('sea') || traits.includes('boats')
  return !isOffLand(tags)
}

/** A name that is all there is says more than one among other words: SAS, or Caremar as local transport. */
function operatorsCalled(name: string, tags: SectorTag[]): Operator[] {
  const hasNoSector = sectorsAmong(tags).length === 0
  const flies = hasNoSector || tags.includes('air') ? operatorCalled(name, 'flight') : undefined
  const sails = hasNoSector || intersects(tags, ['sea', 'local']) ? operatorCalled(name, 'ferry') : undefined
  const operator = flies ?? sails
  return operator && !(hasNoSector && operator.role === 'ground') ? [operator] : []
}

export function readCompany(text: string, { tags, area }: RowContext): Striker {
  const { traits, names, isPhrase } = readCompanyWords(text)
  const candidates = names.flatMap((name) => name.candidates)
  const named = operatorsAmong(candidates, area).filter((operator) => isInSector(operator, tags, traits))
  const operators = named.length > 0 ? named : operatorsCalled(text, tags)
  return {
    name: (isPhrase && operators[0]?.name) || text,
    traits,
    operators,
    isSectorWide: isPhrase && operators.length === 0,
  }
}

/** "Comparto aereo aeroportuale e indotto" is more than the sum of its words. */
const isWholeAirOrSea = (company: Striker) => company.isSectorWide && is(company, 'air', 'sea')

function isFreight(company: Striker, tags: SectorTag[]): boolean {
  if (is(company, 'passengers')) return false
  // Beside a freight firm an operator is a second company. Beside "cargo" it is its own freight arm.
  if (is(company, 'freightFirm')) return company.operators.length === 0
  // A coach firm may well be called "Trasporti e Logistica".
  if (tags.includes('local') && !tags.includes('rail')) return false
  return is(company, 'freight') && !(isWholeAirOrSea(company) && is(company, 'support', 'port'))
}

const isRailContractor = (company: Striker, tags: SectorTag[]) =>
  tags.includes('contractors') &&
  (is(company, 'support') ||
    !(company.isSectorWide || is(company, 'railway') || company.operators.length > 0))

export const concernsPassengers = (company: Striker, tags: SectorTag[]): boolean =>
  !isFreight(company, tags) && !isRailContractor(company, tags)

/** A coach or a ferry may be named after the airport or the port that it serves. */
const worksAtPort = (company: Striker, tags: SectorTag[]) =>
  is(company, 'port') && isOffLand(tags) && !is(company, 'boats')

/** Whether it only supports those who carry passengers. */
export function isSupport(company: Striker, { tags, area }: RowContext): boolean {
  if (isWholeAirOrSea(company)) return false
  const { operators } = company
  if (operators.length > 0 && operators.every(({ role }) => role === 'ground')) return true
  // Air traffic control is named with its airport, and one name may hold an airline and its handler.
  if (operators.some(({ role }) => role === 'airControl' || role === 'ground')) return false
  if (is(company, 'support')) return true
  if (operators.length > 0) return false
  if (tags.includes('guards') || worksAtPort(company, tags)) return true
  const isLocalAirFirm = sectorsAmong(tags).join() === 'air' && area.scope !== 'national'
  return isLocalAirFirm && !company.isSectorWide && !is(company, 'airline')
}

function operatorModes({ operators }: Striker, tags: SectorTag[]): Mode[] {
  const own = operators.flatMap((operator) => operator.modes)
  if (isOffLand(tags)) return common(own, ['flight', 'ferry'])
  // A local operator that is tagged as a railway alone strikes on its rails.
  const isOnRails = tags.includes('rail') && !tags.includes('local') && intersects(own, LOCAL_MODES)
  return isOnRails ? ['train', ...common<Mode>(own, ['metro'])] : own
}

/** Rail strikes carry the local tag too. Only beside air or sea does it mean buses. */
function taggedSectors(tags: SectorTag[]): Sector[] {
  const sectors = sectorsAmong(tags)
  const isRailAlone = tags.includes('rail') && !intersects(tags, ['air', 'sea'])
  return isRailAlone ? sectors.filter((sector) => sector !== 'local') : sectors
}

function localFirmModes(company: Striker): Mode[] {
  const trains: Mode[] = is(company, 'railway', 'rail') ? ['train'] : []
  const boats: Mode[] = is(company, 'boats') ? ['ferry'] : []
  return [...trains, ...boats, 'bus', 'tram']
}

export function modesStruck(company: Striker, tags: SectorTag[]): Mode[] {
  if (company.operators.length > 0) return operatorModes(company, tags)
  if (!company.isSectorWide) {
    return taggedSectors(tags).flatMap((sector) =>
      sector === 'local' ? localFirmModes(company) : SECTOR_MODES[sector],
    )
  }
  // A phrase can add to the tags. One for the railways overrules them, since they also list its freight and buses.
  const named = sectorsAmong(is(company, 'railway') ? [...company.traits, 'rail'] : company.traits)
  const sectors = named.includes('rail') ? named : unique([...taggedSectors(tags), ...named])
  return sectors.flatMap((sector) => SECTOR_MODES[sector])
}
