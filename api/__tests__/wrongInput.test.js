// Valid requests with one part spoiled reach further into a route than random ones do, so most cases are of that kind.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { encodeCursor } from '../http/paging.js';
import { populate } from './support/populate.js';
import { startStandIn } from './support/standIn.js';
import { validInput } from './support/validInput.js';

const SEED = Number(process.env.WRONG_INPUT_SEED ?? 8);
const NEVER = 1e9;

const api = await startStandIn({
  limits: { writes: NEVER, failuresByName: NEVER, failuresByAddress: NEVER, codeGuesses: NEVER },
});
after(api.close);
const campus = await populate(api);
const { bodyFor, files, knownIdFor, routes } = await validInput(api, campus);

const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '_',
    '?',
    "'",
    '\\',
    '__proto__',
    'constructor',
    '-1',
    '1e999',
    'NaN',
    '0.5',
  ),
  fc.constantFrom('99999999999999999999', '0000-00-00', '2026-02-30', '9999-12-31T23:59:59-23:00', '长'.repeat(400)),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const awkward = fc.oneof(
  awkwardText,
  fc.constantFrom(undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null], [[]], '\ud800'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** `value` with one part, at any depth, replaced. */
function spoiled(value) {
  if (value === null || typeof value !== 'object') return awkward;
  const replacing = (key) => (part) => Object.assign(structuredClone(value), { [key]: part });
  const parts = Object.keys(value).map((key) => spoiled(value[key]).map(replacing(key)));
  return fc.oneof(awkward, ...parts, ...parts);
}

function bodies({ body }) {
  const bytes = fc.uint8Array({ maxLength: 60 }).map(Buffer.from);
  if (body === 'bytes') {
    const cut = fc.tuple(fc.constantFrom(...Object.values(files)), fc.nat(100), bytes);
    return cut.map(([file, length, tail]) => Buffer.concat([file.subarray(0, length), tail]));
  }
  const valid = bodyFor({ body });
  const deep = fc.constant(Buffer.from(`{"${Object.keys(valid)[0]}":${'['.repeat(12_000)}${']'.repeat(12_000)}}`));
  return fc.oneof({ arbitrary: spoiled(valid), weight: 10 }, bytes, deep);
}

function addresses({ path, query }) {
  const known = knownIdFor({ path });
  // The URL parser would take an id of dots for a step up the path.
  const id = fc.oneof(
    { arbitrary: fc.constant(known), weight: 3 },
    awkwardText.map((text) => `x${text}`),
  );
  const cursors = fc
    .oneof(awkward, fc.array(awkward, { maxLength: 3 }))
    .map((position) => encodeCursor(position ?? null));
  const parameter = fc.tuple(fc.constantFrom('other', ...Object.keys(query?.entries ?? {})), awkwardText);
  const search = fc.array(fc.oneof(parameter, parameter, fc.tuple(fc.constant('cursor'), cursors)), { maxLength: 2 });
  return fc
    .tuple(id, search)
    .map(([value, pairs]) => `${path.replace(/:\w+/, () => encodeURIComponent(value))}?${new URLSearchParams(pairs)}`);
}

async function callerFor({ access, path }) {
  if (access === 'admin') return campus.admin;
  // These two end their caller's token.
  return ['/account', '/auth/signout'].includes(path)
    ? api.signedIn()
    : path.startsWith('/shares')
      ? campus.mei
      : campus.bo;
}

for (const route of routes) {
  test(`${route.method} ${route.path} answers wrong input with a clear refusal, never a failure`, () => {
    const body = route.method === 'get' ? fc.constant(undefined) : bodies(route);
    const property = fc.asyncProperty(addresses(route), body, async (address, sent) => {
      const answer = await (await callerFor(route)).request(route.method.toUpperCase(), address, sent);
      assert.ok(answer.status < 500, `answered ${answer.status}`);
      if (answer.status >= 400) assert.ok(answer.body.error.code && answer.body.error.message);
    });
    // Hashing a password and reading a file are slow on purpose or by nature.
    const isSlow = route.limits?.includes('failuresByName') || route.body === 'bytes';
    return fc.assert(property, {
      seed: SEED,
      numRuns: isSlow ? 15 : route.body || route.query ? 80 : 15,
      timeout: 30_000,
    });
  });
}
