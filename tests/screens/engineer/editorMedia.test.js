import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/renderApp';
import { goToSection, openEditor } from '../../support/reports';

const MEGABYTE = 1024 * 1024;

async function openMediaSection() {
  const app = await openEditor();
  await goToSection('Media');
  return app;
}

function buildPdf(sizeBytes) {
  return {
    uri: 'file:///warranty.pdf',
    name: 'Warranty card.pdf',
    mime: 'application/pdf',
    sizeBytes,
  };
}

test('a photo is stored compressed', async () => {
  const { device } = await openMediaSection();

  await pressButton('Take photo');

  expect([...device.storedFiles.values()]).toEqual(['file:///photo.heic.compressed']);
});

test('a scan is attached as a document', async () => {
  await openMediaSection();

  await pressButton('Scan document');

  expect(screen.getByLabelText('Caption for Document 1')).toBeOnTheScreen();
});

test('a PDF of 15 MB is attached with its name as the caption', async () => {
  const { device } = await openMediaSection();
  device.camera.pickFiles.mockResolvedValue([buildPdf(15 * MEGABYTE)]);

  await pressButton('PDF or file');

  expect(screen.getByLabelText('Caption for Document 1')).toHaveDisplayValue('Warranty card');
});

test('a PDF above 15 MB is rejected by name', async () => {
  const { device } = await openMediaSection();
  device.camera.pickFiles.mockResolvedValue([buildPdf(15 * MEGABYTE + 1)]);

  await pressButton('PDF or file');

  expect(
    screen.getByText('“Warranty card.pdf” is 15.1 MB. Documents must be 15 MB or less.'),
  ).toBeOnTheScreen();
});

test('the 31st attachment is rejected', async () => {
  const { device } = await openMediaSection();
  device.camera.pickFiles.mockResolvedValue(Array(31).fill(buildPdf(1)));

  await pressButton('PDF or file');

  expect(device.storedFiles.size).toBe(30);
  expect(screen.getByText(/A report can hold up to 30/)).toBeOnTheScreen();
});

test('a denied camera offers the settings link', async () => {
  const { device } = await openMediaSection();
  device.camera.takePhoto.mockResolvedValue('denied');
  await pressButton('Take photo');

  await pressButton('Open settings');

  expect(device.externalApps.openSettings).toHaveBeenCalled();
});

test('a denied camera offers the file picker', async () => {
  const { device } = await openMediaSection();
  device.camera.takePhoto.mockResolvedValue('denied');
  device.camera.pickFiles.mockResolvedValue([{ uri: 'file:///a.png', mime: 'image/png' }]);
  await pressButton('Take photo');

  await pressButton('Pick from files');

  expect(screen.getByLabelText('Caption for Photo 1')).toBeOnTheScreen();
});

test('a photo taken while the app was killed is attached on resume', async () => {
  const { device, restartApp } = await openMediaSection();
  device.camera.takePhoto.mockReturnValue(new Promise(() => undefined));
  device.camera.getPendingPhotos.mockResolvedValue([
    { uri: 'file:///pending.jpg', mime: 'image/jpeg' },
  ]);
  await pressButton('Take photo');

  await restartApp();
  await pressButton('Resume report');

  expect(screen.getByLabelText('Caption for Photo 1')).toBeOnTheScreen();
});

test('a photo that fails after the engineer has left the section shows a message', async () => {
  const { device } = await openMediaSection();
  let rejectCompression;
  device.camera.compressImage.mockReturnValue(
    new Promise((_resolve, reject) => (rejectCompression = reject)),
  );
  await pressButton('Take photo');
  await pressButton('Next: Summary');

  await act(async () => rejectCompression(new Error('ENOSPC')));

  expect(screen.getByText(/The picture couldn't be saved/)).toBeOnTheScreen();
});
