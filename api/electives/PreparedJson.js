import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_SIZE_HINT } = zlib.constants;
const [brotli, gzip] = [zlib.brotliCompress, zlib.gzip].map(promisify);

const SMALLEST_COMPRESSED = 1024;

/** For what lasts. Past these levels, a large catalogue takes seconds and gets little smaller. */
export const THOROUGH = { br: 5, gzip: 6 };
/** For what the next review may replace. */
const QUICK = { br: 1, gzip: 1 };

const ENCODERS = {
  br: (bytes, quality, options) =>
    brotli(bytes, { ...options, params: { [BROTLI_PARAM_QUALITY]: quality, [BROTLI_PARAM_SIZE_HINT]: bytes.length } }),
  gzip: (bytes, level, options) => gzip(bytes, { ...options, level }),
};
// Browsers name gzip before Brotli, so this order decides and not theirs.
const ENCODINGS = Object.keys(ENCODERS);

/** An answer that many ask for. It is hashed once, and compressed once for each encoding. */
export class PreparedJson {
  #bytes;
  #levels;
  #tag;
  #encoded = {};

  constructor(bytes, levels = QUICK) {
    this.#bytes = bytes;
    this.#levels = levels;
    this.#tag = `"${hash('sha1', bytes, 'base64url')}"`;
  }

  /** The most memory that it comes to hold, in bytes. */
  get size() {
    return this.#bytes.length * 2 + SMALLEST_COMPRESSED;
  }

  #encode(encoding) {
    // One chunk of about the right size: each further one waits for a turn of a busy event loop.
    const chunkSize = Math.ceil(this.#bytes.length / 2);
    return (this.#encoded[encoding] ??= ENCODERS[encoding](this.#bytes, this.#levels[encoding], { chunkSize }));
  }

  async send(req, res) {
    res.setHeader('Vary', 'Accept-Encoding').setHeader('ETag', `W/${this.#tag}`);
    // Not req.fresh, which obeys the `Cache-Control: no-cache` that fetch adds to every conditional request.
    if (req.headers['if-none-match']?.includes(this.#tag)) return void res.status(304).end();
    const mayCompress = this.#bytes.length >= SMALLEST_COMPRESSED && req.headers['accept-encoding'];
    const encoding = mayCompress && ENCODINGS.find((name) => req.acceptsEncodings(name));
    const body = encoding ? await this.#encode(encoding) : this.#bytes;
    if (encoding) res.setHeader('Content-Encoding', encoding);
    res.setHeader('Content-Type', 'application/json; charset=utf-8').setHeader('Content-Length', body.length).end(body);
  }
}
