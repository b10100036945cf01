import {
  frameDocuments,
  isSignInPage,
  knownAddresses,
  shownDocuments,
  snapshot,
  timetableFingerprint,
} from './documents.js';
import { keepFormsInView } from './popUps.js';
import { followRoutes, routesFor } from './routes/index.js';

const LOOK_EVERY_MS = 400;

/**
 * Looks at the page again and again, since frames load, scripts fill tables and sign-in forms vanish
 * without any event that reaches the top document.
 */
export function watch(channel, settings) {
  let phase, tried, lastFingerprint, sentFingerprint;

  function forget() {
    phase = lastFingerprint = sentFingerprint = null;
    tried = {};
  }

  function enter(next) {
    if (next !== phase) channel.send({ type: 'phase', phase: next });
    phase = next;
  }

  function untriedRoutes(docs) {
    const untried = [];
    for (const match of routesFor(knownAddresses(docs))) {
      const key = `${match.route.name} ${match.base}`;
      if (!tried[key]) untried.push(match);
      tried[key] = true;
    }
    return untried;
  }

  /** Hands over likely timetables once they have stopped changing. The app's readers have the last word. */
  function offerTimetables(docs) {
    const likely = [];
    let fingerprint = '';
    for (const doc of docs) {
      const part = timetableFingerprint(doc);
      if (part) likely.push(doc);
      fingerprint += part ?? '';
    }
    if (fingerprint && fingerprint === lastFingerprint && fingerprint !== sentFingerprint) {
      sentFingerprint = fingerprint;
      channel.sendPages('seen', likely.map(snapshot));
    }
    lastFingerprint = fingerprint;
  }

  async function look() {
    const docs = frameDocuments();
    const shown = shownDocuments();
    for (const doc of docs) keepFormsInView(doc);
    for (const doc of shown) {
      if (!isSignInPage(doc)) continue;
      tried = {};
      return enter('signIn');
    }
    if (settings.byHand) return enter('browsing');
    const matches = untriedRoutes(docs);
    if (matches.length > 0) {
      enter('fetching');
      await followRoutes(matches, channel, settings);
      return enter('browsing');
    }
    enter('browsing');
    offerTimetables(shown);
  }

  async function keepLooking() {
    try {
      if (document.readyState !== 'loading') await look();
    } finally {
      setTimeout(keepLooking, LOOK_EVERY_MS);
    }
  }

  // Going back can revive this page with the script still running, while the app has since heard from another.
  window.addEventListener('pageshow', (event) => event.persisted && forget());
  forget();
  keepLooking();
  return { forget };
}
