import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fromRoot } from '../node/project-root';

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM, and gives the exit code. */
  stop(): Promise<number | null>;
}

/** Runs a script that prints its address once it listens. If it ends first, rejects with what it said. */
export async function startServerProcess(
  environment: Record<string, string>,
  script = 'apps/server/src/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    cwd: fromRoot(),
    env: { ...process.env, ROLLBAR_TOKEN: '', ...environment },
  });
  const exited = once(child, 'exit');
  const complaints = text(child.stderr);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /^Listening at (\S+)/.exec(line);
      if (address) resolve(address[1]);
    });
    void exited.then(async () => reject(new Error(`Exit code ${child.exitCode}: ${await complaints}`)));
  });
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      return child.exitCode;
    },
  };
}
