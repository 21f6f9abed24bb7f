export const advice = {
  whatToDo: {
    title: 'Che cosa fare',
    dated: 'Fonte: {{date}}',
  },
  adviceTopic: {
    regionalTrains: 'Treni regionali',
    longDistanceTrains: 'Treni a lunga percorrenza',
    localTransport: 'Trasporto locale',
    flights: 'Voli',
    ferries: 'Traghetti e battelli',
    taxis: 'Taxi',
    airportLinks: 'Raggiungere l’aeroporto',
  },
  adviceHint: {
    regionalTrains: 'Fasce ed elenchi dei treni garantiti',
    longDistanceTrains: 'Treni garantiti e rimborsi',
    localTransport: 'Come funzionano le fasce di garanzia',
    flights: 'Voli garantiti e rimborsi',
    ferries: 'Le corse che restano',
    taxis: 'Chi viene comunque servito',
    airportLinks: 'Quali scioperi fermano i collegamenti',
  },
  adviceLink: {
    trains: 'Treni garantiti',
    flights: 'Voli garantiti',
    rights: 'Regole sui rimborsi',
    notices: 'Avvisi di sciopero',
  },
  advice: {
    regionalWindows:
      'Sulla rete nazionale, i treni regionali nell’elenco dei garantiti circolano nelle fasce {{hours}} da lunedì a sabato. Nei festivi le fasce sono {{holidayHours}}.',
    trenitaliaRegionalList: 'Trenitalia ha un elenco per ogni regione. Controlla che ci sia il tuo treno.',
    trenordList: 'In Lombardia vale l’elenco di Trenord, che può cambiare da uno sciopero all’altro.',
    regionalUnderWay:
      'Un treno Trenitalia già in viaggio di norma arriva a destinazione se può farlo entro un’ora dall’inizio dello sciopero. Altrimenti può fermarsi prima.',
    beforeAndAfter: 'Sono possibili disagi poco prima dello sciopero e dopo la sua fine.',
    trenitaliaRegionalRefund:
      'Rinunci al viaggio? Trenitalia rimborsa il biglietto regionale se lo chiedi entro la mezzanotte della vigilia. Oppure puoi cambiare treno.',
    trenordRefund: 'Con Trenord hai 30 giorni dallo sciopero per chiedere il rimborso.',
    frecceList:
      'Le fasce dei regionali non valgono per Frecce e Intercity. Cerca il numero del treno nella Tabella A di Trenitalia, aggiornata a giugno e dicembre.',
    italoList: 'A ogni sciopero del suo personale, Italo pubblica i treni garantiti sulla home page.',
    frecceUnderWay:
      'Un treno Trenitalia non garantito può fermarsi prima se arriverebbe oltre un’ora dopo l’inizio dello sciopero.',
    frecceRefund:
      'Dalla proclamazione fino alla partenza, Trenitalia rimborsa i biglietti di Frecce e Intercity, o li sposta su un treno simile con posti liberi.',
    italoRefund:
      'Per Italo «non garantito» non significa cancellato. Usa per tempo le opzioni del suo avviso di sciopero.',
    railCancellation:
      'Se una cancellazione ti farebbe arrivare con oltre un’ora di ritardo, scegli tra rimborso e altro viaggio senza costi. Senza proposte entro 100 minuti, puoi prendere un altro treno o un pullman e chiedere le spese ragionevoli.',
    railDelay:
      'Un’ora di ritardo può valere il 25% del biglietto, due ore il 50%, anche se sciopera l’impresa stessa. Non se hai avuto il rimborso o l’avviso prima dell’acquisto.',
    localWindows:
      'Se lo sciopero dura tutto il giorno, ogni azienda ha le sue fasce garantite, circa sei ore in tutto. Per uno più breve valgono gli orari dell’avviso.',
    lastDepartures:
      'Parti ben prima della fine della fascia. Alcune aziende completano le corse iniziate; a Bologna l’ultimo bus garantito parte 15 minuti prima.',
    noWindows:
      'Di rado uno sciopero nazionale sostituisce le solite fasce con un elenco di corse. Fa fede l’avviso dell’azienda.',
    flightWindows:
      'Le partenze previste nelle fasce {{hours}} devono essere effettuate, charter compresi. Così anche gli arrivi internazionali fino a mezz’ora dopo.',
    flightList:
      'Per ogni sciopero l’ENAC indica gli altri voli garantiti. Se il tuo non c’è può comunque partire: chiedi alla compagnia.',
    flightUnderWay:
      'Un volo nazionale già in aria prosegue, e uno in ritardo che doveva partire prima dello sciopero parte comunque.',
    islandFlights:
      'Fuori dalle fasce sono tutelati solo alcuni voli per le isole, soprattutto le rotte con un solo volo al giorno.',
    intercontinental:
      'Se scioperano i controllori, sono tutelati tutti gli arrivi intercontinentali e metà delle partenze intercontinentali.',
    groundStaff:
      'Se sciopera il personale aeroportuale, fuori dalle fasce va comunque assistito un volo su cinque.',
    flightRefund:
      'Se la compagnia cancella, ti deve a tua scelta il rimborso o un altro volo, oltre a pasti ed eventuale albergo nell’attesa.',
    flightCompensation:
      'Un indennizzo può spettare se sciopera la compagnia stessa, di solito no se scioperano controllori o personale aeroportuale. Nel 2026 le regole UE erano in revisione: verifica quelle attuali.',
    islandSailings:
      'Le compagnie mantengono le corse essenziali per le isole e le indicano prima dello sciopero.',
    siremar: 'Per ogni arcipelago siciliano resta di norma almeno una nave Siremar.',
    strait:
      'Negli scioperi passati Caronte & Tourist ha mantenuto corse ridotte tra Messina e Villa San Giovanni.',
    vaporetti: 'A Venezia i vaporetti non hanno fasce, ma collegamenti minimi, elencati nell’avviso di ACTV.',
    ferryRefund:
      'Corsa cancellata o in partenza con oltre 90 minuti di ritardo? Scegli tra rimborso e altra traversata, con ristoro e, se serve, fino a tre notti d’albergo entro 80 euro l’una.',
    taxiRides: 'Negli scioperi passati i taxi hanno continuato a servire anziani, disabili e malati.',
    MXP: 'Malpensa: di solito Trenord sostituisce i Malpensa Express cancellati con bus diretti da Milano Cadorna (via Paleocapa 1) e Stabio.',
    FCO: 'Fiumicino: uno sciopero dei treni può fermare il Leonardo Express. Leggi l’avviso di Trenitalia e tieni di riserva un pullman o un taxi.',
    CIA: 'Ciampino: l’Airlink è treno più bus, e lo sciopero dell’uno o dell’altro può fermarlo. Da Termini partono pullman privati.',
    BLQ: 'Bologna: se sciopera TPER, il Marconi Express può fermarsi tutto il giorno. Le fasce dei bus non lo coprono.',
    TRN: 'Torino: il treno per l’aeroporto segue gli scioperi ferroviari, non quelli di GTT. Ci sono i pullman di Arriva e Flibco.',
    PMO: 'Palermo: il treno per l’aeroporto segue gli scioperi ferroviari. Il pullman Prestia e Comandè non dipende da AMAT.',
    CTA: 'Catania: gli scioperi di AMTS riguardano anche l’Alibus.',
    BRI: 'Bari: l’aeroporto è servito da tre aziende. Il treno è di Ferrotramviaria, il bus 16 di AMTAB, la navetta di Tempesta.',
  },
  share: {
    text: 'Condividi',
    event: 'Aggiungi al calendario',
    copied: 'Copiato. Incollalo in un messaggio.',
    downloaded: 'Apri il file scaricato per aggiungerlo al calendario.',
    shareFailed: 'Condivisione non riuscita. Puoi copiare il testo da qui.',
    calendarFailed: 'Impossibile aprire il calendario. Puoi copiare i dettagli da qui.',
  },
}
