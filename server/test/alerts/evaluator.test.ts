import { DAY_MS, HOUR_MS } from '@dinfa/core';
import { expect, vi } from 'vitest';
import { KHON_KAEN } from '../../../core/test/builders';
import { EvaluatorService } from '../../src/alerts/evaluator/evaluator.service';
import { createPlot } from '../plots/requests';
import { runAdminCommand } from '../support/admin';
import { runConcurrently } from '../support/http-client';
import { it } from './fixtures';
import { createRule, listEvents, runEvaluator } from './requests';

it('creates one event and one push for 15 mm at +5 h, and nothing on the next run', async ({
  server,
  grower,
}) => {
  await runEvaluator(server);
  server.clock.advanceTime(HOUR_MS);
  await runEvaluator(server);

  expect(await listEvents(grower)).toMatchObject([
    { type: 'rain', value: 15, forecastTime: '2027-01-07T08:00:00.000Z', read: false },
  ]);
  expect(server.pushSender.pushes).toEqual([
    {
      userId: grower.user.id,
      title: 'Rain 15 mm/h',
      body: 'Rain 15 mm/h today 15:00: North field',
    },
  ]);
});

it.for([
  [6 * HOUR_MS - 1, 1],
  [6 * HOUR_MS, 2],
])('after %i ms has fired %i times', async ([delayMs, eventCount], { server, grower }) => {
  await runEvaluator(server);
  server.clock.advanceTime(delayMs);

  await runEvaluator(server);

  expect(await listEvents(grower)).toHaveLength(eventCount);
});

it('writes no duplicate when evaluators run together', async ({ server, grower }) => {
  await runConcurrently(19, () => createRule(grower));

  await runConcurrently(3, () => server.app.get(EvaluatorService).evaluateRules());

  expect(await listEvents(grower)).toHaveLength(20);
});

it.for([
  [
    'is disabled',
    (grower) => grower.put(`/alert-rules/${grower.rule.id}`, { ...grower.rule, enabled: false }),
  ],
  ['is deleted', (grower) => grower.delete(`/alert-rules/${grower.rule.id}`)],
  ['has lost its plot', (grower) => grower.delete(`/plots/${grower.rule.plotId}`)],
])('skips a rule that %s', async ([, changeRule], { server, grower }) => {
  await grower.put('/me/location', KHON_KAEN);
  await changeRule(grower);

  await runEvaluator(server);

  expect(await listEvents(grower)).toEqual([]);
});

it('skips a current-location rule until the phone has sent a position', async ({
  server,
  grower,
}) => {
  await createRule(grower, { plotId: 'current' });

  await runEvaluator(server);

  expect(await listEvents(grower)).toMatchObject([{ plotName: 'North field' }]);
});

it("continues after one location's forecast fails", async ({ server, grower }) => {
  const plot = await createPlot(grower, { kind: 'point', points: [KHON_KAEN] });
  await createRule(grower, { plotId: plot.id });
  vi.spyOn(server.weatherSource, 'fetchSeries').mockRejectedValueOnce(new Error('Source failure'));

  const output = await runAdminCommand(server, ['alerts', 'evaluate', '--json']);

  expect(JSON.parse(output)).toEqual({ eventCount: 1, failedLocationCount: 1 });
});

it('marks an event as read', async ({ server, grower }) => {
  await runEvaluator(server);
  const [event] = await listEvents(grower);

  await grower.patch(`/alert-events/${event.id}`, { read: true });

  expect(await listEvents(grower)).toEqual([{ ...event, read: true }]);
});

it('deletes events after 90 days', async ({ server, grower }) => {
  await runEvaluator(server);
  server.clock.advanceTime(91 * DAY_MS);

  await server.runScheduledJob('delete_old_alert_history');

  expect(await listEvents(grower)).toEqual([]);
});
