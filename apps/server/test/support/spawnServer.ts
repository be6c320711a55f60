import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import manifest from '../../package.json' with { type: 'json' };

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const LISTENING_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

/** Runs the command of an npm script on a free loopback port, with `environment` only. */
export function spawnServer(scriptName: 'start' | 'dev', environment: Record<string, string>) {
  const nodeArguments = manifest.scripts[scriptName].split(' ').slice(1);
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = once(childProcess, 'close').then(([code]) => code as number | null);

  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  /** Resolves with the first match, and rejects if the process exits without one. */
  async function waitForOutput(pattern: RegExp): Promise<string> {
    const match = output.match(pattern);
    if (match) return match[0];

    const event = await Promise.race([once(childProcess.stdout, 'data'), exitCode]);
    if (!Array.isArray(event)) throw new Error(`the server exited with code ${event}:\n${output}`);
    return waitForOutput(pattern);
  }

  return {
    processId: childProcess.pid,
    exitCode,
    getOutput: () => output,
    waitForOutput,
    waitForUrl: () => waitForOutput(LISTENING_URL_PATTERN),
    /** Sends SIGTERM, and resolves with the exit code. */
    stop() {
      childProcess.kill('SIGTERM');
      return exitCode;
    },
  };
}
