import type { INestApplicationContext } from '@nestjs/common';
import type { Command } from 'commander';

type AppOperation<Result> = (app: INestApplicationContext) => Promise<Result>;

export interface AdminContext {
  runWithApp: <Result>(runCommand: AppOperation<Result>) => Promise<Result>;
  printOutput: (text: string) => void;
}

interface CommandAction<Result> {
  /** Makes one service call. It reads its input from `command.args` and `command.opts()`. */
  runCommand: (app: INestApplicationContext, command: Command) => Promise<Result>;
  formatResult: (result: Result) => string;
}

/** Makes `command` print its result as text, or as JSON with `--json`. */
export function setCommandAction<Result>(
  command: Command,
  { runWithApp, printOutput }: AdminContext,
  { runCommand, formatResult }: CommandAction<Result>,
): void {
  command.action(async () => {
    const result = await runWithApp((app) => runCommand(app, command));
    printOutput(command.optsWithGlobals().json ? JSON.stringify(result) : formatResult(result));
  });
}
