/** The phone apps are built with their campus.json, so there is nothing to ask for. */
export function refreshCampus() {}
