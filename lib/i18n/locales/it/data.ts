export const data = {
  data: {
    none: 'Ancora nessun dato — connettiti per caricare gli scioperi',
    loading: 'Caricamento degli scioperi',
    updateFailed: 'Aggiornamento non riuscito — vedi i dati salvati',
    offline: 'Offline',
    lastUpdated: 'Ultimo aggiornamento: {{when}}',
    fresh: 'Dati di oggi',
    age_one: 'Dati di {{count}} giorno fa',
    age_other: 'Dati di {{count}} giorni fa',
    skipped_one: '{{count}} avviso non è leggibile.',
    skipped_other: '{{count}} avvisi non sono leggibili.',
  },
  doubt: {
    cannotCover: 'I dati salvati non coprono oggi. Aggiornali o verifica con l’operatore.',
    notRefreshed: 'I dati non si aggiornano da giorni. Potrebbero mancare nuovi scioperi.',
    sourceStalled: 'La fonte potrebbe non essere aggiornata. Potrebbero mancare nuovi scioperi.',
  },
  fault: {
    network: 'Il calendario non è raggiungibile.',
    timeout: 'Il calendario non ha risposto in tempo.',
    server: 'Il server del calendario ha segnalato un errore.',
    empty: 'Il file scaricato era vuoto.',
    tooLarge: 'Il file superava i 32 MB.',
    notJson: 'Il file era incompleto o non era un calendario.',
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
}
