import { createTemporaryDatabase } from '../../dev/databases';
import { systemClock } from '../../server/src/common/clock';
import { startTestServer } from '../../server/test/support/test-server';
import { commands } from './commands';

// Jest cannot load the server's ES modules, so the server runs in this child process.
const database = await createTemporaryDatabase();
const server = await startTestServer(database.url, systemClock);

process.on('message', async ({ name, argument }) => {
  process.send({ result: await commands[name](server, argument) });
});
process.on('disconnect', async () => {
  await server.app.close();
  await database.dropDatabase();
});
process.send({ url: server.url });
