export const data = {
  data: {
    none: 'Ancora nessun dato — connettiti per caricare gli scioperi',
    notLoaded: 'Impossibile caricare gli scioperi',
    loading: 'Caricamento degli scioperi',
    updateFailed: 'Aggiornamento non riuscito — vedi i dati salvati',
    offline: 'Offline',
    lastUpdated: 'Ultimo aggiornamento: {{when}}',
    checkedAt: 'Aggiornato alle {{time}}',
    checkedOn: 'Aggiornato {{date}}',
    checking: 'Verifica…',
    checkFailed: 'L’ultima verifica non è riuscita.',
    skipped_one: '{{count}} avviso non è leggibile.',
    skipped_other: '{{count}} avvisi non sono leggibili.',
  },
  doubt: {
    noCalendar:
      'Il calendario degli scioperi non è stato caricato. Vedi solo l’elenco del ministero, e potrebbero mancare degli scioperi.',
    cannotCover: 'I dati salvati non coprono oggi. Aggiornali o verifica con l’operatore.',
    notRefreshed: 'I dati non si aggiornano da giorni. Potrebbero mancare nuovi scioperi.',
    notSaved: 'L’ultimo aggiornamento potrebbe non essere stato salvato. Connettiti per ricaricarlo.',
    noticesMissing:
      'Alcuni scioperi annunciati sono spariti dalla fonte. Restano visibili, ma potrebbero mancarne altri.',
    unreadNotice:
      'Un avviso per questo giorno non è leggibile. Potrebbe essere uno sciopero: verifica con l’operatore.',
    sourceStalled: 'La fonte potrebbe non essere aggiornata. Potrebbero mancare nuovi scioperi.',
  },
  fault: {
    network: 'Il calendario non è raggiungibile.',
    timeout: 'Il calendario non ha risposto in tempo.',
    server: 'Il server del calendario è occupato o non funziona. Riprova più tardi.',
    busy: 'Il server del calendario ha ricevuto troppe richieste e ha chiesto all’app di aspettare. Riproverà da sola.',
    empty: 'Il file scaricato era vuoto.',
    tooLarge: 'Il file superava i 32 MB.',
    notJson: 'Il file era incompleto o non era un calendario.',
    changedShape: 'Il formato del calendario è cambiato. Potrebbe servire un aggiornamento dell’app.',
    unexpected: 'L’app non è riuscita a leggere il file.',
    invalidRows: 'Troppi avvisi non erano leggibili.',
    invalidRecords: 'Il file conteneva uno sciopero non valido.',
  },
  storage: {
    unreadable: 'Impossibile leggere le impostazioni salvate. Sono intatte: riprova.',
    newer:
      'Le impostazioni provengono da una versione più recente. Aggiorna l’app per conservare le modifiche.',
    damaged: 'Alcune impostazioni erano danneggiate e sono state ripristinate. Controllale.',
    unsaved: 'Impossibile salvare su questo dispositivo. Libera spazio e riprova.',
  },
  files: {
    title: 'Dati su questo dispositivo',
    register: 'Registro degli scioperi del ministero',
    none: 'Non caricato',
    changed: 'Versione vista per la prima volta: {{date}}',
    received: 'Ultima voce: {{date}}',
  },
  privacy: {
    title: 'Privacy',
    kept: 'Niente account, pubblicità o statistiche. Luoghi, mezzi, viaggi e promemoria restano su questo dispositivo e sono esclusi dai backup nel cloud.',
    widget:
      'Il testo del widget può citare le tue linee. Su iOS finisce nei backup di iCloud, e su Android altre app possono leggerlo.',
    contacted:
      'L’app scarica il calendario pubblico e il registro del ministero da GitHub e le mappe da Apple o Google. Come i siti di cui apri i link, vedono il tuo indirizzo IP, ma nessuna delle tue impostazioni.',
  },
}
