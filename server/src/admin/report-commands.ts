import type { Command } from 'commander';
import type { AdminContext } from './admin-command';

export const addReportCommands: (program: Command, context: AdminContext) => void = () => {};
