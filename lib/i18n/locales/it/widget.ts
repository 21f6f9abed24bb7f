export const widget = {
  widget: {
    openApp: 'Apri l’app per controllare gli scioperi',
    trip: 'Uno sciopero riguarda un tuo viaggio',
    tripMaybe: 'Uno sciopero può riguardare un tuo viaggio',
    tripEnded: 'Lo sciopero che riguardava un tuo viaggio è finito',
  },
}
