/** A JSON client for tests. Other response bodies are returned as a Buffer. */
export function createHttpClient(origin: string, defaultHeaders: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...defaultHeaders },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
    withHeaders: (headers: Record<string, string>) =>
      createHttpClient(origin, { ...defaultHeaders, ...headers }),
  };
}

/** Starts `count` operations together and returns their results. */
export function runConcurrently<Result>(
  count: number,
  runOperation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => runOperation(index)));
}

/** Returns the number of responses with each status, such as `{ 200: 1, 401: 19 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
