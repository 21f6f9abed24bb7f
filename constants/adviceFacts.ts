// What a traveller can do about a strike. Each fact's words are under `advice.<id>` in the locales.
import type { Mode } from './modes'
import { FLIGHT_WINDOWS, operatorWithId, SEA_OPERATORS, type UsualWindows } from './operators'
import { GROUND_FIRMS } from './operators/ground'

const TRENITALIA_LISTS = 'https://www.trenitalia.com/it/informazioni/treni-garantiti-incasodisciopero.html'
const TRENITALIA_HELP = 'https://www.trenitalia.com/en/information/in-case-of-strike.html'
const TRENORD_HELP = 'https://www.trenord.it/en/assistance/useful-information/in-case-of-strike-action/'
const ENAC = 'https://www.enac.gov.it/trasporto-aereo/diritto-alla-mobilita/scioperi-nel-trasporto-aereo'
const EU_RIGHTS = 'https://europa.eu/youreurope/citizens/travel/passenger-rights'

export type AdviceLink = { kind: 'trains' | 'flights' | 'rights' | 'notices'; url: string }

type Details = {
  /** The day of its newest source. */
  date: string
  link?: AdviceLink
  /** It is left out when a strike's operators are known, and none of them is one of these. */
  operatorIds?: string[]
  /** The windows that its words quote. */
  windows?: UsualWindows
}

const fact = <Id extends string>(id: Id, date: string, details: Omit<Details, 'date'> = {}) => ({
  id,
  date,
  ...details,
})

const link = (kind: AdviceLink['kind'], url: string): AdviceLink => ({ kind, url })

const regional = ['trenitalia', 'trenord', 'trenitalia-tper']
const longDistance = ['trenitalia', 'italo']
const ships = SEA_OPERATORS.map(({ id }) => id)
const trenitalia = ['trenitalia']

const REGIONAL_TRAINS = [
  fact('regionalWindows', '2026-11-27', {
    operatorIds: regional,
    windows: operatorWithId('trenitalia')?.usualWindows[0],
  }),
  fact('trenitaliaRegionalList', '2026-11-27', {
    operatorIds: ['trenitalia', 'trenitalia-tper'],
    link: link('trains', TRENITALIA_LISTS),
  }),
  fact('trenordList', '2026-11-11', { operatorIds: ['trenord'], link: link('trains', TRENORD_HELP) }),
  fact('regionalUnderWay', '2026-11-11', { operatorIds: trenitalia }),
  fact('beforeAndAfter', '2026-10-10', { operatorIds: regional }),
  fact('trenitaliaRegionalRefund', '2026-10-10', {
    operatorIds: trenitalia,
    link: link('rights', TRENITALIA_HELP),
  }),
  fact('trenordRefund', '2026-10-10', { operatorIds: ['trenord'], link: link('rights', TRENORD_HELP) }),
]

const LONG_DISTANCE_TRAINS = [
  fact('frecceList', '2026-11-11', { operatorIds: trenitalia, link: link('trains', TRENITALIA_LISTS) }),
  fact('italoList', '2026-11-11', {
    operatorIds: ['italo'],
    link: link('trains', 'https://www.italotreno.com/en'),
  }),
  fact('frecceUnderWay', '2026-10-10', { operatorIds: trenitalia }),
  fact('frecceRefund', '2026-10-10', { operatorIds: trenitalia, link: link('rights', TRENITALIA_HELP) }),
  fact('italoRefund', '2026-10-10', {
    operatorIds: ['italo'],
    link: link('rights', 'https://www.italotreno.com/it/termini-condizioni'),
  }),
  fact('railCancellation', '2026-10-10', { operatorIds: longDistance }),
  fact('railDelay', '2026-10-10', {
    operatorIds: longDistance,
    link: link('rights', `${EU_RIGHTS}/rail/index_en.htm`),
  }),
]

const LOCAL_TRANSPORT = [
  fact('localWindows', '2026-11-11'),
  fact('lastDepartures', '2026-11-27'),
  fact('noWindows', '2024-11-07'),
]

const FLIGHTS = [
  fact('flightWindows', '2026-11-11', { windows: FLIGHT_WINDOWS }),
  fact('flightList', '2026-11-27', { link: link('flights', `${ENAC}/voli-garantiti/`) }),
  fact('flightUnderWay', '2024-05-12'),
  fact('islandFlights', '2024-05-12'),
  fact('intercontinental', '2014-10-13', { operatorIds: ['enav'] }),
  fact('groundStaff', '2014-10-13', { operatorIds: GROUND_FIRMS.map(({ id }) => id) }),
  fact('flightRefund', '2026-10-10'),
  fact('flightCompensation', '2026-10-10', { link: link('rights', `${EU_RIGHTS}/air/index_en.htm`) }),
]

const FERRIES = [
  fact('islandSailings', '2025-10-02', { operatorIds: ships }),
  fact('siremar', '2025-10-02', {
    operatorIds: ['siremar'],
    link: link('notices', 'https://www.carontetourist.it'),
  }),
  fact('strait', '2025-10-02', { operatorIds: ['caronte-tourist'] }),
  fact('vaporetti', '2026-11-27', {
    operatorIds: ['actv'],
    link: link('notices', 'https://actv.avmspa.it/en/news'),
  }),
  fact('ferryRefund', '2012-12-18', {
    operatorIds: ships,
    link: link('rights', `${EU_RIGHTS}/ship/index_en.htm`),
  }),
]

const TAXIS = [fact('taxiRides', '2017-03-13')]

/** By airport. Here `operatorIds` are those whose every strike concerns the link. */
export const AIRPORT_LINKS = [
  fact('MXP', '2025-06-16', { operatorIds: ['trenord'], link: link('notices', TRENORD_HELP) }),
  fact('FCO', '2026-10-10', {
    link: link('notices', 'https://www.trenitalia.com/it/informazioni/sciopero.html'),
  }),
  fact('CIA', '2026-11-27'),
  fact('BLQ', '2026-11-27', { operatorIds: ['tper'], link: link('notices', 'https://www.tper.it/news') }),
  fact('TRN', '2026-11-27'),
  fact('PMO', '2026-11-27'),
  fact('CTA', '2026-11-27', { operatorIds: ['amts-catania'] }),
  fact('BRI', '2026-11-27', { operatorIds: ['amtab'] }),
]

const topic = <Id extends string, Fact>(id: Id, modes: Mode[], facts: Fact[]) => ({ id, modes, facts })

export const ADVICE_TOPICS = [
  topic('regionalTrains', ['train'], REGIONAL_TRAINS),
  topic('longDistanceTrains', ['train'], LONG_DISTANCE_TRAINS),
  topic('localTransport', ['metro', 'bus', 'tram'], LOCAL_TRANSPORT),
  topic('flights', ['flight'], FLIGHTS),
  topic('ferries', ['ferry'], FERRIES),
  topic('taxis', ['taxi'], TAXIS),
]

type Topic = (typeof ADVICE_TOPICS)[number]
export type AdviceTopicId = Topic['id'] | 'airportLinks'
export type AdviceFact = Details & { id: (Topic['facts'][number] | (typeof AIRPORT_LINKS)[number])['id'] }
