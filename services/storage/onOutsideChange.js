/** On a phone, only this app writes its storage. */
export function onOutsideChange() {}
