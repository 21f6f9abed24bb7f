export const advice = {
  whatToDo: {
    title: 'What to do',
    dated: 'Source dated {{date}}',
  },
  adviceTopic: {
    regionalTrains: 'Regional trains',
    longDistanceTrains: 'Long-distance trains',
    localTransport: 'Local transport',
    flights: 'Flights',
    ferries: 'Ferries and boats',
    taxis: 'Taxis',
    airportLinks: 'Getting to the airport',
  },
  adviceHint: {
    regionalTrains: 'Guaranteed hours and lists of trains',
    longDistanceTrains: 'Guaranteed trains and refunds',
    localTransport: 'How guaranteed hours work',
    flights: 'Guaranteed flights and refunds',
    ferries: 'What still sails',
    taxis: 'Who is still carried',
    airportLinks: 'Which strikes stop which links',
  },
  adviceLink: {
    trains: 'Guaranteed trains',
    flights: 'Guaranteed flights',
    rights: 'Refund rules',
    notices: 'Strike notices',
  },
  advice: {
    regionalWindows:
      'On the national network, regional trains on the guaranteed list run {{hours}} from Monday to Saturday. On Sundays and holidays the hours are {{holidayHours}}.',
    trenitaliaRegionalList: 'Trenitalia keeps a list for each region. Check that your train is on it.',
    trenordList: 'In Lombardy, go by Trenord’s list. It may differ from one strike to the next.',
    regionalUnderWay:
      'Already on a Trenitalia train? It normally goes to its last stop if that takes under an hour from the start of the strike. If not, it may end early.',
    beforeAndAfter: 'Allow for disruption a little before the strike, and after it.',
    trenitaliaRegionalRefund:
      'Not travelling? Trenitalia refunds a regional ticket if you ask by midnight on the eve of the strike. Or you can switch trains.',
    trenordRefund: 'With Trenord, you have 30 days from the strike to ask for a refund.',
    frecceList:
      'The regional hours do not cover Frecce or Intercity trains. Find your train’s number in Table A on Trenitalia’s Italian page, which is renewed in June and December.',
    italoList: 'Whenever its own staff strike, Italo’s home page lists the guaranteed trains.',
    frecceUnderWay:
      'An unlisted Trenitalia train may stop short if it would arrive over an hour into the strike.',
    frecceRefund:
      'From the day a strike is called until your train leaves, Trenitalia refunds Frecce and Intercity tickets, or rebooks you on a similar train that has seats.',
    italoRefund:
      'For Italo, “not guaranteed” does not mean cancelled. Act early on the choices in its strike notice.',
    railCancellation:
      'When a cancellation would delay you by over an hour, you may have your money back or another journey at no extra cost. With no offer after 100 minutes, you may take another train or a coach and claim reasonable costs.',
    railDelay:
      'A delay of one hour can be worth 25% of the fare, and of two hours 50%, in the railway’s own strikes too. Not if you took a refund, or were told before you bought.',
    localWindows:
      'When a strike lasts all day, every operator has guaranteed hours of its own, roughly six in total. For a shorter one, go by the notice.',
    lastDepartures:
      'Set off well before guaranteed hours end. Some operators finish the runs that they have begun; in Bologna the last guaranteed bus goes 15 minutes early.',
    noWindows:
      'A national strike can, rarely, replace the usual hours with a list of runs. What your operator announces is what counts.',
    flightWindows:
      'Departures scheduled for {{hours}} must go ahead, charters too. So must international arrivals up to half an hour after those hours.',
    flightList:
      'Before each strike the aviation authority, ENAC, names the other guaranteed flights. If yours is not there it may still fly, so ask your airline.',
    flightUnderWay:
      'A domestic flight that is airborne at the start carries on, and a late one that was due out before the strike still goes.',
    islandFlights:
      'At other hours only some island flights are protected, mainly routes with one flight a day.',
    intercontinental:
      'When controllers strike, every intercontinental arrival is protected, and half of such departures.',
    groundStaff:
      'When airport staff strike, they must still serve one flight in five outside the guaranteed hours.',
    flightRefund:
      'If your airline cancels, it owes you a refund or another flight, as you choose, and meals and any hotel nights during the wait.',
    flightCompensation:
      'You may be owed compensation for a strike at the airline itself, but usually not for one by controllers or airport staff. The EU rules were under review in 2026: check the current ones.',
    islandSailings:
      'Ferry companies keep essential crossings to the islands, and name them ahead of the strike.',
    siremar: 'Each of Sicily’s island groups normally keeps at least one Siremar ship.',
    strait:
      'In past strikes, Caronte & Tourist still crossed from Messina to Villa San Giovanni, less often.',
    vaporetti:
      'In Venice, vaporetti have a list of minimum links in place of guaranteed hours. It is in ACTV’s notice.',
    ferryRefund:
      'Cancelled, or leaving over 90 minutes late? You may have your money back or another crossing, with refreshments and, if needed, up to three hotel nights of up to 80 euros.',
    taxiRides: 'In past strikes, taxis still carried people who were elderly, disabled or ill.',
    MXP: 'Malpensa: Trenord usually replaces cancelled Malpensa Express trains with direct buses from Milano Cadorna (via Paleocapa 1) and Stabio.',
    FCO: 'Fiumicino: a rail strike can stop the Leonardo Express. Read Trenitalia’s notice, and have a coach or taxi as a fallback.',
    CIA: 'Ciampino: the Airlink needs both a train and a bus, and a strike of either can stop it. There are private coaches from Termini.',
    BLQ: 'Bologna: when TPER strikes, the Marconi Express may not run at all. The buses’ guaranteed hours do not cover it.',
    TRN: 'Turin: rail strikes affect the airport train, and GTT’s do not. Arriva and Flibco have coaches.',
    PMO: 'Palermo: rail strikes affect the airport train. The Prestia e Comandè coach is a separate company from AMAT.',
    CTA: 'Catania: a strike at AMTS is a strike on the Alibus too.',
    BRI: 'Bari: three companies serve the airport. Ferrotramviaria has the train, AMTAB bus 16, and Tempesta a shuttle.',
  },
  share: {
    text: 'Share',
    event: 'Add to calendar',
    copied: 'Copied. Paste it into a message.',
    downloaded: 'Open the downloaded file to add it to your calendar.',
    shareFailed: 'Sharing did not work. You can copy the text from here.',
    calendarFailed: 'The calendar could not be opened. You can copy the details from here.',
  },
}
