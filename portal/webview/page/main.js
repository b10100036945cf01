// The script that runs inside the portal's pages. The build bundles this folder into one string.
// Portals replace built-ins with their own (Zhengfang its arrays' `filter`, `some` and `every`, and old libraries
// redefine `Map` or give arrays a `toJSON`), so this folder keeps to plain loops and flat messages.
import { openChannel } from './channel.js';
import { shownDocuments, isSignInPage, snapshot } from './documents.js';
import { watch } from './watch.js';

const WATCHER = '__campusPlannerImport';

/** Follows this page until it goes away. It may be injected many times over. */
export function start(settings) {
  // A view whose first load was stopped holds a blank document, with no way to the app.
  if (document[WATCHER] || !/^https?:$/.test(location.protocol)) return;
  document[WATCHER] = watch(openChannel(settings), settings);
}

/** "Try again": follows the routes once more, under the same sign-in. */
export const fetchAgain = () => document[WATCHER]?.forget();

/** "Read this page": hands over what is on show, sign-in pages excepted. */
export function readNow(settings) {
  const channel = openChannel(settings);
  const pages = [];
  for (const doc of shownDocuments()) if (!isSignInPage(doc)) pages.push(snapshot(doc));
  if (pages.length > 0) channel.sendPages('asked', pages);
  else channel.send({ type: 'notice', code: 'signInFirst' });
}
