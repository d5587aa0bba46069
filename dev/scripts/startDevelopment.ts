import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import {
  defineApi,
  defineBackgroundServices,
  definePhoneBundler,
  definePreview,
  definePythonService,
  exitUnlessServerIsInstalled,
  getPorts,
} from './stack';

const ports = getPorts();

exitUnlessServerIsInstalled();
const { command, cwd, env } = definePythonService('database', 'manage.py prepare_database', ports);
const preparation = spawnSync(command, {
  cwd,
  env: { ...process.env, ...env },
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
Browser preview  http://localhost:${ports.preview}
API              http://localhost:${ports.api}
Mailbox          http://localhost:${ports.api}/dev/mail
Metro (phone)    http://localhost:${ports.metro}
`);

const { result } = concurrently(
  [
    // The API listens on every interface, so that a phone on the same network reaches it.
    defineApi(ports, '--host 0.0.0.0 --reload --reload-dir plenum --reload-dir dev'),
    ...defineBackgroundServices(ports),
    definePreview(ports),
    // Raw mode gives Metro the terminal, which it needs for the QR code and its shortcuts.
    { ...definePhoneBundler(ports), raw: true },
  ],
  { killOthersOn: ['success', 'failure'] },
);
result.catch(() => (process.exitCode = 1));
