// All that the script learns from the pages on show. Nothing here reads what a field holds.
const TYPED_INTO = 'input, textarea, [contenteditable]';

// Zhengfang's password field is of type text until it gets the focus.
const PASSWORD_FIELDS =
  'input[type="password" i], input[autocomplete$="-password"], input[autocomplete="one-time-code"]';

/** The top document and those of all its frames, however deep. A frame of another origin gives no document. */
export function frameDocuments() {
  const found = [document];
  for (const doc of found) {
    for (const frame of doc.querySelectorAll('iframe, frame')) {
      if (frame.contentDocument?.documentElement) found.push(frame.contentDocument);
    }
  }
  return found;
}

const isShown = (element) => element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

function isOnShow({ defaultView: view }) {
  return view === window || (isShown(view.frameElement) && isOnShow(view.parent.document));
}

/** Portals keep the tabs that were left in hidden frames, and those may hold another term or this week alone. */
export function shownDocuments() {
  const shown = [];
  for (const doc of frameDocuments()) if (isOnShow(doc)) shown.push(doc);
  return shown;
}

/**
 * Judged by the field's surroundings: sign-in forms hide the real field behind a decoy,
 * while signed-in pages hide a whole "change password" dialog.
 */
export function isSignInPage(doc) {
  for (const field of doc.querySelectorAll(PASSWORD_FIELDS)) {
    if (isShown(field) || isShown(field.parentElement)) return true;
  }
  return false;
}

/** The same question for a fetched page, which has no layout to go by. */
export const asksForPassword = (doc) => doc.querySelector(PASSWORD_FIELDS) !== null;

/** The page as it now stands, less everything that can be typed into. */
export function snapshot(doc) {
  // A document without a window loads no images and runs no handlers.
  const copy = document.implementation.createHTMLDocument('').importNode(doc.documentElement, true);

  // The term that the student picked is in the select's state, not in its markup.
  const selects = doc.querySelectorAll('select');
  copy.querySelectorAll('select').forEach((select, index) => {
    for (const option of select.options) {
      if (option.index === selects[index].selectedIndex) option.setAttribute('selected', '');
      else option.removeAttribute('selected');
    }
  });

  for (const field of copy.querySelectorAll(TYPED_INTO)) field.remove();
  return { html: copy.outerHTML };
}

const WEEKDAY_NAMES = /(?:星期|周)[一二三四五六日天1-7]|\b(?:Mon|Tue|Wed|Thu|Fri)/g;
const TIMETABLE_SCRIPTS = /new TaskActivity\(|\bkbxx\s*=/;

/** A cheap guess, null for most pages. Otherwise a figure that changes while the page is still being filled in. */
export function timetableFingerprint(doc) {
  const text = doc.body?.textContent ?? '';
  const likely = text.match(WEEKDAY_NAMES)?.length >= 3 || TIMETABLE_SCRIPTS.test(text);
  return likely ? `${doc.URL} ${text.length} ${doc.getElementsByTagName('*').length}` : null;
}

/** Addresses on this origin that the pages have or point to, their own first. */
export function knownAddresses(docs) {
  const addresses = [];
  const add = (address) => {
    if (typeof address === 'string' && address.startsWith(`${location.origin}/`)) addresses.push(address);
  };
  for (const doc of docs) add(doc.URL);
  for (const doc of docs) {
    // The properties, not the attributes: they encode a Chinese query in the page's own charset.
    for (const link of doc.querySelectorAll('a[href], [src]')) add(link.href ?? link.src);
  }
  return addresses;
}
