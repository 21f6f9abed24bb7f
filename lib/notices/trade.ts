import { common, intersects, unique } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import type { Codes } from '@/lib/strikes/area'
import { LOCAL_MODES, MODES, type Mode, type Strike } from '@/lib/strikes/model'
import { readCompany, type Company, type Trait } from './companies'
import { fold } from './names'

/** Who strikes, from a row's sector tags and company field. */
export type Trade = Pick<
  Strike,
  | 'sector'
  | 'modes'
  | 'operatorIds'
  | 'companies'
  | 'namesOtherCompany'
  | 'sectorWide'
  | 'mainline'
  | 'indirect'
>

const TAGS = {
  rail: /trasporto ferroviario/,
  local: /trasporto pubblico locale|\btpl\b/,
  air: /trasporto aereo/,
  sea: /trasporto marittimo/,
  taxi: /\btaxi\b/,
  general: /\bgenerale\b/,
  multi: /plurisettoriale/,
  transport: /plurisettoriale trasporti/,
  contractors: /appalti ferroviari/,
  guards: /vigilanza|pulizie/,
}
type Tag = keyof typeof TAGS

const tagsOf = memoByKey((sectors: string): Tag[] => {
  const text = fold(sectors).replace(/\s+/g, ' ')
  return (Object.keys(TAGS) as Tag[]).filter((tag) => TAGS[tag].test(text))
})

const SECTOR_TAGS: Tag[] = ['rail', 'local', 'air', 'sea', 'taxi']

/** A quick test that spares the rows of other trades any further reading. */
export const mayConcernPassengers = memoByKey((sectors: string): boolean =>
  intersects(tagsOf(sectors), [...SECTOR_TAGS, 'general', 'multi']),
)

const GENERAL: Trade = {
  sector: 'general',
  modes: [...MODES],
  operatorIds: [],
  companies: [],
  namesOtherCompany: false,
  sectorWide: true,
  mainline: true,
  indirect: false,
}

const is = (company: Company, trait: Trait) => company.traits.includes(trait)

const isWholeAirOrSea = (company: Company) =>
  company.isPhrase && (is(company, 'aviation') || is(company, 'maritime'))

function carriesPassengers(company: Company, tags: Tag[]): boolean {
  // A coach firm may well be called "Autostradale" or "Trasporti e Logistica".
  const isLocal = tags.includes('local') && !tags.includes('rail')
  if (is(company, 'freight') && !is(company, 'passengers') && !isLocal) return false
  if (!tags.includes('contractors')) return true
  return !is(company, 'support') && (is(company, 'railway') || company.operators.length > 0)
}

function modesOf(company: Company, tags: Tag[]): Mode[] {
  if (company.operators.length > 0) {
    const own = company.operators.flatMap((operator) => operator.modes)
    // A local operator that is tagged as a railway alone strikes on its rails.
    return tags.includes('rail') && !tags.includes('local') ? ['train', ...common<Mode>(own, ['metro'])] : own
  }
  if (company.isPhrase && is(company, 'railway')) return ['train']
  const modes: Mode[] = []
  if (tags.includes('rail')) modes.push('train')
  // Rail strikes carry the local tag too. Only beside air or sea does it mean buses.
  if (tags.includes('local') && (!tags.includes('rail') || intersects(tags, ['air', 'sea']))) {
    if (is(company, 'railway')) modes.push('train')
    if (is(company, 'boats')) modes.push('ferry')
    modes.push(...(company.isPhrase ? LOCAL_MODES : (['bus', 'tram'] as const)))
  }
  if (tags.includes('air')) modes.push('flight')
  if (tags.includes('sea')) modes.push('ferry')
  if (tags.includes('taxi')) modes.push('taxi')
  return modes
}

function isIndirect(company: Company, tags: Tag[]): boolean {
  if (isWholeAirOrSea(company)) return false
  if (is(company, 'support')) return true
  if (company.operators.length > 0) return false
  if (tags.includes('guards')) return true
  // Airlines are few and well known; the other firms of the sector work on the ground.
  return tags.includes('air') && (company.isPhrase ? is(company, 'airport') : !is(company, 'airline'))
}

function isGeneral(whole: Company, tags: Tag[]): boolean {
  if (!intersects(tags, ['general', 'multi'])) return false
  if (whole.isEveryone) return true
  if (is(whole, 'railway') || whole.operators.length > 0) return false
  if (intersects(tags, SECTOR_TAGS)) return false
  if (
    whole.isPhrase &&
    carriesPassengers(whole, tags) &&
    (is(whole, 'transport') || tags.includes('transport'))
  )
    return true
  return tags.includes('general') && !is(whole, 'otherTrade')
}

/** Null for a strike that carries no passengers. */
export function readTrade(sectors: string, companyField: string, area: Codes): Trade | null {
  const tags = tagsOf(sectors)
  // The operator table is of land transport, so a ferry company of the railway group is no railway.
  const isOffLand = intersects(tags, ['air', 'sea', 'taxi']) && !intersects(tags, ['rail', 'local'])
  const read = (name: string) =>
    isOffLand ? { ...readCompany(name, area), operators: [] } : readCompany(name, area)
  const whole = read(companyField)
  const listed = companyField.includes(',')
    ? companyField
        .split(',')
        .filter((name) => name.trim())
        .map(read)
    : [whole]
  if (isGeneral(whole, tags)) return GENERAL

  // A phrase can hold commas of its own: "comparto aereo, aeroportuale e indotto".
  const isOnePhrase = listed[0]?.isPhrase && whole.operators.length === 0
  const companies = (isOnePhrase ? [whole] : listed).filter((company) => carriesPassengers(company, tags))
  const direct = companies.filter((company) => !isIndirect(company, tags))
  const striking = direct.length > 0 ? direct : companies
  const modes = unique(striking.flatMap((company) => modesOf(company, tags)))
  if (modes.length === 0) return null

  const operators = unique(direct.flatMap((company) => company.operators))
  const sectorWide = striking.some((company) => company.isPhrase && company.operators.length === 0)
  const localOnly = operators.length > 0 && operators.every((operator) => !operator.mainline)
  return {
    sector: sectorWide && modes.includes('flight') && modes.includes('train') ? 'general' : modes[0]!,
    modes,
    operatorIds: operators.map((operator) => operator.id),
    companies: striking.flatMap(({ name, isPhrase, operators: [operator] }) =>
      isPhrase && !operator ? [] : { name, operatorId: operator?.id ?? null },
    ),
    namesOtherCompany: striking.some((company) => company.operators.length === 0),
    sectorWide,
    mainline:
      operators.some((operator) => operator.mainline) ||
      (!localOnly && (tags.includes('rail') || (sectorWide && is(whole, 'railway')))),
    indirect: direct.length === 0,
  }
}
