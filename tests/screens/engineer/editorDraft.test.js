import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildParameterItem } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { pressButton, typeText } from '../../support/renderApp';
import { goToSection, openEditor } from '../../support/reports';
import { buildPreviousReport } from '../../support/trends';

const FIVE_PARAMETERS = ['A', 'B', 'C', 'D', 'E'].map((name) =>
  buildParameterItem({ key: name, label: `Reading ${name}` }),
);

test('opening a job does not start it', async () => {
  const { network } = await openEditor();

  expect(network.getRequests('POST /reports')).toEqual([]);
});

test('the first edit starts the job once, with the location fix', async () => {
  const { network } = await openEditor();

  await typeText('Discharge pressure', '7');
  await typeText('Discharge pressure', '7.5');

  expect(network.getRequests('POST /reports')).toMatchObject([
    { body: { jobId: 'job-1', lat: 18.6, lng: 73.8 } },
  ]);
});

test('acceptance check 6: a reading above the range is flagged', async () => {
  await openEditor();

  await typeText('Discharge pressure', '12');

  expect(screen.getByText('2 bar above range. You can still submit.')).toBeOnTheScreen();
});

test('shows the previous reading beside the field', async () => {
  const previousReport = buildPreviousReport({
    parameters: [{ key: 'pressure', unit: 'bar', value: 7.4 }],
  });

  await openEditor({ assignment: buildAssignment({ previousReport }) });

  expect(screen.getByText('6 to 10 · last 7.4')).toBeOnTheScreen();
});

test('shows the parsed value on blur', async () => {
  await openEditor();
  await typeText('Discharge pressure', '7,5');

  fireEvent(screen.getByLabelText('Discharge pressure'), 'blur');

  expect(screen.getByLabelText('Discharge pressure')).toHaveDisplayValue('7.5');
});

test.each(['7.5.1', 'abc'])('shows a field error for %j', async (text) => {
  await openEditor();

  await typeText('Discharge pressure', text);

  expect(screen.getByText('Enter a number, like 7.5.')).toBeOnTheScreen();
});

test('the sign button negates a reading whose range is negative', async () => {
  await openEditor({
    assignment: buildAssignment({
      parameterItems: [buildParameterItem({ label: 'Dew point', min: -70, max: -20 })],
    }),
  });
  await typeText('Dew point', '40');

  await pressButton('Change sign of Dew point');

  expect(screen.getByLabelText('Dew point')).toHaveDisplayValue('-40');
});

test('typing in one field re-renders no other field', async () => {
  await openEditor({ assignment: buildAssignment({ parameterItems: FIVE_PARAMETERS }) });
  // Each render of a field passes a new onChangeText closure to its input.
  const getHandlers = () =>
    FIVE_PARAMETERS.map(({ label }) => screen.getByLabelText(label).props.onChangeText);
  const handlersBefore = getHandlers();

  await typeText('Reading B', '7');

  expect(getHandlers().map((handler, index) => handler !== handlersBefore[index])).toEqual([
    false,
    true,
    false,
    false,
    false,
  ]);
});

test('readings are restored if the app is killed behind the camera', async () => {
  const { device, restartApp } = await openEditor({
    assignment: buildAssignment({ parameterItems: FIVE_PARAMETERS }),
  });
  for (const { label } of FIVE_PARAMETERS) await typeText(label, '8');
  device.camera.takePhoto.mockReturnValue(new Promise(() => undefined));
  await goToSection('Media');
  await pressButton('Take photo');

  await restartApp();
  await pressButton('Resume report');
  await goToSection('Parameters');

  expect(screen.getAllByDisplayValue('8')).toHaveLength(5);
});

test('shows a note if no location was captured', async () => {
  const device = createFakeDevice();
  device.location.getCoordinates.mockResolvedValue(null);
  await openEditor({ device });

  await goToSection('Summary');

  expect(screen.getByText('Location not captured')).toBeOnTheScreen();
});

test('deleting a draft resets the job on the phone and on the server', async () => {
  const { network } = await openEditor();
  await typeText('Discharge pressure', '7.5');
  await pressButton('Job details');
  await pressButton('Delete draft');

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Start report' })).toBeOnTheScreen();
  expect(network.getRequests('DELETE /reports/*')).toHaveLength(1);
});

test('the running hours keypad has a Next key', async () => {
  await openEditor();

  await goToSection('Summary');

  expect(screen.getByLabelText('Running hours')).toHaveProp('enterKeyHint', 'next');
});
