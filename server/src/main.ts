import { exitWithError } from './common/exit';
import { parseConfig } from './config';
import { createServer } from './create-server';
import { createProductionDependencies } from './production-dependencies';
import { startServer } from './start-server';

try {
  const config = parseConfig(process.env);
  const app = await createServer(createProductionDependencies(config));
  await startServer(app, { host: config.HOST, port: config.PORT });
} catch (error) {
  exitWithError(error);
}
