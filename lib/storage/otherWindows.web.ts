/** Tabs share their storage, and each hears of the others' writes. */
export function onChangeElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && listener())
}
