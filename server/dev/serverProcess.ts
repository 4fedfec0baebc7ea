import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs a server as its own process on a free loopback port, which it must log as `"port":<number>`.
 * `command` starts with `exec`, so that signals reach the server and not its shell.
 */
export async function startServerProcess(command: string, environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const childProcess = spawn(command, {
    shell: true,
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      PORT: '0',
      LISTEN_ADDRESS: '127.0.0.1',
      PUBLIC_URL: 'https://dishbell.example',
      EMAIL_FROM: 'hello@dishbell.test',
      ...environment,
    },
  });
  const exitEvent = once(childProcess, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    childProcess.kill(signal);
    await exitEvent;
    return childProcess.exitCode;
  }

  const lines = createInterface(childProcess.stdout);
  const port = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => {
      const loggedPort = /"port":(\d+)/.exec(line)?.[1];
      if (loggedPort) {
        resolve(loggedPort);
      }
    });
    childProcess.on('exit', (exitCode) => reject(new Error(`server exited with code ${exitCode} before it listened`)));
  });
  lines.close();
  // Later log lines are read and discarded, so that the pipe never fills.
  childProcess.stdout.resume();
  return { url: `http://127.0.0.1:${port}`, childProcess, stop };
}
