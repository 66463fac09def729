import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Logger } from './common/logger';
import { JobsService } from './jobs/jobs.service';

/** Starts the job scheduler and the listener. SIGINT and SIGTERM drain both. */
export async function startServer(
  app: NestFastifyApplication,
  { host, port }: { host: string; port: number },
): Promise<void> {
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.init();
  await app.get(JobsService).startWorker();
  await app.listen(port, host);
  app.get(Logger).info({ url: await app.getUrl() }, 'server listening');
}
