export const notice = {
  notice: {
    title: 'Avviso ufficiale',
    loading: 'Caricamento dell’avviso',
    failed: 'Impossibile caricare l’avviso.',
  },
  ringing: {
    late: 'I promemoria possono tardare fino a un’ora se non consenti «Sveglie e promemoria».',
    allowAlarms: 'Consenti le sveglie',
  },
}
