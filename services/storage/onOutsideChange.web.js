/** Calls `follow` when another tab of the app changes `key`. */
export function onOutsideChange(key, follow) {
  window.addEventListener('storage', (event) => event.key === key && follow());
}
