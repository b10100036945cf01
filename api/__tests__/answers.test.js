import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { publish } from './support/examples.js';
import { populate } from './support/populate.js';
import { standInFor } from './support/standIn.js';
import { validInput } from './support/validInput.js';

test('every route answers valid input with the status and exactly the fields that the OpenAPI document gives', async (t) => {
  const api = await standInFor(t);
  const campus = await populate(api);
  const { bodyFor, files, knownIdFor, routes } = await validInput(api, campus);
  const { paths } = (await api.get('/openapi.json')).body;
  await campus.admin.delete(`/admin/news/${(await publish(campus.admin)).id}`);

  async function ask(route) {
    const { method, path, access } = route;
    const isOnAccount = /^\/(auth|account(?!\/reviews))/.test(path);
    const student = path.startsWith('/reviews') ? campus.bo : campus.mei;
    const caller = access === 'admin' ? campus.admin : isOnAccount ? await api.signedIn() : student;
    const { user, password, recoveryCode } = caller;
    const username = path === '/auth/signup' ? 'newcomer' : user.username;
    const fields = { ...bodyFor(route), username, password, currentPassword: password, recoveryCode };
    if (method === 'patch') delete fields.code;
    const file = path === '/media' ? files.image : files.catalogue;
    const body = route.body && (route.body === 'bytes' ? file : fields);
    return caller.request(method.toUpperCase(), path.replace(/:\w+/, knownIdFor(route)), body);
  }

  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    const { status, headers, body } = await ask(route);
    const documented = paths[route.path.replace(/:(\w+)/, '{$1}')][route.method].responses[status];
    assert.ok(documented, `${name} answered ${status} ${body.error?.message}`);
    assert.equal(Object.keys(documented.content ?? {})[0], headers.get('Content-Type')?.split(';')[0], name);
    if (Buffer.isBuffer(body)) continue;
    // Parsing drops the fields that a shape does not name.
    assert.deepEqual(body, v.parse(route.answer, body, { message: (issue) => `${name}: ${issue.message}` }), name);
    assert.notEqual(body.items?.length, 0, `${name} listed nothing to check`);
  }
});
