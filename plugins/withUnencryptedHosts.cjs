// Release builds refuse http:// on both platforms. This lifts that for the given hosts, and for no others.
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist } = require('expo/config-plugins');

const { parse } = require('valibot');
const { portalSchema, unencryptedHostsOf } = require('../domain/schemas/portal.js');

const RESOURCE = 'network_security_config';

const releaseRules = (hosts) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
${hosts.map((host) => `    <domain includeSubdomains="false">${host}</domain>`).join('\n')}
  </domain-config>
</network-security-config>
`;

// These rules override the debug manifests' `usesCleartextTraffic`, without which Metro cannot be reached.
const DEBUG_RULES = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

function withAndroidRules(config, hosts) {
  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const bySourceSet = { main: releaseRules(hosts), debug: DEBUG_RULES, debugOptimized: DEBUG_RULES };
      for (const [sourceSet, rules] of Object.entries(bySourceSet)) {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await fs.mkdir(folder, { recursive: true });
        await fs.writeFile(path.join(folder, `${RESOURCE}.xml`), rules);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });
}

const withIosRules = (config, hosts) =>
  withInfoPlist(config, (mod) => {
    const exceptions = hosts.map((host) => [host, { NSExceptionAllowsInsecureHTTPLoads: true }]);
    mod.modResults.NSAppTransportSecurity = {
      ...mod.modResults.NSAppTransportSecurity,
      NSExceptionDomains: Object.fromEntries(exceptions),
    };
    return mod;
  });

/** Takes the `portal` entry of campus.json, which may be null. */
module.exports = (config, { portal }) => {
  if (!portal) return config;
  const hosts = unencryptedHostsOf(parse(portalSchema, portal));
  return hosts.length === 0 ? config : withIosRules(withAndroidRules(config, hosts), hosts);
};
