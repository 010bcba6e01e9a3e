// Starts the API and the app's dev entry, and stops each when the other ends.
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { retry } from 'es-toolkit';
import { pushDemoData } from '@dev/demo/pushDemoData';
import { DEMO_LOGIN } from '@dev/demoLogin';
import logins from '@dev/logins.json';

const PYTHON_PATH = 'server/.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock -r server/requirements-dev.lock -e server';
const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const API_URL = `http://127.0.0.1:${API_PORT}`;

const childProcesses: ChildProcess[] = [];

function startProcess(command: string, commandArguments: string[]): void {
  const childProcess = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
  });
  childProcess.on('exit', (exitCode) => process.exit(exitCode));
  childProcesses.push(childProcess);
}

function printAddresses(): void {
  console.log(`\nTowline  http://localhost:${APP_PORT}\nAPI      ${API_URL}\n`);
  for (const { email, password, description } of logins) {
    console.log(`${email.padEnd(24)} ${password}  ${description}`);
  }
  console.log();
}

async function startDevelopment(): Promise<void> {
  if (spawnSync(PYTHON_PATH, ['-c', 'import towline_server.main']).status !== 0) {
    console.error(`The server's packages are not installed. Run:\n  ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  // Every interface, so that a development build on the same network reaches the API.
  startProcess(PYTHON_PATH, ['dev/server/main.py', '--host', '0.0.0.0', '--port', API_PORT]);
  await retry(() => fetch(`${API_URL}/health`), { delay: 200 });
  await pushDemoData({ apiUrl: API_URL, ...DEMO_LOGIN });
  printAddresses();
  startProcess('expo', ['start', 'dev', '--dev-client', '--port', APP_PORT]);
}

process.on('exit', () => {
  for (const childProcess of childProcesses) childProcess.kill();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
void startDevelopment();
