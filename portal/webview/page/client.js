// Requests made from inside the signed-in page, so the portal's cookies never leave the web view.
import { asksForPassword } from './documents.js';

/** Why a route stopped. The code is one of the notices in ../messages.js. */
export class RouteStopped extends Error {
  constructor(code, status) {
    super(code);
    this.code = code;
    this.status = status;
  }
}

// 901 is how Zhengfang tells a script that its sign-in has run out.
const SIGNED_OUT_STATUSES = [401, 901];
const ABSENT_STATUSES = [403, 404, 405];

/** Stops the route unless it found what it needs to go on. */
export function required(value) {
  if (!value) throw new RouteStopped('noRoute');
  return value;
}

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function readCapped(response, maxBytes) {
  const reader = response.body.getReader();
  const chunks = [];
  let size = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    size += part.value.length;
    if (size > maxBytes) throw new RouteStopped('tooLarge');
    chunks.push(part.value);
  }
  return new Blob(chunks);
}

const readBlob = (blob, method, charset) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = reject;
    reader[method](blob, charset);
  });

/**
 * The browser decodes what declares its charset, as it does for the portal's own pages, and far faster than the app.
 * The rest goes as `base64`. Routes read only ids from its `text`, and those are ASCII in any charset.
 */
async function answerFrom(response, blob) {
  const type = response.headers.get('Content-Type') ?? '';
  const charset = /charset="?([\w-]+)/i.exec(type)?.[1] ?? (/json/i.test(type) ? 'utf-8' : undefined);
  const text = await readBlob(blob, 'readAsText', charset);
  const page = charset ? { html: text } : { base64: (await readBlob(blob, 'readAsDataURL')).split(',')[1] ?? '' };
  const answer = { url: response.url, text, ...page };
  try {
    return { ...answer, json: JSON.parse(text) };
  } catch {
    return { ...answer, doc: new DOMParser().parseFromString(text, 'text/html') };
  }
}

// A signed-in page may hold a "change password" dialog too, but then it offers a way to sign out as well.
const isSignInAnswer = ({ doc, text }) => doc && asksForPassword(doc) && !/log_?(out|off)|sign_?out/i.test(text);

const formBody = (fields) =>
  Object.keys(fields)
    .map((name) => `${encodeURIComponent(name)}=${encodeURIComponent(fields[name])}`)
    .join('&');

/** What a route works with. Paths count from `base`, which keeps a WebVPN's prefix. */
export function portalClient(base, { maxBytes, requestMs }, onStep) {
  async function exchange(url, options) {
    try {
      return await fetch(url, options);
    } catch (error) {
      // A redirect to a sign-in on another host fails just as a lost connection does, until redirects are held back.
      const held = await fetch(url, { ...options, redirect: 'manual' });
      throw held.type === 'opaqueredirect' ? new RouteStopped('signedOut') : error;
    }
  }

  async function request(path, options) {
    const url = new URL(path, base).href;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), requestMs);
    try {
      const { signal } = controller;
      const confined = { mode: 'same-origin', credentials: 'same-origin', cache: 'no-store', signal };
      const response = await exchange(url, { ...options, ...confined });
      if (SIGNED_OUT_STATUSES.includes(response.status)) throw new RouteStopped('signedOut');
      if (!response.ok) throw new RouteStopped('noRoute', response.status);
      const answer = await answerFrom(response, await readCapped(response, maxBytes));
      if (isSignInAnswer(answer)) throw new RouteStopped('signedOut');
      return answer;
    } catch (error) {
      throw error instanceof RouteStopped ? error : new RouteStopped('noAnswer');
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  const send = (path, type, body) =>
    request(path, { method: 'POST', body, headers: { 'Content-Type': type, 'X-Requested-With': 'XMLHttpRequest' } });

  const client = {
    labsMissing: false,
    step: onStep,
    get: (path, query) => request(query ? `${path}?${formBody(query)}` : path),
    post: (path, fields = {}) => send(path, 'application/x-www-form-urlencoded;charset=UTF-8', formBody(fields)),
    postJson: (path, json) => send(path, 'application/json', json),

    /** Universities install different versions: gives the first of several ways that works. */
    async firstOf(ways, attempt) {
      let stop;
      for (const way of ways) {
        try {
          return await attempt(way);
        } catch (error) {
          if (error.code !== 'noRoute') throw error;
          stop = error;
        }
      }
      throw stop;
    },

    /** For first Mondays and bell times, which the campus's own can stand in for. */
    optional: (pending) => pending.catch(() => null),

    /** Many portals have no lab list. One that has and fails to give it is reported, since classes would be lost. */
    labs(pending) {
      onStep('labs');
      return pending.catch((error) => {
        if (!ABSENT_STATUSES.includes(error.status)) client.labsMissing = true;
        return null;
      });
    },
  };
  return client;
}
