import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import withUnencryptedHosts from '../withUnencryptedHosts.cjs';

const require = createRequire(import.meta.url);
const ROOT = path.join(import.meta.dirname, '../..');

/** Runs the plugin's changes on bare native settings, as prebuild does. */
async function nativeSettings(t, portal) {
  const platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-hosts-'));
  t.after(() => fs.rmSync(platformProjectRoot, { recursive: true }));
  const { mods } = withUnencryptedHosts({}, { portal });
  const apply = async (mod, modResults) => (await mod({ modResults, modRequest: { platformProjectRoot } })).modResults;

  await apply(mods.android.dangerous);
  const application = [{ $: { 'android:name': '.MainApplication' } }];
  await apply(mods.android.manifest, { manifest: { application } });
  return {
    application: application[0].$,
    rules: fs.readFileSync(path.join(platformProjectRoot, 'app/src/main/res/xml/network_security_config.xml'), 'utf8'),
    plist: await apply(mods.ios.infoPlist, { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } }),
  };
}

test('the phone apps allow http:// for the hosts that campus.json marks, and no others', async (t) => {
  const portal = {
    url: 'http://jw.example.edu:8080/',
    hosts: ['cas.example.edu'],
    unencryptedHosts: ['Old.example.edu'],
  };
  const { application, rules, plist } = await nativeSettings(t, portal);

  assert.equal(application['android:networkSecurityConfig'], '@xml/network_security_config');
  assert.match(rules, /<base-config cleartextTrafficPermitted="false"/);
  assert.deepEqual(rules.match(/[\w.]+(?=<\/domain>)/g), ['jw.example.edu', 'old.example.edu']);
  const exception = { NSExceptionAllowsInsecureHTTPLoads: true };
  assert.deepEqual(plist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSExceptionDomains: { 'jw.example.edu': exception, 'old.example.edu': exception },
  });
});

test('an encrypted portal, or none, changes nothing', () => {
  assert.deepEqual(withUnencryptedHosts({}, { portal: { url: 'https://jw.example.edu/' } }), {});
  assert.deepEqual(withUnencryptedHosts({}, { portal: null }), {});
});

test('the module that clears the web view is linked into the Android app', () => {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'];
  assert.match(
    execFileSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8' }),
    /expo\.modules\.webdata\.WebDataModule/,
  );
});
