/** Returns the options of `fetch`. A Buffer is sent as it is, and any other `body` as JSON. */
export function buildRequest(method: string, headers: Record<string, string>, body?: object): RequestInit {
  if (body === undefined) {
    return { method, headers };
  }
  if (Buffer.isBuffer(body)) {
    return { method, headers: { ...headers, 'content-type': 'application/octet-stream' }, body: new Uint8Array(body) };
  }
  return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}
