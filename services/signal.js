/** A `[listen, announce]` pair. `listen` returns the function that stops listening. */
export function createSignal() {
  const listeners = new Set();
  const listen = (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return [listen, (value) => listeners.forEach((listener) => listener(value))];
}
