// The app hears of a pop-up only by its address, which loses what a form posts, and Android would send that post from
// a hidden view that nothing checks. So such forms are aimed at the one view there is.
import { frameDocuments } from './documents.js';

const KEPT = '__campusPlannerKeepsForms';

function opensWindow(target) {
  if (!target || /^_(?:self|parent|top)$/i.test(target)) return false;
  for (const doc of frameDocuments()) {
    for (const frame of doc.querySelectorAll('iframe, frame')) if (frame.name === target) return false;
  }
  return true;
}

// By attribute, because a field named "target" hides the form's own property.
function aim(form) {
  const { target } = form.attributes;
  const inherited = form.ownerDocument.querySelector('base[target]')?.target;
  if (opensWindow(target ? target.value : inherited)) form.setAttribute('target', '_top');
}

export function keepFormsInView(doc) {
  if (doc[KEPT]) return;
  doc[KEPT] = true;
  // On the window, so after the page's own handlers, which often choose the target.
  doc.defaultView.addEventListener('submit', (event) => aim(event.target));

  // A script's own call raises no event.
  const { prototype } = doc.defaultView.HTMLFormElement;
  const { submit } = prototype;
  prototype.submit = function () {
    aim(this);
    submit.call(this);
  };
}
