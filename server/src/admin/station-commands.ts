import type { Command } from 'commander';
import type { AdminContext } from './admin-command';

export const addStationCommands: (program: Command, context: AdminContext) => void = () => {};
