// A local server that behaves as portals do, around the routes of one product.
import { once } from 'node:events';
import express from 'express';
import iconv from 'iconv-lite';

export const SIGN_IN_FORM = `<form method="post"><input name="user" aria-label="学号">
  <input name="secret" type="password" aria-label="密码"><button>登录</button></form>`;

/** An answer in GBK, as older portals give. */
export const gbk = (html) => (response) => response.type('text/html; charset=gbk').send(iconv.encode(html, 'gbk'));

async function listen(app, hostname) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { origin: `http://${hostname}:${server.address().port}`, close };
}

/**
 * `routes` maps `METHOD /path` to an answer, or to a function of the request's fields that gives one. An answer is
 * HTML, JSON, a function of the response, or falsy for a refusal. All of them need the sign-in, which leads to `home`.
 * `prefix` stands for a WebVPN's, and `signInApart` moves the sign-in to a second host.
 */
export async function startStandIn(
  { home, routes },
  { prefix = '', signInApart = false, signInPage = SIGN_IN_FORM } = {},
) {
  const [portalApp, signInApp] = [express(), express()];
  const [portal, signIn] = await Promise.all([listen(portalApp, '127.0.0.1'), listen(signInApp, 'localhost')]);
  const signInUrl = `${(signInApart ? signIn : portal).origin}/authserver/login`;
  const standIn = { url: portal.origin + prefix + home, requests: [], isSignedIn: false };

  const formApp = signInApart ? signInApp : portalApp;
  formApp.get('/authserver/login', (_request, response) => response.send(signInPage));
  formApp.post('/authserver/login', (_request, response) => response.redirect(303, `${portal.origin}/ticket`));
  portalApp.get('/ticket', (_request, response) => {
    standIn.isSignedIn = true;
    response.cookie('session', 'yes', { httpOnly: true }).redirect(standIn.url);
  });

  portalApp.use(express.urlencoded(), express.json(), (request, response) => {
    if (request.path === '/favicon.ico') return response.sendStatus(204);
    standIn.requests.push(`${request.method} ${request.url}`);
    if (!request.path.startsWith(prefix)) return response.sendStatus(404);
    if (!standIn.isSignedIn || !request.headers.cookie) return response.redirect(signInUrl);

    const route = routes[`${request.method} ${request.path.slice(prefix.length)}`];
    if (!route) return response.sendStatus(404);
    const answer = typeof route === 'function' ? route({ ...request.query, ...request.body }, request) : route;
    if (!answer) return response.sendStatus(400);
    return typeof answer === 'function' ? answer(response) : response.send(answer);
  });

  standIn.close = () => [portal, signIn].forEach(({ close }) => close());
  return standIn;
}
