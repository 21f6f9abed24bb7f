/** A native module with these functions, which can also send events to JavaScript. */
export function nativeModule(functions = {}) {
  const listeners = new Set()
  return {
    __expo_module_name__: 'StandIn',
    addListener(event, listener) {
      const entry = { event, listener }
      listeners.add(entry)
      return { remove: () => listeners.delete(entry) }
    },
    emit: (event, body) =>
      Promise.all([...listeners].filter((one) => one.event === event).map(({ listener }) => listener(body))),
    ...functions,
  }
}
