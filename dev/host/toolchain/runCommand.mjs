import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Shows the command's output, and rejects unless it exits with 0. */
export async function runCommand(command, commandArguments, options = {}) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
  });
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(
      `"${command} ${commandArguments.join(' ')}" exited with ${exitCode ?? signal}`,
    );
  }
}
