export const advice = {
  whatToDo: {
    title: 'Was tun?',
    dated: 'Quelle vom {{date}}',
  },
  adviceTopic: {
    regionalTrains: 'Regionalzüge',
    longDistanceTrains: 'Fernzüge',
    localTransport: 'Nahverkehr',
    flights: 'Flüge',
    ferries: 'Fähren und Boote',
    taxis: 'Taxis',
    airportLinks: 'Zum Flughafen',
  },
  adviceHint: {
    regionalTrains: 'Garantiezeiten und Zuglisten',
    longDistanceTrains: 'Garantierte Züge und Erstattung',
    localTransport: 'So funktionieren Garantiezeiten',
    flights: 'Garantierte Flüge und Erstattung',
    ferries: 'Was noch fährt',
    taxis: 'Wer noch befördert wird',
    airportLinks: 'Welcher Streik welchen Zubringer trifft',
  },
  adviceLink: {
    trains: 'Garantierte Züge',
    flights: 'Garantierte Flüge',
    rights: 'Erstattungsregeln',
    notices: 'Streikhinweise',
  },
  advice: {
    regionalWindows:
      'Im nationalen Netz fahren Regionalzüge der Garantieliste von Montag bis Samstag {{hours}}. An Sonn- und Feiertagen gilt {{holidayHours}}.',
    trenitaliaRegionalList: 'Trenitalia führt eine Liste je Region. Prüfen Sie, ob Ihr Zug darauf steht.',
    trenordList: 'In der Lombardei gilt die Liste von Trenord. Sie kann bei jedem Streik anders sein.',
    regionalUnderWay:
      'Ein bereits abgefahrener Trenitalia-Zug fährt normalerweise bis zum Ziel, wenn er es binnen einer Stunde nach Streikbeginn erreicht. Sonst kann er früher enden.',
    beforeAndAfter: 'Auch kurz vor dem Streik und danach kann es Störungen geben.',
    trenitaliaRegionalRefund:
      'Sie fahren nicht? Trenitalia erstattet Regionaltickets auf Antrag bis Mitternacht am Vorabend des Streiks. Sie können auch umbuchen.',
    trenordRefund: 'Bei Trenord können Sie die Erstattung bis 30 Tage nach dem Streik beantragen.',
    frecceList:
      'Für Frecce und Intercity gelten die regionalen Zeiten nicht. Suchen Sie die Zugnummer in Tabelle A auf Trenitalias italienischer Seite; sie wechselt im Juni und Dezember.',
    italoList: 'Streikt das eigene Personal, nennt Italo die garantierten Züge auf seiner Startseite.',
    frecceUnderWay:
      'Ein nicht gelisteter Trenitalia-Zug kann vorzeitig enden, wenn er über eine Stunde nach Streikbeginn ankäme.',
    frecceRefund:
      'Von der Streikankündigung bis zur Abfahrt erstattet Trenitalia Frecce- und Intercity-Tickets oder bucht auf einen ähnlichen Zug mit freien Plätzen um.',
    italoRefund:
      'Bei Italo heißt „nicht garantiert“ nicht „gestrichen“. Nutzen Sie früh die Angebote im Streikhinweis.',
    railCancellation:
      'Kämen Sie durch einen Ausfall über eine Stunde später an, wählen Sie Erstattung oder eine andere Fahrt ohne Aufpreis. Ohne Angebot binnen 100 Minuten dürfen Sie einen anderen Zug oder Fernbus nehmen und angemessene Kosten zurückfordern.',
    railDelay:
      'Eine Stunde Verspätung kann 25 % des Fahrpreises bringen, zwei Stunden 50 %, auch bei Streiks der Bahn selbst. Nicht nach einer Erstattung oder einem Hinweis vor dem Kauf.',
    localWindows:
      'Bei ganztägigen Streiks hat jeder Betrieb eigene Garantiezeiten, zusammen etwa sechs Stunden. Bei kürzeren gilt die Ankündigung.',
    lastDepartures:
      'Fahren Sie deutlich vor Ende der Garantiezeit los. Manche Betriebe beenden begonnene Fahrten; in Bologna geht der letzte garantierte Bus 15 Minuten vorher.',
    noWindows:
      'Selten ersetzt ein landesweiter Streik die üblichen Zeiten durch eine Liste von Fahrten. Maßgeblich ist der Hinweis des Betriebs.',
    flightWindows:
      'Für {{hours}} geplante Abflüge müssen stattfinden, auch Charter. Ebenso internationale Ankünfte bis eine halbe Stunde danach.',
    flightList:
      'Zu jedem Streik nennt die Luftfahrtbehörde ENAC weitere garantierte Flüge. Fehlt Ihrer, kann er dennoch stattfinden: Fragen Sie die Airline.',
    flightUnderWay:
      'Ein Inlandsflug in der Luft wird beendet, und ein verspäteter Flug, der vor dem Streik starten sollte, startet noch.',
    islandFlights:
      'Zu anderen Zeiten sind nur manche Inselflüge geschützt, vor allem Strecken mit einem Flug am Tag.',
    intercontinental:
      'Streiken die Fluglotsen, sind alle interkontinentalen Ankünfte und die Hälfte solcher Abflüge geschützt.',
    groundStaff:
      'Streikt das Flughafenpersonal, muss es außerhalb der Garantiezeiten jeden fünften Flug abfertigen.',
    flightRefund:
      'Annulliert die Airline, schuldet sie Ihnen nach Ihrer Wahl Erstattung oder einen anderen Flug, dazu Mahlzeiten und nötige Hotelnächte während des Wartens.',
    flightCompensation:
      'Eine Entschädigung ist bei Streiks der Airline selbst möglich, bei Lotsen oder Flughafenpersonal meist nicht. Die EU-Regeln waren 2026 in Überarbeitung: Prüfen Sie den aktuellen Stand.',
    islandSailings: 'Die Reedereien halten notwendige Inselfahrten aufrecht und nennen sie vor dem Streik.',
    siremar: 'Jede Inselgruppe Siziliens behält normalerweise mindestens ein Siremar-Schiff.',
    strait:
      'Bei früheren Streiks fuhr Caronte & Tourist eingeschränkt zwischen Messina und Villa San Giovanni.',
    vaporetti:
      'In Venedig haben Vaporetti keine Garantiezeiten, sondern Mindestverbindungen. Sie stehen im Hinweis von ACTV.',
    ferryRefund:
      'Ausfall oder Abfahrt über 90 Minuten später? Sie wählen Erstattung oder eine andere Überfahrt, dazu Erfrischungen und wenn nötig bis zu drei Hotelnächte zu je höchstens 80 Euro.',
    taxiRides: 'Bei früheren Streiks beförderten Taxis weiter ältere, behinderte und kranke Menschen.',
    MXP: 'Malpensa: Trenord ersetzt ausgefallene Malpensa-Express-Züge meist durch Direktbusse ab Milano Cadorna (Via Paleocapa 1) und Stabio.',
    FCO: 'Fiumicino: Ein Bahnstreik kann den Leonardo Express stoppen. Lesen Sie Trenitalias Hinweis und planen Sie Bus oder Taxi als Ersatz ein.',
    CIA: 'Ciampino: Der Airlink besteht aus Zug und Bus, beide Streiks können ihn stoppen. Ab Termini fahren private Busse.',
    BLQ: 'Bologna: Streikt TPER, kann der Marconi Express den ganzen Tag stehen. Die Garantiezeiten der Busse gelten für ihn nicht.',
    TRN: 'Turin: Den Flughafenzug treffen Bahnstreiks, nicht die von GTT. Arriva und Flibco fahren Busse.',
    PMO: 'Palermo: Den Flughafenzug treffen Bahnstreiks. Der Bus von Prestia e Comandè gehört nicht zu AMAT.',
    CTA: 'Catania: Ein Streik bei AMTS trifft auch den Alibus.',
    BRI: 'Bari: Drei Firmen fahren zum Flughafen. Ferrotramviaria betreibt den Zug, AMTAB den Bus 16 und Tempesta einen Shuttle.',
  },
  share: {
    text: 'Teilen',
    event: 'Zum Kalender',
    copied: 'Kopiert. Fügen Sie es in eine Nachricht ein.',
    downloaded: 'Öffnen Sie die geladene Datei, um den Termin einzutragen.',
    shareFailed: 'Das Teilen hat nicht geklappt. Sie können den Text hier kopieren.',
    calendarFailed: 'Der Kalender ließ sich nicht öffnen. Sie können die Angaben hier kopieren.',
  },
}
