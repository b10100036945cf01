import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

// Past this quality, Brotli takes seconds over a large catalogue and saves little more.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

const ENCODERS = {
  br: (bytes) => promisify(zlib.brotliCompress)(bytes, BROTLI),
  gzip: promisify(zlib.gzip),
  identity: (bytes) => bytes,
};
const ENCODINGS = Object.keys(ENCODERS);

/** A large answer that many ask for. It is hashed once, and compressed once for each encoding. */
export class PreparedJson {
  #bytes;
  #tag;
  #encoded = {};

  constructor(bytes) {
    this.#bytes = bytes;
    this.#tag = `"${hash('sha1', bytes, 'base64url')}"`;
  }

  async send(req, res) {
    res.vary('Accept-Encoding').setHeader('ETag', `W/${this.#tag}`);
    // Not req.fresh, which obeys the `Cache-Control: no-cache` that fetch adds to every conditional request.
    if (req.headers['if-none-match']?.includes(this.#tag)) return void res.status(304).end();
    // Browsers name gzip before Brotli, so our order decides and not theirs.
    const encoding = ENCODINGS.find((name) => req.acceptsEncodings(name)) ?? 'identity';
    const body = await (this.#encoded[encoding] ??= ENCODERS[encoding](this.#bytes));
    if (encoding !== 'identity') res.setHeader('Content-Encoding', encoding);
    res.type('json').setHeader('Content-Length', body.length).end(body);
  }
}
