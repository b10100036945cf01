/** The only way out of the page. ../messages.js says what the app accepts. */
export function openChannel({ runId, maxBytes }) {
  const send = (message) => window.ReactNativeWebView.postMessage(JSON.stringify({ runId, ...message }));

  /** A page is `{html}`, its text, or `{base64}`, its bytes. They go together, or not at all. */
  function sendPages(source, pages, labsMissing = false) {
    for (const page of pages) {
      if (page.html?.length > maxBytes) return send({ type: 'notice', code: 'tooLarge' });
    }
    for (const { html, base64 } of pages)
      send(base64 === undefined ? { type: 'html', html } : { type: 'bytes', base64 });
    send({ type: 'end', source, labsMissing });
  }

  return { send, sendPages };
}
