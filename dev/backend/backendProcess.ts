import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');

/** Runs the production entry on a free port, with only `environment`. Rejects with its log if it exits first. */
export async function startBackendProcess(environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'backend/main.ts'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {USER: process.env.USER, PORT: '0', ...environment},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'close');
  const port = await new Promise<string>((resolve, reject) => {
    let log = '';
    child.stdout.on('data', function findPort(chunk) {
      log += chunk;
      const match = log.match(/"port":(\d+),"msg":"Listening"/);
      if (match) {
        child.stdout.off('data', findPort).resume();
        resolve(match[1]);
      }
    });
    exit.then(([code]) =>
      reject(new Error(`The backend exited with code ${code}: ${log}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
