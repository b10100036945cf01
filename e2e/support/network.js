const isBackend = (url) => !url.pathname.startsWith('/app/');

/** Flight mode for an installed app: the app's own files still load, and nothing else does. */
export const cutBackend = (page) => page.route(isBackend, (route) => route.abort('internetdisconnected'));

export const restoreBackend = (page) => page.unroute(isBackend);

/** What the app sees when the user comes back to it. */
export const returnToApp = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
