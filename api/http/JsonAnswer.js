import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_SIZE_HINT } = zlib.constants;
const [brotli, gzip] = [zlib.brotliCompress, zlib.gzip].map(promisify);

const OVERHEAD_BYTES = 1024;
const SMALLEST_COMPRESSED = 1024;
/** Below this size, handing the work to another thread costs about as much as doing it. */
const SMALLEST_HANDED_OVER = 64 * 1024;

/** For what the next write may replace. Every client takes gzip, so one copy serves them all. */
const QUICK = {
  gzip: (bytes, options) =>
    (bytes.length < SMALLEST_HANDED_OVER ? zlib.gzipSync : gzip)(bytes, { ...options, level: 1 }),
};

/** For what lasts, in our order of preference. Past these levels a catalogue takes seconds and gets little smaller. */
export const THOROUGH = {
  br: (bytes, options) =>
    brotli(bytes, { ...options, params: { [BROTLI_PARAM_QUALITY]: 5, [BROTLI_PARAM_SIZE_HINT]: bytes.length } }),
  gzip,
};

/** JSON on its way to any number of callers. It is hashed once, and compressed once for each encoding. */
export class JsonAnswer {
  #bytes;
  #length;
  #encoders;
  #tag;
  #encoded = {};

  /** `content` is a value, or a Buffer that already holds its JSON. */
  constructor(content, encoders = QUICK) {
    this.#bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
    this.#length = this.#bytes.length;
    this.#encoders = encoders;
    this.#tag = `"${hash('sha1', this.#bytes, 'base64url')}"`;
  }

  /** About the most memory that it comes to hold, in bytes. */
  get size() {
    return OVERHEAD_BYTES + (this.#bytes ? Math.ceil(this.#length * 1.5) : this.#encoded.gzip.length);
  }

  /** Keeps only the gzip copy, which is what phones ask for. Anyone else has it unpacked for them. */
  async pack() {
    if (this.#length < SMALLEST_COMPRESSED) return;
    // A copy, since zlib's result is part of a larger buffer.
    this.#encoded.gzip = new Uint8Array(await this.#encode('gzip'));
    this.#bytes = null;
  }

  #encode(encoding) {
    // One chunk of about the right size: each further one waits for a turn of a busy event loop.
    const chunkSize = Math.ceil(this.#length / 2);
    return (this.#encoded[encoding] ??= this.#encoders[encoding](this.#bytes, { chunkSize }));
  }

  async send(req, res) {
    res.setHeader('Vary', 'Accept-Encoding');
    if (req.method === 'GET' || req.method === 'HEAD') {
      res.setHeader('ETag', `W/${this.#tag}`);
      // Not req.fresh, which obeys the `Cache-Control: no-cache` that fetch adds to every conditional request.
      if (req.headers['if-none-match']?.includes(this.#tag)) return void res.status(304).end();
    }
    const mayCompress = this.#length >= SMALLEST_COMPRESSED && req.headers['accept-encoding'];
    const encoding = mayCompress && Object.keys(this.#encoders).find((name) => req.acceptsEncodings(name));
    const body = encoding ? await this.#encode(encoding) : (this.#bytes ?? zlib.gunzipSync(this.#encoded.gzip));
    if (encoding) res.setHeader('Content-Encoding', encoding);
    res.setHeader('Content-Type', 'application/json; charset=utf-8').setHeader('Content-Length', body.length).end(body);
  }
}
