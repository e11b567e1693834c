import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { findPython, PROJECT_ROOT, PYTHON_ENVIRONMENT } from './python';

export interface ApiServer {
  url: string;
  /** Resolves when the process has ended. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** The server has already printed the reason. */
export class ApiServerExitError extends Error {}

/** Runs `python -m dev.server` and resolves once it listens. Later output goes to `onLine`. */
export async function startApiServer(
  serverArguments: string[],
  onLine: (line: string) => void = console.log,
): Promise<ApiServer> {
  const server = spawn(findPython(), ['-m', 'dev.server', ...serverArguments], {
    cwd: PROJECT_ROOT,
    env: PYTHON_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    exited.then(([code]) => reject(new ApiServerExitError(`The API server exited with ${code}`)));
    createInterface(server.stdout).on('line', line => {
      const listeningUrl = /^API listening on (\S+)/.exec(line)?.[1];
      return listeningUrl ? resolve(listeningUrl) : onLine(line);
    });
  });

  return {
    url,
    exited,
    async stop() {
      server.kill();
      await exited;
    },
  };
}
