/** A call that did not succeed. Only a `refused` call is final; every other kind may work later. */
export class BackendError extends Error {
  constructor(kind, { status, code, message, fields, retryAfterMs } = {}) {
    super(message ?? kind);
    Object.assign(this, { name: 'BackendError', kind, status, code, fields, retryAfterMs });
  }

  get transient() {
    return this.kind !== 'refused';
  }

  /** The backend itself says that what was asked for is not there. */
  get isGone() {
    return this.kind === 'refused' && [404, 410].includes(this.status);
  }

  get needsSignIn() {
    return this.kind === 'refused' && this.status === 401;
  }
}

const isJson = (response) =>
  /^application\/json/i.test(response.headers['content-type'] ?? '') &&
  typeof response.data === 'object' &&
  response.data !== null;

/** What is wrong with an HTTP answer, or null when it is a success from the backend. */
export function errorInAnswer(response) {
  const { status } = response;
  if (status === 204 || status === 304 || (status < 300 && isJson(response))) return null;

  const told = isJson(response) && typeof response.data.error?.code === 'string' ? response.data.error : null;
  const details = { ...told, status, retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined };
  if (status === 408) return new BackendError('timeout', details);
  if (status === 429) return new BackendError('busy', details);
  if (status >= 500 && status !== 511) return new BackendError('server', details);
  // A proxy in front of the backend refuses large uploads with a page of its own.
  if (told || status === 413) return new BackendError('refused', details);
  // Somebody else answered, such as a Wi-Fi sign-in page. Its 200 saved nothing and its 401 or 403 refuses nothing.
  return new BackendError('intercepted', details);
}
