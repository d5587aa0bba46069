import { screen } from '@testing-library/react-native';

import { buildAssignment, buildSignedDraft } from './builders';
import { createFakeDevice } from './fakeDevice';
import { buildResponse } from './fakeNetwork';
import { pressButton, pressRadio, pressTab, renderApp, typeText } from './renderApp';
import { openUserStorage } from '../../src/storage/userStorage';
import { enqueueReport, saveDraft } from '../../src/sync/reportQueue';

export const ACCEPTING_REPORT_ROUTES = {
  'POST /reports': ({ body }) => ({ id: body.id }),
  'POST /attachments': ({ body }) => ({ id: body.id }),
  'POST /reports/*/submit': ({ pathSegments }) => ({ id: pathSegments[1] }),
  'DELETE /reports/*': buildResponse(204, ''),
};

/** Stores a submitted report with its files on `device`, as the editor does. */
export async function queueReport(device, draft = buildSignedDraft()) {
  const storage = await openUserStorage(device, 'user-1');
  for (const { path } of [...draft.content.attachments, draft.content.signature])
    await device.files.saveFile(`file:///${path}`, path);
  await saveDraft(storage, draft);
  await enqueueReport(storage, draft);
}

export function renderMyJobs({ assignments = [buildAssignment()], routes, ...options } = {}) {
  return renderApp({
    routes: {
      'GET /assignments': { results: assignments, next: null },
      ...ACCEPTING_REPORT_ROUTES,
      ...routes,
    },
    ...options,
  });
}

export async function openEditor({ assignment = buildAssignment(), ...options } = {}) {
  const app = await renderMyJobs({ assignments: [assignment], ...options });
  await pressButton(/(Start|Resume) report/);
  return app;
}

/** Moves through the sections with the footer, which is the same on both platforms. */
export async function goToSection(section) {
  while (screen.queryByRole('button', { name: 'Back' })) await pressButton('Back');
  const sections = ['Checklist', 'Media', 'Summary'];
  for (const name of sections.slice(0, sections.indexOf(section) + 1))
    await pressButton(`Next: ${name}`);
}

export async function fillReport({
  pressure = '7.5',
  result = 'OK',
  comment,
  runningHours = '5200',
} = {}) {
  await typeText('Discharge pressure', pressure);
  await pressButton('Next: Checklist');
  await pressRadio(`Air filter: ${result}`);
  if (comment) await typeText('Comment on Air filter', comment);
  await pressButton('Next: Media');
  await pressButton('Next: Summary');
  await typeText('Running hours', runningHours);
}

export async function signReport() {
  await pressButton('Add signature');
  await pressButton(/Draw stroke/i);
  await pressButton('Save signature');
}

export async function openProfileWithQueuedReport(options) {
  const device = createFakeDevice();
  await queueReport(device);
  const app = await renderMyJobs({ device, ...options });
  await pressTab('Profile');
  return app;
}
