import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { describe, expect, vi } from 'vitest';
import { EvaluatorService } from '../../src/alerts/evaluator/evaluator.service';
import { AlertPushesRepository } from '../../src/alerts/push/alert-pushes.repository';
import { JobsService } from '../../src/jobs/jobs.service';
import { createPlot } from '../plots/requests';
import { it } from './fixtures';
import { createRule, listEvents, runEvaluator } from './requests';

function listBodies(server, grower) {
  return server.pushSender.pushes
    .filter((push) => push.userId === grower.user.id)
    .map((push) => push.body);
}

describe('policy', () => {
  it('sends one push for a plot and the current location at one point', async ({
    server,
    grower,
  }) => {
    await grower.put('/me/location', { lat: 16, lon: 103 });
    await createRule(grower, { plotId: 'current' });

    await runEvaluator(server);

    expect(await listEvents(grower)).toHaveLength(2);
    expect(listBodies(server, grower)).toEqual([
      'Rain 15 mm/h today 15:00: North field, Your location',
    ]);
  });

  it('pushes a forecast day once, and once more within 6 hours of its start', async ({
    server,
    grower,
  }) => {
    for (let hoursAhead = 28; hoursAhead >= 0; hoursAhead--) {
      server.weatherSource.hourOverrides = { [hoursAhead]: { rainMm: 15 } };
      await runEvaluator(server);
      server.clock.advanceTime(HOUR_MS);
    }

    expect(listBodies(server, grower)).toEqual([
      'Rain 15 mm/h tomorrow 14:00: North field',
      'Rain 15 mm/h today 14:00: North field',
    ]);
  });

  it('records the daily temperature cycle without a push', async ({ server, grower }) => {
    server.weatherSource.hourOverrides = { [-19]: { tempC: 34 }, 5: { tempC: 34 } };
    await createRule(grower, { type: 'tempChange', threshold: 5 });

    await runEvaluator(server);

    expect(await listEvents(grower)).toMatchObject([{ type: 'tempChange', value: 6 }]);
    expect(listBodies(server, grower)).toEqual([]);
  });
});

describe('text', () => {
  it("is in the user's language", async ({ server, grower }) => {
    await grower.patch('/me', { language: 'th' });

    await runEvaluator(server);

    expect(listBodies(server, grower)).toEqual(['ฝนตก 15 มม./ชม. วันนี้ 15:00: North field']);
  });

  it('names three plots and counts the rest', async ({ server, grower }) => {
    for (const name of ['A', 'B', 'C', 'D']) {
      await createRule(grower, { plotId: (await createPlot(grower, { name })).id });
    }

    await runEvaluator(server);

    expect(listBodies(server, grower)).toEqual(['Rain 15 mm/h today 15:00: A, B, C and 2 more']);
  });
});

describe('failures', () => {
  async function failOneRun(server) {
    server.pushSender.isFailing = true;
    await runEvaluator(server);
    server.pushSender.isFailing = false;
    server.weatherSource.hourOverrides = {};
  }

  it('stores the event when sending fails', async ({ server, grower }) => {
    await failOneRun(server);

    expect(await listEvents(grower)).toHaveLength(1);
  });

  it.for([
    [1, 1],
    [7, 0],
  ])(
    '%i h after a failed send has pushed %i times',
    async ([delayH, pushCount], { server, grower }) => {
      await failOneRun(server);
      server.clock.advanceTime(delayH * HOUR_MS);

      await runEvaluator(server);

      expect(listBodies(server, grower)).toHaveLength(pushCount);
    },
  );

  it('sends a push when the lease of a crashed attempt has ended', async ({ server, grower }) => {
    const { app, clock } = server;
    await app.get(EvaluatorService).evaluateRules();
    const leaseEnd = addMilliseconds(clock.now, MINUTE_MS);
    await app.get(AlertPushesRepository).leasePushes(grower.user.id, clock.now, leaseEnd);
    await app.get(JobsService).runDueJobs();

    clock.advanceTime(MINUTE_MS);
    await server.queryRows('update graphile_worker._private_jobs set run_at = now()');
    await app.get(JobsService).runDueJobs();

    expect(listBodies(server, grower)).toHaveLength(1);
  });

  it('loses neither the event nor the push when a run stops between them', async ({
    server,
    grower,
  }) => {
    vi.spyOn(server.app.get(JobsService), 'enqueueJobs').mockRejectedValueOnce(new Error('Crash'));
    await expect(server.app.get(EvaluatorService).evaluateRules()).rejects.toThrow('Crash');
    server.clock.advanceTime(HOUR_MS);

    await runEvaluator(server);

    expect(await listEvents(grower)).toHaveLength(1);
    expect(listBodies(server, grower)).toHaveLength(1);
  });
});
