import { randomUUID } from 'node:crypto';
import { getItem, type AlertCondition } from '@dinfa/core';
import { EvaluatorService } from '../../../server/src/alerts/evaluator/evaluator.service';
import { AlertRulesService } from '../../../server/src/alerts/rules/alert-rules.service';
import { PlotsService } from '../../../server/src/plots/plots.service';
import type { SeedContext } from '.';

/** The temperature threshold is low enough to fire on any day of the demo weather. */
const DEMO_CONDITIONS: AlertCondition[] = [
  { type: 'storm', threshold: 0 },
  { type: 'rain', threshold: 2 },
  { type: 'tempChange', threshold: 3 },
];

export async function seedAlerts({ app, userIds }: SeedContext): Promise<void> {
  const userId = getItem(userIds, 0);
  const { items: plots } = await app.get(PlotsService).listPlots(userId, undefined);
  for (const plot of plots.slice(0, 2)) {
    for (const condition of DEMO_CONDITIONS) {
      await app
        .get(AlertRulesService)
        .createRule(userId, { ...condition, id: randomUUID(), plotId: plot.id, enabled: true });
    }
  }
  await app.get(EvaluatorService).evaluateRules();
}
