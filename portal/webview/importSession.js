// One visit to the portal, from opening it to the timetable. The phone's web view and the browser's frame both
// report to it, and it decides. It holds hosts and codes, never what a page said.
import { parseWebAddress } from '../../domain/schemas/portal.js';
import { judgeAddress, placeOf } from './hosts.js';
import { parseMessage, STEPS } from './messages.js';
import { pageBatch } from './pageBatch.js';

export const OPENING_MS = 45_000;
/** Longer than the most requests that a route makes between two steps can take. */
export const SILENCE_MS = 90_000;

/**
 * `phase` is opening, signIn, fetching or browsing. `notice` is a code for what did not work.
 * `gate` is a move that was stopped: `{verdict, host, strayed}`, where `strayed` means that it had already happened.
 */
const openingState = (portal) => ({
  address: portal.url,
  place: placeOf(portal.url),
  phase: 'opening',
  step: STEPS[0],
  notice: null,
  gate: null,
});

const isOneWeek = ({ sessions }) => new Set(sessions.flatMap(({ weeks }) => weeks)).size === 1;

/**
 * `onRead(result)` or `onFail(code)` is called once at most, and nothing after it. The result is the readers', with
 * `labsMissing` where the lab list failed and `fromScreen` where no route gave it.
 */
export function createImportSession({ portal: startingPortal, runId, onChange, onRead, onFail }) {
  const batch = pageBatch();
  let portal = startingPortal;
  let state = openingState(portal);
  let stoppedAddress = null;
  let closed = false;
  let timer;

  // The student may take any time to sign in, browse or answer. Only the portal is timed.
  function restartTimer() {
    clearTimeout(timer);
    if (state.gate) return;
    if (state.phase === 'opening') timer = setTimeout(() => fail('timeout'), OPENING_MS);
    if (state.phase === 'fetching')
      timer = setTimeout(() => update({ phase: 'browsing', notice: 'noAnswer' }), SILENCE_MS);
  }

  function update(changes) {
    if (closed) return;
    state = { ...state, ...changes };
    restartTimer();
    onChange(state);
  }

  function close() {
    closed = true;
    stoppedAddress = null;
    clearTimeout(timer);
    batch.drop();
  }

  function fail(code) {
    if (closed) return;
    close();
    onFail(code);
  }

  function stop(address, verdict, strayed) {
    if (state.gate?.strayed) return;
    stoppedAddress = address;
    const place = placeOf(address);
    update({ gate: { verdict, host: place.host, strayed }, ...(strayed && { place }) });
  }

  function finishBatch({ source, labsMissing }) {
    const { result, refusal } = batch.read();
    // Many home pages show this week's classes, which must not pass for the term's.
    if (source === 'seen' && result && isOneWeek(result)) return update({ notice: 'oneWeek' });
    // An empty table that was not asked for may be the wrong term, or not filled in yet.
    if (result?.kind === 'timetable' || (result?.kind === 'empty' && source === 'asked')) {
      close();
      return onRead({ ...result, labsMissing, fromScreen: source !== 'route' });
    }
    if (refusal) return source === 'asked' ? fail(refusal) : update({ notice: refusal });
    if (source === 'asked') return update({ notice: result.signIn ? 'signInFirst' : 'notATimetable' });
    if (source === 'seen') return;
    if (result.kind === 'empty') return update({ notice: 'emptyTerm' });
    update({ notice: result.signIn ? 'signedOut' : 'noRoute' });
  }

  const handlers = {
    // Only the reason why a fetch ended outlasts a change of phase or page.
    phase: ({ phase }) =>
      update({
        phase,
        step: STEPS[0],
        notice: state.phase === 'fetching' && phase === 'browsing' ? state.notice : null,
      }),
    step: ({ step }) => update({ step }),
    notice: ({ code }) => update({ notice: code }),
    html: batch.add,
    bytes: batch.add,
    end: finishBatch,
  };

  update({});
  return {
    close,
    fail,

    /** Asked before a page loads. A frame, such as a captcha, may come from any encrypted host, but gets no hearing. */
    mayLoad(address, { inFrame = false } = {}) {
      if (address === 'about:blank' || (inFrame && address === 'about:srcdoc')) return true;
      const verdict = judgeAddress(portal, address);
      if (verdict === 'allowed') return true;
      if (verdict === 'notWeb') return false;
      if (inFrame) return verdict !== 'unencrypted';
      stop(address, verdict, false);
      return false;
    },

    /** Told once a page is loading. Android does not ask first for a form's POST, or when the answer comes late. */
    arrived(address) {
      if (address === 'about:blank') return;
      const verdict = judgeAddress(portal, address);
      if (verdict === 'notWeb') return fail('strayed');
      if (verdict !== 'allowed') return stop(address, verdict, true);
      if (!state.gate?.strayed) update({ place: placeOf(address) });
    },

    /** Told what is on show once loading has stopped, which may be nothing. */
    settled(address) {
      if (!state.gate?.strayed && judgeAddress(portal, address) === 'allowed') update({ place: placeOf(address) });
    },

    /** A dead link in the portal's menu is no reason to end the sign-in. */
    unreachable: () => (state.phase === 'browsing' ? update({ notice: 'unreachable' }) : fail('unreachable')),

    /** `from` is the sender's origin on Android and its whole address on iOS. */
    receive(from, data) {
      if (closed || state.gate?.strayed || judgeAddress(portal, from) !== 'allowed') return;
      const message = parseMessage(data, runId);
      if (message) handlers[message.type](message);
    },

    /** The student trusts the host at the gate. Gives its name, to be remembered. */
    confirmHost() {
      if (state.gate?.verdict !== 'unconfirmed') return null;
      const { hostname } = parseWebAddress(stoppedAddress);
      portal = { ...portal, hosts: [...portal.hosts, hostname] };
      if (!state.gate.strayed) update({ gate: null, address: stoppedAddress });
      return hostname;
    },

    /** Back to the page on show. With none to go back to, the import ends. */
    stayHere() {
      if (state.phase === 'opening' || state.gate?.strayed) return fail('strayed');
      update({ gate: null });
    },
  };
}
