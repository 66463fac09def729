import { Command } from 'commander';
import type { AdminContext } from './admin-command';
import { addAlertCommands } from './alert-commands';
import { addReportCommands } from './report-commands';
import { addStationCommands } from './station-commands';

export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('admin')
    .description('Dinfa operator commands')
    .option('--json', 'print only JSON on standard output')
    .configureHelp({ showGlobalOptions: true });
  addAlertCommands(program, context);
  addReportCommands(program, context);
  addStationCommands(program, context);
  return program;
}
