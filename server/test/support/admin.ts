import { createAdminProgram } from '../../src/admin/program';
import type { TestServer } from './test-server';

/** Runs an operator command against `server` and returns what it printed. */
export async function runAdminCommand(server: TestServer, args: string[]) {
  const lines: string[] = [];
  const program = createAdminProgram({
    runWithApp: (runCommand) => runCommand(server.app),
    printOutput: (text) => lines.push(text),
  });
  await program.parseAsync(args, { from: 'user' });
  return lines.join('\n');
}
