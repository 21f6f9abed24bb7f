export const notice = {
  notice: {
    title: 'Avviso ufficiale',
    loading: 'Caricamento dell’avviso',
    failed: 'Impossibile caricare l’avviso.',
  },
}
