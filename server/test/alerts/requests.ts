import { randomUUID } from 'node:crypto';
import type { AlertRule, NewAlertRule } from '@dinfa/core';
import { JobsService } from '../../src/jobs/jobs.service';
import { createPlot } from '../plots/requests';
import type { TestServer, TestUser } from '../support/test-server';

export function buildNewRule(overrides: Partial<NewAlertRule> = {}) {
  return {
    id: randomUUID(),
    plotId: 'current',
    type: 'rain',
    enabled: true,
    threshold: 10,
    ...overrides,
  };
}

/** Creates a rain rule at 10 mm/h, on a new plot unless `overrides` names a location. */
export async function createRule(owner: TestUser, overrides: Partial<NewAlertRule> = {}) {
  const plotId = overrides.plotId ?? (await createPlot(owner)).id;
  return (await owner.post('/alert-rules', buildNewRule({ ...overrides, plotId })))
    .body as AlertRule;
}

/** Runs the hourly job and the push jobs that it starts. */
export async function runEvaluator(server: TestServer) {
  await server.runScheduledJob('evaluate_alert_rules');
  await server.app.get(JobsService).runDueJobs();
}

export async function listEvents(owner: TestUser) {
  return (await owner.get('/alert-events')).body.items;
}
