// A record's `categoria` says in one breath who strikes, for which company, and where.
import type { Airport } from '@/constants/airports'
import { PROVINCES, REGION_NAMES, type RegionCode } from '@/constants/regions'
import { intersects, unique } from '@/lib/lists'
import { readCompanyWords } from '@/lib/notices/companyWords'
import { nameWords } from '@/lib/notices/names'
import { longestPhrase } from '@/lib/notices/phrases'
import { readArea, type RegionOrProvince } from '@/lib/notices/places'
import { placePhrases } from '@/lib/notices/text/words/lexicon'
import { holdsArea } from '@/lib/strikes/area'

const anyOf = (words: string) => `(?:${words.trim().split(/,\s*/).join('|')})`

const FIRM =
  /\bSOCC?\b\.?\s*|\bSOCIET[AÀ]'? (?!E |DI HANDLING|CHE |DEL |ASSOCIATE)(?:DI NAVIGAZIONE )?|\b(?=GRUPPO )/
const SECTOR =
  /\b(?:AZIENDE|IMPRESE|SOCIET[AÀ]|COMPAGNIE|COMPART[OI]|SETTOR[EI]|SISTEMA|TRASPORTO|TPL|TAXI|PORTI)\b/

/** With no word that opens the company, it starts after these. */
const STAFF = new RegExp(
  `^(?:${anyOf(`PE\\w?SONALE?, PERS, LAVORAT\\w+, DIPENDENT[EI], ADDETT[OI], OPERAT\\w+, PILOTI, ASSISTENTI, VOLO, TERRA,
    NAVIGANTE, TECNICO, CABINA, MARITTIM[OI], VIAGGIANTE, MOBILE, MACCHINA, MACCHINISTI, BORDO, EQUIPAGGI, AUTISTI,
    ESERCIZIO, TUTTO, IL, DI, DEL, DELL[AE'], DEI, DALL[AE], AL, ED?`)}\\b[\\s.,']*)+`,
)

const AREA = `REGION[EI], PROVINC\\w+, BACIN[OI], COMUN[EI], TERRITORIO, CITT[AÀ]'?`

/** The first of these after a company's first word ends its name. */
const AFTER_NAME = new RegExp(
  `\\s*-?\\s${anyOf(`DEL, DELL[AOE'], DEI, DEGLI, IN, NELL?[AEI']?, AL, ALLA, A, VARI, E PERSONALE`)}?\\s?` +
    `${anyOf(`${AREA}, AREA, COMPRENSORIO, DIPARTIMENTO, UNIT[AÀ]'?, SED[EI], BAS[EI], SCAL[OI], PRESSO, OPERANT[EI],
      AEROPORT[OI](?= \\w), APT, ACC, DIREZIONE, DIR, DIVISIONE, DIV, D[BOPRT][A-Z]?[CHIRT]?, DBRSI, COA\\w*, OMC\\w*, IMC, IMPIANT[OI],
      DEPOSIT[OI], RIMESS[AE], REPARTO, STRUTTURA, SALA, SETTORE, COMPARTO, LINE[AE](?= \\S*\\d| METRO| [A-C]\\b| VESUV| FLEGR), SERVIZIO, ADDETT[OI], IMPIEGAT[OI], APPARTENENTE, APPALTO,
      MANUTENZIONE, INFRASTRUTTUR[AE], PRODUZIONE, CIRCOLAZIONE, VENDITA, EQUIPAGGI, PERSONALE`)}(?![\\wÀ])| - GRUPPO`,
)
const AFTER_SECTOR = new RegExp(
  `\\s(?:DELL[AE] |NELL[AE] )?${anyOf(`${AREA}, SU GOMMA, EXTRAURBANO`)}(?![\\wÀ])|\\s?\\(`,
)

const EXCLUSION = /[\s(*,-]*\b(?:CON |AD? )?(?:ESCLUS|ECCE[TZ]|TRANNE)/

function cutAt(text: string, pattern: RegExp): [string, string] {
  const at = text.search(pattern)
  return at < 0 ? [text, ''] : [text.slice(0, at), text.slice(at)]
}

const knownNames = (text: string) => readCompanyWords(text).names.length

/** "ATAC DI ROMA" ends before its town. "AEROPORTI DI ROMA" and "STP DI TERRA D'OTRANTO" do not. */
function cutAtTown(name: string): [string, string] {
  const town = [...name.matchAll(/ DI (?=(.+?)(?: ?[,(/]| ED? | - | AIRPORT|$))/g)].find(
    ({ 1: place, index }) =>
      (!readArea(place!).unplaced || /\([A-Z]{2,3}\)$/.test(name)) &&
      knownNames(name.slice(0, index)) >= knownNames(name),
  )
  return town ? [name.slice(0, town.index), name.slice(town.index)] : [name, '']
}

export type Categoria = {
  company: string
  /** The words about staff before the company. */
  staff: string
  /** What follows the company: its units, lines and places. */
  rest: string
  exclusion: string
}

export function splitCategoria(published: string): Categoria {
  const [text, exclusion] = cutAt(published.toUpperCase().replace(/’/g, "'"), EXCLUSION)
  const firm = FIRM.exec(text)
  const sectorAt = text.search(SECTOR)
  // "AZIENDE TPL … SOC. ROSSI" is the sector still, where "SETTORE FUNICOLARI SOC. ANM" is one firm.
  const isFirm = firm !== null && !/\b(?:AZIENDE|IMPRESE)\b(?! GRUPPO)/.test(text.slice(0, firm.index))
  const staffEnd = isFirm ? firm.index : (STAFF.exec(text)?.[0].length ?? 0)
  const after = text.slice(staffEnd + (isFirm ? firm[0].length : 0))
  const isSector = !isFirm && sectorAt >= 0 && sectorAt <= staffEnd + 'SERVIZIO '.length
  const [name, units] = cutAt(after, isSector ? AFTER_SECTOR : AFTER_NAME)
  const [company, town] = cutAtTown(name)
  return {
    company: company.replace(/[\s,*]+$/, ''),
    staff: text.slice(0, staffEnd),
    rest: town + units,
    exclusion,
  }
}

const areaName = ({ regionCode, provinceCode }: RegionOrProvince) =>
  provinceCode ? PROVINCES[provinceCode]!.name : REGION_NAMES[regionCode as RegionCode]

/** The calendar files an airport under its own name where that is a place, and else under its province. */
const airportName = ({ names: [name], provinceCode }: Airport) =>
  readArea(name!).provinceCodes.join() === provinceCode ? name! : PROVINCES[provinceCode]!.name

function placesIn(text: string, isByAir: boolean): string[] {
  const words = nameWords(text)
  const names = []
  for (let at = 0; at < words.length;) {
    const found = longestPhrase(placePhrases(), words, at)
    const { place, airports } = found?.value ?? {}
    if (place) names.push(areaName(place))
    else if (isByAir && airports) names.push(...airports.map(airportName))
    at = found?.end ?? at + 1
  }
  return unique(names).map((name) => name.toUpperCase())
}

const LIST = /(?:PROVINC|BACIN|COMUN)\w+ DI (.+)/
const TOWN_OR_LIST = /^(?: DI|.*?(?:PROVINC|BACIN|COMUN)\w+ DI) (.+)/

/** The list that ends a text, if all of it is places. */
function listedIn(text: string, opening: RegExp): string[] {
  const list = opening.exec(text)?.[1]?.replace(/\(\w+\)|\bE DELLA BRIANZA/g, '')
  const names = list?.split(/,|\/| ED? /).map((name) => name.trim()) ?? []
  return names.some((name) => readArea(name).unplaced) ? [] : names
}

/**
 * A record's area, as the calendar would write it. `filed` is its province or region, or null for "Italia".
 * Only a list that is understood whole makes that smaller, and other places add to it.
 */
export function areaOf(who: Categoria, filed: string | null, isByAir: boolean): string {
  let named = placesIn(`${who.staff} ${who.rest}`, isByAir)
  // "GH PALERMO" is there, but "AIR DOLOMITI" flies everywhere.
  if (named.length === 0 && (isByAir || !filed) && !/\bAIR\b/.test(who.company))
    named = placesIn(who.company, isByAir)
  if (!filed) return named.join() || 'NAZIONALE'
  const area = readArea(filed)
  // The town of a known company, or of one that is filed under a region, may be only that of its head office.
  const isLocalFirm = area.scope !== 'regional' && knownNames(who.company) === 0
  const listed = isByAir ? named : listedIn(who.rest, isLocalFirm ? TOWN_OR_LIST : LIST)
  const listedArea = readArea(listed.join())
  if (intersects(listedArea.regionCodes, area.regionCodes))
    return (area.scope === 'regional' || holdsArea(listedArea, area) ? listed : [filed, ...listed]).join()
  const namesRegions = /\bREGION|UNIT\S+ PRODUTTIVE/.test(who.rest)
  return unique([
    filed,
    ...named.filter((name) => namesRegions || readArea(name).scope !== 'regional'),
  ]).join()
}

const MOVES_NO_VEHICLE =
  /VENDITA|ASSISTENZA|CUSTOMER|BIGLIETTER|CALL CENTER|OFFICIN|\b[IO]MC|MANUTENZIONE|AMMINISTRATIV|UFFICI|PULIZI|RISTORAZIONE|VERIFICATORI|SOSTA|SALA BLU/
const MOVES_VEHICLES =
  /MACCHIN|BORDO|EQUIPAGG|VIAGGIANT|MOBILE|ESERCIZIO|CIRCOLAZ|CONDOTTA|INFRASTRUTT|SEGNAL|CONTROL|ARMAMENTO|LINEA/

const FIRST_PLACE =
  /\s(?:DELLA |DE[IL] )?(?:REGION[EI]|PROVINC|COMUN[EI]|TERRITORIO|BACIN[OI] DI|AEROPORT[OI]|OPERANT|PRESSO)/

/** The words that confine the strike to some staff, depots or lines, less the places that the area already has. */
export const limitOf = ({ staff, rest }: Categoria): string =>
  `${staff.replace(/^\S*SONALE?\b|^LAVORATORI|\bDIPENDENT[EI]\b|\b(?:DELL[AE]|DEL|DALL[AE]) $/g, '')}${cutAt(rest.replace(/^ DI [^(]+\(\w+\)/, ''), FIRST_PLACE)[0]}`
    .replace(/ DI ([\w']+)(?= |$)/g, (words, name: string) => (placesIn(name, false).length > 0 ? '' : words))
    .replace(/^[\s-]+|[\s-]+$|\s(?=\s)/g, '')

/** Whether every group that is named sells, assists, cleans or repairs. */
export function movesNoVehicle(who: Categoria): boolean {
  // The division and the places that follow a group are not more groups.
  const [groups] = cutAt(limitOf(who), /\s(?:DIREZIONE|DIV|DIR|SED[EI])\b/)
  return (
    !MOVES_VEHICLES.test(who.staff + who.rest) &&
    groups.split(/,|\/| ED? /).every((group) => MOVES_NO_VEHICLE.test(group))
  )
}
