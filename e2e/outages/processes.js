import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import {
  defineApi,
  defineMailbox,
  definePythonService,
  defineWorker,
} from '../../dev/scripts/stack';
import { PORTS } from '../support/addresses';

const REDIS_PORT = PORTS.api + 1;
const DATABASE_PROXY_PORT = PORTS.api + 2;
const DATABASE_URL = new URL(process.env.DATABASE_URL ?? 'postgres:///plenum_dev');

const SERVICE_ENV = {
  REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
  DATABASE_URL: Object.assign(new URL(DATABASE_URL), {
    hostname: '127.0.0.1',
    port: DATABASE_PROXY_PORT,
  }).href,
};

function isPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** `stopService` kills the process without a graceful shutdown, as a crash would. */
function createProcessService({ command, cwd, env }, port) {
  let child = null;
  return {
    async startService() {
      child = spawn(`exec ${command}`, {
        cwd,
        env: { ...process.env, ...env, ...SERVICE_ENV },
        shell: true,
        stdio: 'ignore',
      });
      if (port) await expect.poll(() => isPortOpen(port)).toBe(true);
    },
    async stopService() {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
      child = null;
    },
  };
}

/** The services reach PostgreSQL through this proxy, so that a test can cut every connection. */
function createDatabaseProxy() {
  const port = Number(DATABASE_URL.port || 5432);
  const target = DATABASE_URL.hostname
    ? { host: DATABASE_URL.hostname, port }
    : { path: `${process.env.PGHOST ?? '/var/run/postgresql'}/.s.PGSQL.${port}` };
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  return {
    startService: () => once(server.listen(DATABASE_PROXY_PORT, '127.0.0.1'), 'listening'),
    stopService() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

export const services = {
  database: createDatabaseProxy(),
  redis: createProcessService(
    { command: `redis-server --bind 127.0.0.1 --port ${REDIS_PORT} --save ''` },
    REDIS_PORT,
  ),
  smtp: createProcessService(defineMailbox(PORTS), PORTS.smtp),
  worker: createProcessService(defineWorker(PORTS)),
  api: createProcessService(defineApi(PORTS), PORTS.api),
};

export function runPython(pythonArguments) {
  const { command, cwd, env } = definePythonService('command', pythonArguments, PORTS);
  return promisify(exec)(command, {
    cwd,
    env: { ...process.env, ...env, REDIS_URL: SERVICE_ENV.REDIS_URL },
  });
}
