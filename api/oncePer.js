/** Remembers `make(source)` for as long as the source object lives. */
export function oncePer(make) {
  const made = new WeakMap();
  return (source, ...rest) => made.get(source) ?? made.set(source, make(source, ...rest)).get(source);
}
