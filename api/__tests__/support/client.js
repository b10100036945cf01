/**
 * Calls a server as the holder of `token`: `get(path)`, `post(path, body)` and so on give `{ status, body, headers }`.
 * A Buffer is sent as it is, and an answer that is not JSON comes back as one.
 */
export function clientFor(url, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }
  const sending = (method) => (path, body, headers) => request(method, path, body, headers);
  return {
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: sending('POST'),
    put: sending('PUT'),
    patch: sending('PATCH'),
    delete: sending('DELETE'),
  };
}
