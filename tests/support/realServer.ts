import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { retry } from 'es-toolkit';

export interface Credentials {
  email: string;
  password: string;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `towline-server` with `cliArguments` against the database at `databaseUrl`. */
export async function runServerCli(databaseUrl: string, cliArguments: string[], input = '') {
  const execution = promisify(execFile)('server/.venv/bin/towline-server', cliArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  execution.child.stdin?.end(input);
  await execution;
}

export async function createCoach(databaseUrl: string): Promise<Credentials> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@club.example`, password: randomUUID() };
  const cliArguments = ['create-coach', '--email', credentials.email, '--password-stdin'];
  await runServerCli(databaseUrl, cliArguments, credentials.password);
  return credentials;
}

/** Starts the Python server on a temporary PostgreSQL database, which `stop` drops. */
export async function startRealServer(port?: number) {
  port ??= await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(
    'server/.venv/bin/python',
    ['dev/server/main.py', '--port', String(port), '--temporary-database'],
    { env: process.env },
  );
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exit = once(serverProcess, 'close');
  const firstLine = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line').then(([line]) => line as string),
    exit.then(() => null),
  ]);
  if (firstLine === null) throw new Error(`The server exited at start-up:\n${errorOutput}`);
  const databaseUrl = firstLine.replace('Database: ', '');
  await retry(() => fetch(`${apiUrl}/health`), { retries: 300, delay: 100 });

  return {
    apiUrl,
    databaseUrl,
    createCoach: () => createCoach(databaseUrl),
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}
