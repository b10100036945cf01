import assert from 'node:assert/strict';
import { test } from 'node:test';
import { portalSchema } from '../../../domain/schemas/portal.js';
import { validate } from '../../../domain/schemas/validate.js';
import { campusPortal, judgeAddress, placeOf, readTypedAddress, typedPortal } from '../hosts.js';

const campus = campusPortal({
  url: 'https://jw.example.edu/jwglxt/',
  hosts: ['CAS.example.edu'],
  unencryptedHosts: ['old.example.edu'],
});

test('hosts are compared after parsing, so no look-alike address passes', () => {
  const verdicts = {
    'https://jw.example.edu/any?page': 'allowed',
    'https://JW.Example.edu:8443/': 'allowed',
    'https://cas.example.edu': 'allowed',
    'https://jw.example.edu.other.test/': 'foreign',
    'https://xjw.example.edu/': 'foreign',
    'https://sub.jw.example.edu/': 'foreign',
    'https://other.test/https://jw.example.edu/': 'foreign',
    'https://other.test\\@jw.example.edu/': 'foreign',
    'https://other.test#@jw.example.edu': 'foreign',
    'https://jw.example.edu@other.test/': 'notWeb',
    'file:///data/jw.example.edu': 'notWeb',
    'intent://jw.example.edu#Intent;end': 'notWeb',
    'data:text/html,jw.example.edu': 'notWeb',
    'blob:https://jw.example.edu/1': 'notWeb',
    null: 'notWeb',
  };
  for (const [address, verdict] of Object.entries(verdicts))
    assert.equal(judgeAddress(campus, address), verdict, address);
});

test('http:// is allowed only where campus.json says so', () => {
  assert.equal(judgeAddress(campus, 'http://old.example.edu/'), 'allowed');
  assert.equal(judgeAddress(campus, 'http://jw.example.edu/'), 'unencrypted');
  assert.equal(judgeAddress(campus, 'http://cas.example.edu/'), 'unencrypted');
  assert.equal(judgeAddress(campusPortal({ url: 'http://jw.example.edu' }), 'http://jw.example.edu/a'), 'allowed');

  const typed = typedPortal({ url: 'https://jw.example.edu/', hosts: ['cas.example.edu'] });
  assert.equal(judgeAddress(typed, 'https://cas.example.edu/'), 'allowed');
  assert.equal(judgeAddress(typed, 'https://sso.example.edu/'), 'unconfirmed');
  assert.equal(judgeAddress(typed, 'http://cas.example.edu/'), 'unencrypted');
  assert.equal(judgeAddress(typed, 'http://sso.example.edu/'), 'unencrypted');
});

test('the host bar gets the host and its encryption, and none of the rest', () => {
  assert.deepEqual(placeOf('http://jw.example.edu:8080/login?pwd=1'), {
    host: 'jw.example.edu:8080',
    encrypted: false,
  });
  assert.deepEqual(placeOf('https://jw.example.edu/'), { host: 'jw.example.edu', encrypted: true });
});

test('a portal named by a path is on the backend', () => {
  assert.equal(campusPortal({ url: '/sample-portal/' }, 'https://app.test').url, 'https://app.test/sample-portal/');
});

test('addresses are read as students type and paste them', () => {
  const readings = {
    ' jw.example.edu ': { url: 'https://jw.example.edu/' },
    'JW.example.edu:8443/jsxsd': { url: 'https://jw.example.edu:8443/jsxsd' },
    'ｈｔｔｐｓ：／／jw。example。edu': { url: 'https://jw.example.edu/' },
    'https://jw.example.edu/a;jsessionid=F00?ticket=ST-1&x=2': { url: 'https://jw.example.edu/a?x=2' },
    'https://jw.example.edu/?token=1&ticket=2': { url: 'https://jw.example.edu/' },
    'https://jw.example.edu/(S(abc123))/default2.aspx': { url: 'https://jw.example.edu/default2.aspx' },
    'http://jw.example.edu': { problem: 'unencrypted' },
    'javascript:alert(1)': { problem: 'invalid' },
    'https://me:secret@jw.example.edu': { problem: 'invalid' },
    'my university': { problem: 'invalid' },
    jwxt: { problem: 'invalid' },
    '': { problem: 'invalid' },
  };
  for (const [typed, reading] of Object.entries(readings)) assert.deepEqual(readTypedAddress(typed), reading, typed);
});

test('a mistaken portal entry in campus.json is refused at its field', () => {
  const wrongFields = (entry) => Object.keys(validate(portalSchema, entry).problems ?? {});
  assert.deepEqual(wrongFields({ url: 'https://jw.example.edu' }), []);
  assert.deepEqual(wrongFields({ url: 'jw.example.edu' }), ['url']);
  assert.deepEqual(wrongFields({ url: '//other.test/' }), ['url']);
  assert.deepEqual(wrongFields({ url: 'https://jw.example.edu', hosts: ['https://cas.example.edu', '*.edu'] }), [
    'hosts.0',
    'hosts.1',
  ]);
});
