// The words that people type around a place's name, in the five languages.
export const LINKING_WORDS =
  'di d de del dell della dello dei degli delle e ed nell sull sul al in il lo la l le les du des of the von am der'

export const AIRPORT = 'aeroporto airport aéroport Flughafen аеропорт'

export const LAKE = 'lago lake lac See озеро'

/** They leave any place what it is. */
export const NEUTRAL_WORDS = `Italia Italy Italie Italien Італія IT
  stazione station gare Bahnhof Hauptbahnhof Hbf вокзал станція train railway rail ferroviaria FS AV bus
  autostazione автовокзал terminal international centrale central центральний centro centre center Zentrum
  центр storico Altstadt downtown old main city town città ville Stadt місто comune provincia province Provinz
  провінція regione region регіон area metro`

/** They do so only for a well-known place: Isola Rossa is not the village of Rossa. */
export const FEATURE_WORDS = `${LAKE} porto port harbour harbor Hafen порт ferry Fährhafen cruise crociere
  marittima marina lido isola isole island islands isle île îles Insel Inseln острів острови mount mt monte mont
  volcano volcan Vulkan вулкан гора scavi ruins ruines Ruinen scalo terme duomo cathedral cathédrale Dom собор
  golfo gulf golfe Golf bay baie затока parco nazionale national park parc Nationalpark`

/** Each is one village's or airport's whole name, but most who type it mean another place. */
export const COMMON_NAMES = `Sant'Angelo, San Giusto, Sant'Anna, Sant'Egidio, Sant'Eufemia, Villafranca, Miramare,
  San Paolo, San Lorenzo, San Vito, San Leonardo, San Basilio, Santa Marina, Sant'Elena, Castelnuovo, Monti,
  Lago, Ponte, Porte, Rio, Scala, Ottaviano, None`
