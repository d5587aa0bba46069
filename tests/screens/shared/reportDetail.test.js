import { screen } from '@testing-library/react-native';

import {
  buildCustomerUser,
  buildEquipment,
  buildParameterItem,
  buildReport,
} from '../../support/builders';
import { buildPage } from '../../support/fakeNetwork';
import { pressButton, renderApp } from '../../support/renderApp';

async function openReport(report = buildReport({ number: 1042 })) {
  const app = await renderApp({
    user: buildCustomerUser(),
    routes: {
      'GET /equipment': buildPage([buildEquipment()]),
      'GET /equipment/status-counts': [],
      'GET /equipment/equipment-1': buildEquipment(),
      'GET /sites': buildPage([]),
      'GET /reports': buildPage([report]),
      'GET /reports/report-1': report,
    },
  });
  await pressButton(/VS22-10482/);
  await pressButton(/Oil changed/);
  return app;
}

test('Share PDF downloads the file with the token and opens the share sheet', async () => {
  const { device } = await openReport();

  await pressButton('Share PDF');

  expect(device.files.downloadFile.mock.calls[0][0]).toEqual({
    uri: 'https://api.plenum.test/reports/report-1/pdf',
    headers: { Authorization: 'Token token-user-2' },
  });
  expect(device.externalApps.shareFile).toHaveBeenCalledWith(
    'file:///downloads/report-1/Service-report-1042.pdf',
    'application/pdf',
  );
});

test('a second tap during the download is ignored', async () => {
  const { device } = await openReport();
  device.files.downloadFile.mockReturnValue(new Promise(() => undefined));

  await pressButton('Share PDF');
  await pressButton('Share PDF');

  expect(device.files.downloadFile).toHaveBeenCalledTimes(1);
});

test('a failed download shows a message', async () => {
  const { device } = await openReport();
  device.files.downloadFile.mockRejectedValue(new Error('Network request failed'));

  await pressButton('Share PDF');

  expect(
    screen.getByText("Couldn't share the PDF. Check your connection and try again."),
  ).toBeOnTheScreen();
});

test('the history opens a report with its out-of-range flag', async () => {
  await openReport(
    buildReport({ parameters: [buildParameterItem({ value: 12, outOfRange: true })] }),
  );

  expect(screen.getByText('12 bar')).toBeOnTheScreen();
  expect(screen.getByText('Out of range')).toBeOnTheScreen();
});

test('the photo viewer moves to the next photo', async () => {
  const attachments = ['Gauge', 'Filter'].map((caption) => ({
    id: caption,
    caption,
    kind: 'photo',
    mime: 'image/jpeg',
  }));
  await openReport(buildReport({ attachments }));
  await pressButton('View Gauge');

  await pressButton('Next photo');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test("a document is downloaded with the token and opened in the phone's viewer", async () => {
  const attachments = [
    {
      id: 'pdf-1',
      caption: 'Certificate',
      kind: 'document',
      mime: 'application/pdf',
      sizeBytes: 2048,
    },
  ];
  const { device } = await openReport(buildReport({ attachments }));

  await pressButton(/Certificate/);

  expect(device.files.downloadFile.mock.calls[0][0]).toEqual({
    uri: 'https://api.plenum.test/attachments/pdf-1',
    headers: { Authorization: 'Token token-user-2' },
  });
  expect(device.externalApps.openDocument).toHaveBeenCalledWith(
    'file:///downloads/pdf-1/Document.pdf',
    'application/pdf',
  );
});
