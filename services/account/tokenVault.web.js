// Browsers have no secure store. Storage of the page's own origin is the nearest thing that survives a reload.
const KEY = 'campus-planner.session';

export const tokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
