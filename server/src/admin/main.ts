import { exitWithError } from '../common/exit';
import { createLogger } from '../common/logger';
import { parseConfig } from '../config';
import { createServer } from '../create-server';
import { createProductionDependencies } from '../production-dependencies';
import { createAdminProgram } from './program';

const program = createAdminProgram({
  // The application starts only when a command runs, so `--help` needs no configuration.
  runWithApp: async (runCommand) => {
    const logger = createLogger('warn', process.stderr);
    const app = await createServer(createProductionDependencies(parseConfig(process.env), logger));
    try {
      return await runCommand(await app.init());
    } finally {
      await app.close();
    }
  },
  printOutput: (text) => process.stdout.write(`${text}\n`),
});

await program.parseAsync().catch(exitWithError);
