const DAY_MS = 86_400_000;

export const nowIso = () => new Date().toISOString();

export const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
