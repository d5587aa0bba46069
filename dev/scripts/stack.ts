/** The processes that make up a local Plenum, shared by `npm run dev` and the end-to-end tests. */
import { existsSync } from 'node:fs';
import path from 'node:path';

export type Ports = { api: number; smtp: number; metro: number; preview: number };
export type Service = { name: string; command: string; cwd: string; env: Record<string, string> };

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH =
  process.platform === 'win32' ? '.venv\\Scripts\\python.exe' : '.venv/bin/python';
// Offline mode skips the requests to Expo's servers, which Plenum does not use.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** PLENUM_PORT_OFFSET moves every port, so that several checkouts can run side by side. */
export function getPorts(baseOffset = 0): Ports {
  const offset = baseOffset + Number(process.env.PLENUM_PORT_OFFSET ?? 0);
  return { api: 8000 + offset, smtp: 8025 + offset, metro: 8081 + offset, preview: 8082 + offset };
}

export function exitUnlessServerIsInstalled(): void {
  if (existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH))) return;
  console.error('server/.venv is missing; run: poetry -C server install');
  process.exit(1);
}

export function definePythonService(name: string, pythonArguments: string, ports: Ports): Service {
  return {
    name,
    command: `${PYTHON_PATH} ${pythonArguments}`,
    cwd: SERVER_DIRECTORY,
    env: { DJANGO_SETTINGS_MODULE: 'dev.settings', SMTP_PORT: String(ports.smtp) },
  };
}

export function defineApi(ports: Ports, uvicornOptions = ''): Service {
  return definePythonService(
    'api',
    `-m uvicorn plenum.config.asgi:application --port ${ports.api} --lifespan off --timeout-keep-alive 120 --log-level warning ${uvicornOptions}`,
    ports,
  );
}

export function defineMailbox(ports: Ports): Service {
  return definePythonService('mail', 'manage.py run_mailbox', ports);
}

export function defineWorker(ports: Ports): Service {
  return definePythonService(
    'worker',
    `-m celery --app plenum.config --quiet worker --pool threads --hostname plenum-${ports.api} --without-mingle --without-gossip`,
    ports,
  );
}

/** Without REDIS_URL there is no worker, and tasks run inline. */
export function defineBackgroundServices(ports: Ports): Service[] {
  return [defineMailbox(ports), ...(process.env.REDIS_URL ? [defineWorker(ports)] : [])];
}

export function definePreview(ports: Ports): Service {
  return {
    name: 'preview',
    command: `expo start dev --localhost --port ${ports.preview}`,
    cwd: ROOT_DIRECTORY,
    env: {
      ...EXPO_ENV,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.api}`,
    },
  };
}

export function definePhoneBundler(ports: Ports): Service {
  return {
    name: 'metro',
    command: `expo start --port ${ports.metro}`,
    cwd: ROOT_DIRECTORY,
    env: process.stdout.isTTY ? EXPO_ENV : { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' },
  };
}
