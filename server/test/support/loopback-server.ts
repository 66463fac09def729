import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';

/** Stands in for an outside HTTP service during one test, and records the requested URLs. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const requestUrls: URL[] = [];
  const server = createServer((request, response) => {
    requestUrls.push(new URL(request.url, 'http://127.0.0.1'));
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { origin: `http://127.0.0.1:${server.address().port}`, requestUrls };
}
