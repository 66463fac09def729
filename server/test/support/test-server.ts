import { randomUUID } from 'node:crypto';
import { findSignInCode, type User } from '@dinfa/core';
import { Pool } from 'pg';
import type { Clock } from '../../src/common/clock';
import { createServer } from '../../src/create-server';
import { JobsService } from '../../src/jobs/jobs.service';
import { createFakeDependencies } from '../fakes/fake-dependencies';
import { createHttpClient } from './http-client';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** Starts the real server with fake outside services. Jobs run only when a test runs them. */
export async function startTestServer<TestClock extends Clock>(
  databaseUrl: string,
  clock: TestClock,
) {
  const dependencies = createFakeDependencies(databaseUrl, clock);
  const app = await createServer(dependencies);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const guest = createHttpClient(url);
  const jobs = app.get(JobsService);
  let signInCount = 0;

  /** Returns the body for `POST /auth/verify`. Each call has its own client IP address. */
  async function requestSignIn(email: string, language = 'en') {
    const client = guest.withHeaders({ 'x-forwarded-for': `2001:db8::${++signInCount}` });
    const { body } = await client.post('/auth/request', { email, language });
    const code = findSignInCode(dependencies.mailer.getLatestLink(email));
    return { requestId: body.requestId, code };
  }

  /** Signs in through the API and returns an HTTP client that sends the session token. */
  async function signIn(email = `${randomUUID()}@example.com`, language = 'en') {
    const { body } = await guest.post('/auth/verify', await requestSignIn(email, language));
    const client = guest.withHeaders({ authorization: `Bearer ${body.token}` });
    return { ...client, token: body.token as string, user: body.user as User };
  }

  async function runScheduledJob(name: string) {
    const payload = { _cron: { ts: clock.getNow().toISOString() } };
    await jobs.enqueueJobs([{ identifier: name, payload }]);
    await jobs.runDueJobs();
  }

  async function queryRows(statement: string, values: unknown[] = []) {
    return (await app.get(Pool).query(statement, values)).rows;
  }

  return { ...dependencies, app, url, guest, requestSignIn, signIn, runScheduledJob, queryRows };
}
