// A Babel plugin that puts portal/webview/page/, bundled into one string, where the app names `__PORTAL_SCRIPT__`.
// It has to be done at build time, because Hermes cannot turn a function back into its source.
const { createHash } = require('node:crypto');
const path = require('node:path');
const { buildSync } = require('esbuild');

let bundled;

/** Source text that declares `PortalScript`. Web views on phones without Play services can be years old. */
function portalScript() {
  bundled ??= buildSync({
    entryPoints: [path.join(__dirname, '../portal/webview/page/main.js')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    globalName: 'PortalScript',
    target: ['chrome66', 'safari15'],
  }).outputFiles[0].text;
  return bundled;
}

module.exports = ({ types }) => ({
  name: 'inline-portal-script',
  visitor: {
    Identifier(identifier) {
      if (identifier.node.name === '__PORTAL_SCRIPT__') identifier.replaceWith(types.stringLiteral(portalScript()));
    },
  },
});

/** Metro's and Jest's caches cannot see that one file's output depends on others, so this goes into their keys. */
module.exports.scriptHash = () => createHash('sha256').update(portalScript()).digest('hex');
