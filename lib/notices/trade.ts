// Who strikes, from a row's sector tags and company field.
import { common, intersects, unique, uniqueBy } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { MODES, type Mode, type Strike } from '@/lib/strikes/model'
import { spellingKey } from '@/lib/strikes/operatorCalled'
import {
  concernsPassengers,
  is,
  isSupport,
  modesStruck,
  readCompany,
  SECTOR_MODES,
  sectorsAmong,
  type Striker,
  type RowContext,
  type SectorTag,
} from './companies'
import { splitCompanies } from './companyField'
import { NAMED_GROUP, OTHER_SECTOR_TAGS, PARTNERS, SECTOR_TAGS } from './companyVocabulary'
import { SECTOR_TRAITS, type Trait } from './companyWords'
import { fold } from './names'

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
> & {
  /** Only railways strike, so "local transport" in the text is some of their trains. */
  isRailway: boolean
  /** Its companies name no transport, so it stops only the types that its text puts on strike. */
  needsText?: true
}

function tagsOfSector(sector: string): SectorTag[] {
  const text = fold(sector).replace(/\s+/g, ' ')
  const tags = Object.entries(SECTOR_TAGS).flatMap(([tag, words]) =>
    words.test(text) ? (tag as SectorTag) : [],
  )
  return tags.length > 0 || OTHER_SECTOR_TAGS.test(text) ? tags : ['unknown']
}

const tagsOf = memoByKey((sectors: string): SectorTag[] => unique(sectors.split(',').flatMap(tagsOfSector)))

export const hasTransportTag = (sectors: string): boolean =>
  intersects(tagsOf(sectors), [...SECTOR_TRAITS, 'general', 'multi'])

/** A quick test that spares the rows of other trades any further reading. */
export const mayConcernPassengers = (sectors: string): boolean =>
  hasTransportTag(sectors) || tagsOf(sectors).includes('unknown')

const GENERAL: Trade = {
  sector: 'general',
  modes: [...MODES],
  operatorIds: [],
  companies: [],
  namesOtherCompany: false,
  sectorWide: true,
  mainline: true,
  indirect: false,
  isRailway: false,
}

const OF_NO_TRADE: Trait[] = ['many', 'all', 'private', 'ownership', 'neutral', 'legalForm', 'place', 'name']

/** "Tutte le categorie", "settore privato". With a word that is not known, it takes both to be sure. */
function isEveryone(company: Striker): boolean {
  if (!company.isSectorWide || !company.traits.every((trait) => OF_NO_TRADE.includes(trait))) return false
  return is(company, 'name') ? is(company, 'all') && is(company, 'private') : is(company, 'all', 'private')
}

function isOneTrade(company: Striker): boolean {
  if (company.operators.length > 0 || is(company, 'rail', 'railway')) return true
  // "Tutte le categorie private e le cooperative sociali" names one of many.
  return is(company, 'private')
    ? is(company, 'otherTrade') && !is(company, 'all')
    : is(company, 'otherTrade') || (is(company, 'support') && !is(company, 'all'))
}

function isGeneral(companies: Striker[], tags: SectorTag[]): boolean {
  if (!intersects(tags, ['general', 'multi'])) return false
  if (companies.some(isEveryone)) return true
  if (sectorsAmong(tags).length > 0) return false
  const isAllTransport = (company: Striker) =>
    company.isSectorWide && sectorsAmong(company.traits).length === 0 && is(company, 'transport')
  if (companies.some(isAllTransport)) return true
  const open = companies.filter((company) => !isOneTrade(company))
  if (tags.includes('general')) return open.length > 0
  return tags.includes('transport') && open.some((company) => company.isSectorWide)
}

/** One entry for each company that has a name of its own. */
function listed(companies: Striker[]): Strike['companies'] {
  const hasPhrase = companies.some((company) => company.isSectorWide)
  const entries = companies.flatMap((company): Strike['companies'] => {
    const { name, operators, isSectorWide } = company
    // "… aeroportuale e indotto" goes on with its phrase.
    const isNameless = isSectorWide || (hasPhrase && !is(company, 'name') && is(company, 'support', 'port'))
    if (operators.length === 0) return isNameless ? [] : [{ name, operatorId: null }]
    return operators.map((one) => ({ name: operators.length > 1 ? one.name : name, operatorId: one.id }))
  })
  return uniqueBy(entries, ({ name, operatorId }) => operatorId ?? spellingKey(name))
}

/** An unknown company with the rail tag is taken for part of the national railway. */
function isMainline(striking: Striker[], tags: SectorTag[]): boolean {
  return striking.some(({ operators, isSectorWide, traits }) =>
    operators.length > 0
      ? operators.some((operator) => operator.mainline)
      : tags.includes('rail') || (isSectorWide && intersects(traits, ['rail', 'railway'])),
  )
}

/** "Aziende del settore", tagged both rail and local. */
const mayRunBuses = (company: Striker, tags: SectorTag[]) =>
  tags.includes('local') && company.operators.length === 0 && !is(company, 'rail', 'railway')

/** "Aziende associate Asstra", "tutte le aziende affidatarie del tpl". */
const namesSectorToo = (company: Striker) =>
  common(company.traits, ['many']).length > 1 || (is(company, 'all') && is(company, ...SECTOR_TRAITS))

/** What follows "lavoratori dei porti" only spells out who they are, unless it names a carrier. */
const arePortWorkers = (companies: Striker[], tags: SectorTag[]) =>
  sectorsAmong(tags).join() === 'sea' &&
  is(companies[0]!, 'port') &&
  !is(companies[0]!, 'name') &&
  !companies.some((company) => company.operators.length > 0 || is(company, 'boats', 'sea'))

/** One firm and its partners are not the sector. */
function companiesIn(field: string, setting: RowContext): Striker[] {
  const companies = splitCompanies(field).map((text) => readCompany(text, setting))
  if (arePortWorkers(companies, setting.tags)) return [{ ...companies[0]!, isSectorWide: true }]
  const partners = companies.every(({ isSectorWide }) => isSectorWide) ? NAMED_GROUP : PARTNERS
  return companies.map((company) =>
    company.isSectorWide && partners.test(company.name) && !namesSectorToo(company) && !isEveryone(company)
      ? { ...company, isSectorWide: false }
      : company,
  )
}

/** Null for a strike in which no company carries passengers or serves those who do. */
export function readTrade(sectors: string, companyField: string, area: RowContext['area']): Trade | null {
  const tags = tagsOf(sectors)
  const setting = { tags, area }
  const named = companiesIn(companyField, setting).filter((company) => concernsPassengers(company, tags))
  if (isGeneral(named, tags)) return GENERAL

  const companies = named.filter((company) => modesStruck(company, tags).length > 0)
  const direct = companies.filter((company) => !isSupport(company, setting))
  const striking = direct.length > 0 ? direct : companies
  const modes = unique(striking.flatMap((company) => modesStruck(company, tags)))
  if (modes.length === 0)
    return named.length > 0 && intersects(tags, ['general', 'multi']) ? { ...GENERAL, needsText: true } : null

  const operators = direct.flatMap((company) => company.operators).filter(({ role }) => role !== 'ground')
  const sectorWide = striking.some((company) => company.isSectorWide)
  return {
    sector: sectorWide && modes.includes('flight') && modes.includes('train') ? 'general' : modes[0]!,
    modes,
    operatorIds: unique(operators.map((operator) => operator.id)),
    companies: listed(companies),
    namesOtherCompany: striking.some((company) => company.operators.length === 0),
    sectorWide,
    mainline: isMainline(striking, tags),
    indirect: direct.length === 0,
    isRailway: modes.join() === 'train' && !striking.some((company) => mayRunBuses(company, tags)),
  }
}

/** The companies in a field whose modes are given, so that none of them is judged. */
export function readCompaniesOf(companyField: string, modes: Mode[], area: RowContext['area']) {
  const tags = SECTOR_TRAITS.filter((sector) => intersects(SECTOR_MODES[sector], modes))
  const companies = companiesIn(companyField, { tags, area })
  return { companies: listed(companies), sectorWide: companies.some((company) => company.isSectorWide) }
}
