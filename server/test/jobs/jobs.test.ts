import { expect, vi } from 'vitest';
import { z } from 'zod';
import { JobsService } from '../../src/jobs/jobs.service';
import { it } from '../support/fixtures';

async function enqueueTestJob(server, runJob) {
  const jobs = server.app.get(JobsService);
  jobs.registerJob('test_job', z.unknown(), runJob);
  await jobs.enqueueJobs([{ identifier: 'test_job', payload: {}, maxAttempts: 1 }]);
  return jobs;
}

function setLockAge(server, ageS: number) {
  return server.queryRows(
    `update graphile_worker._private_jobs
     set locked_by = coalesce(locked_by, 'other-worker'), locked_at = now() - $1 * interval '1 second'`,
    [ageS],
  );
}

it.for([
  [60, 1],
  [0, 0],
])(
  'runs a job that a silent worker locked %i s ago %i times',
  async ([ageS, runCount], { server }) => {
    const runJob = vi.fn();
    const jobs = await enqueueTestJob(server, runJob);
    await setLockAge(server, ageS);

    await jobs.maintainJobLocks();
    await jobs.runDueJobs();

    expect(runJob).toHaveBeenCalledTimes(runCount);
  },
);

it('keeps the lock of a long job that is still running', async ({ server }) => {
  let lockedJobs = [];
  const jobs = await enqueueTestJob(server, async () => {
    await setLockAge(server, 600);
    await jobs.maintainJobLocks();
    lockedJobs = await server.queryRows(
      'select from graphile_worker.jobs where locked_by is not null',
    );
  });

  await jobs.runDueJobs();

  expect(lockedJobs).toHaveLength(1);
});

it('deletes a job that has used all its attempts', async ({ server }) => {
  const jobs = await enqueueTestJob(server, () => Promise.reject(new Error('Failure')));
  await jobs.runDueJobs();
  await expect
    .poll(() => server.queryRows('select from graphile_worker.jobs where last_error is not null'))
    .toHaveLength(1);

  await server.runScheduledJob('delete_failed_jobs');

  await expect.poll(() => server.queryRows('select from graphile_worker.jobs')).toEqual([]);
});
