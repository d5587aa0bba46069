import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildEquipment } from '../../support/builders';
import { advanceTime, pressButton, typeText } from '../../support/renderApp';
import { fillReport, openEditor, signReport } from '../../support/reports';

function getSubmissions(network) {
  return network.getRequests('POST /reports/*/submit').map(({ body }) => body);
}

test('acceptance check 5: Submit jumps to a failed item without a comment', async () => {
  await openEditor();
  await fillReport({ result: 'Failed' });

  await pressButton('Submit report');

  expect(screen.getByTestId('checklist-air_filter')).toHaveTextContent(
    /Add a comment for a failed item/,
  );
});

test('acceptance check 8: hours below the current value block submission', async () => {
  await openEditor();
  await fillReport({ runningHours: '4,900' });

  await pressButton('Submit report');

  expect(screen.getByText("Running hours can't be less than 5,000.")).toBeOnTheScreen();
});

test('a missing signature blocks submission', async () => {
  await openEditor();
  await fillReport();

  await pressButton('Submit report');

  expect(screen.getByText('Ask the customer to sign.')).toBeOnTheScreen();
});

test('a signed report ends on the completion screen', async () => {
  await openEditor();
  await fillReport();
  await signReport();

  await pressButton('Submit report');

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});

test('a double tap on Submit sends one report', async () => {
  const { network } = await openEditor();
  await fillReport();
  await signReport();
  const button = screen.getByRole('button', { name: 'Submit report' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(getSubmissions(network)).toHaveLength(1);
});

test('52,000 hours a month after 5,000 asks for confirmation', async () => {
  await openEditor();
  await fillReport({ runningHours: '52,000' });

  await pressButton('Add signature');

  expect(screen.getByText('Is 52,000 h right?')).toBeOnTheScreen();
});

test.each([
  ['a failed item', 'running', { result: 'Failed', comment: 'Torn' }, 'Down', 'down'],
  ['equipment that is down', 'down', {}, 'Running', 'running'],
])('%s prompts for the status', async (_name, status, answers, choice, expectedStatus) => {
  const { network } = await openEditor({
    assignment: buildAssignment({ equipment: buildEquipment({ status }) }),
  });
  await fillReport(answers);
  await signReport();
  await pressButton('Submit report');

  await pressButton(choice);

  expect(getSubmissions(network)).toMatchObject([{ equipmentStatus: expectedStatus }]);
});

test('a confirmed edit of signed content clears the signature', async () => {
  await openEditor();
  await fillReport();
  await signReport();
  await typeText('Work done', 'More');

  await pressButton('Clear signature');

  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('More');
  expect(screen.getByRole('button', { name: 'Add signature' })).toBeOnTheScreen();
});

test('a declined edit of signed content changes nothing', async () => {
  await openEditor();
  await fillReport();
  await signReport();
  await typeText('Work done', 'More');

  await pressButton('Keep as signed');

  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Sign again' })).toBeOnTheScreen();
});
