// A browser has no home screen.
export function registerWidgets() {}

export async function publishSnapshot() {}
