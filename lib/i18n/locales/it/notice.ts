export const notice = {
  notice: {
    title: 'Avviso ufficiale',
    loading: 'Caricamento dell’avviso',
    failed: 'Impossibile caricare l’avviso.',
  },
  ringing: {
    blocked: 'I promemoria sono attivi, ma non possono suonare finché non consenti le notifiche.',
    late: 'I promemoria possono tardare fino a un’ora se non consenti «Sveglie e promemoria».',
    allowAlarms: 'Consenti le sveglie',
  },
}
