import type { Command } from 'commander';
import { EvaluatorService } from '../alerts/evaluator/evaluator.service';
import { setCommandAction, type AdminContext } from './admin-command';

export function addAlertCommands(program: Command, context: AdminContext): void {
  const alerts = program.command('alerts').description('weather alerts');
  const evaluate = alerts
    .command('evaluate')
    .description('evaluate every rule now; a running server sends the pushes');
  setCommandAction(evaluate, context, {
    runCommand: (app) => app.get(EvaluatorService).evaluateRules(),
    formatResult: ({ eventCount, failedLocationCount }) =>
      `Events created: ${eventCount}\nLocations without a forecast: ${failedLocationCount}`,
  });
}
