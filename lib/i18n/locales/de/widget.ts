export const widget = {
  widget: {
    openApp: 'App öffnen, um Streiks zu prüfen',
    trip: 'Ein Streik betrifft eine Ihrer Reisen',
    tripMaybe: 'Ein Streik kann eine Ihrer Reisen betreffen',
    tripEnded: 'Der Streik bei einer Ihrer Reisen ist beendet',
  },
}
