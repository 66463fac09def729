import { once } from 'node:events';
import { createServer } from 'node:http';
import { NetworkError } from '../../api/errors';
import { HttpClient } from '../../api/httpClient';

let server;

async function createClient(handleRequest, credentials = null) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return new HttpClient(`http://127.0.0.1:${server.address().port}`, credentials);
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('reports a token that the API rejects', async () => {
  const credentials = { token: 'token', onRejected: jest.fn() };
  const client = await createClient(
    (_, response) => response.writeHead(401).end('{"code":"unauthorized","message":""}'),
    credentials,
  );

  await expect(client.sendRequest({ path: '/me' })).rejects.toMatchObject({ status: 401 });
  expect(credentials.onRejected).toHaveBeenCalledTimes(1);
});

it.each([200, 401, 403])(
  "treats a captive portal's status %i page as a network failure",
  async (status) => {
    const client = await createClient((_, response) => response.writeHead(status).end('<html>'));

    await expect(client.sendRequest({ path: '/me' })).rejects.toBeInstanceOf(NetworkError);
  },
);

it('times out when no response comes', async () => {
  const client = await createClient(() => {});

  await expect(client.sendRequest({ path: '/me', timeoutMs: 20 })).rejects.toBeInstanceOf(
    NetworkError,
  );
});
