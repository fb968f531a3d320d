import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {LocalBackend} from '../../dev/backend/startLocalBackend';

/** The production entry point in a child process, on the same database as `backend`. */
export async function spawnBackendProcess(backend: LocalBackend, nodeOptions: string[] = []) {
  const child = spawn(process.execPath, [...nodeOptions, '--import', 'tsx', 'backend/main.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // As `npm run backend` sets it.
      MALLOC_ARENA_MAX: '2',
      DATABASE_URL: backend.databaseUrl,
      SMTP_URL: backend.inbox.smtpUrl,
      MAIL_FROM: 'no-reply@aotoji.test',
      SECRET_KEY: backend.context.secretKey.toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    void exited.then(([exitCode]) => reject(new Error(`Backend exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    /** Resolves to the exit code. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
