/** A phone runs one copy of the app, so nothing else changes its records. */
export function onChangeElsewhere(_key: string, _listener: () => void): void {}
