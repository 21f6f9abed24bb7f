export const widget = {
  widget: {
    openApp: 'Open the app to check for strikes',
    trip: 'A strike affects one of your trips',
    tripMaybe: 'A strike may affect one of your trips',
    tripEnded: 'A strike on one of your trips has ended',
  },
}
