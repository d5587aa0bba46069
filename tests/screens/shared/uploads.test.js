import { act, screen } from '@testing-library/react-native';

import { buildUser } from '../../support/builders';
import { buildErrorResponse, buildResponse } from '../../support/fakeNetwork';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import {
  ACCEPTING_REPORT_ROUTES,
  goToSection,
  openProfileWithQueuedReport,
} from '../../support/reports';

const FAILING_PHOTO_ROUTES = {
  'POST /attachments': ({ body }) =>
    body.kind === 'photo' ? buildResponse(500, '') : { id: body.id },
};

async function openUploads(options) {
  const app = await openProfileWithQueuedReport(options);
  await pressButton(/Uploads/);
  return app;
}

test('a queued report is sent when the network returns', async () => {
  const { device, network } = await openUploads({ isOffline: true });
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  network.isOffline = false;
  act(() => device.networkEvents.emit(true));
  await advanceTime();

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('Retry resumes a failed upload', async () => {
  const { network } = await openUploads({ routes: FAILING_PHOTO_ROUTES });
  await advanceTime(160_000);
  Object.assign(network.routes, ACCEPTING_REPORT_ROUTES);

  await pressButton('Retry');

  expect(network.getRequests('POST /reports/*/submit')[0].body.attachments).toHaveLength(1);
});

test('"Send without it" submits the report without the failed photo', async () => {
  const { network } = await openUploads({ routes: FAILING_PHOTO_ROUTES });
  await advanceTime(160_000);

  await pressButton('Send without it');
  await pressButton('Send report');

  expect(network.getRequests('POST /reports/*/submit')[0].body.attachments).toEqual([]);
});

test('a failed signature cannot be left out', async () => {
  await openUploads({
    routes: {
      'POST /attachments': ({ body }) =>
        body.kind === 'signature' ? buildResponse(500, '') : { id: body.id },
    },
  });

  await advanceTime(160_000);

  expect(screen.getByText(/The signature could not be uploaded/)).toBeOnTheScreen();
  expect(screen.queryByText('Send without it')).toBeNull();
});

test('correcting a rejected report keeps the signature and marks the correction', async () => {
  const { network } = await openUploads({
    routes: { 'POST /reports/*/submit': buildErrorResponse(400, 'Hours are too low.') },
  });
  await pressButton('Edit report');
  await goToSection('Summary');

  await typeText('Running hours', '5300');
  await pressButton('Submit report');

  expect(network.getRequests('POST /reports/*/submit')[1].body).toMatchObject({
    runningHours: 5300,
    signatureFileId: 'report-1-signature',
    isCorrectedAfterSigning: true,
  });
});

test("another user neither sees nor sends the first user's report", async () => {
  const { network } = await openUploads({ user: buildUser({ id: 'user-9' }) });

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect(network.getRequests('POST /reports')).toEqual([]);
});
