import { SECOND_MS } from '@dinfa/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { exitWithError } from './common/exit';
import { Logger } from './common/logger';
import { isTransientDatabaseError } from './database/errors';
import { JobsService } from './jobs/jobs.service';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];
/** Shorter than the 30 s that Kubernetes allows before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

function limitShutdownDuration(app: NestFastifyApplication): void {
  // A keep-alive connection whose request was in flight would hold the listener open.
  setInterval(() => app.getHttpServer().closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  setTimeout(
    () => exitWithError(`Requests or jobs did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`),
    SHUTDOWN_TIMEOUT_MS,
  );
}

/**
 * graphile-worker does not await the statement that stores a job's result, so a dropped connection
 * would end the process. The job stays locked until `maintainJobLocks` requeues it.
 */
function handleDatabaseRejections(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isTransientDatabaseError(error)) throw error;
    logger.warn({ error }, 'background database statement failed');
  });
}

/** Starts the job scheduler and the listener. SIGINT and SIGTERM drain both. */
export async function startServer(
  app: NestFastifyApplication,
  { host, port }: { host: string; port: number },
): Promise<void> {
  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  for (const signal of SHUTDOWN_SIGNALS) process.once(signal, () => limitShutdownDuration(app));
  const logger = app.get(Logger);
  handleDatabaseRejections(logger);
  await app.init();
  await app.get(JobsService).startWorker();
  await app.listen(port, host);
  logger.info({ url: await app.getUrl() }, 'server listening');
}
