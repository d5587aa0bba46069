import { ACCOUNTS, createJob } from '../support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  openTab,
  pressInDialog,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseOption, openJobDetail, registerEquipment } from '../support/dispatch';

test('list and submitted job', async ({ page }) => {
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Jobs');
  await getButton(page, /Job \d+/)
    .first()
    .waitFor();
  await captureScreen(page, 'list');
  await page.getByRole('searchbox', { name: /^Job/ }).fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'list-no-results');
  await getButton(page, 'Clear filters').click();
  await page.getByRole('radio', { name: /Unassigned/ }).click();
  await captureScreen(page, 'list-unassigned');
  await page.getByRole('radio', { name: /Submitted/ }).click();
  const submittedJob = getButton(page, /Job \d+.*Submitted/).first();
  await submittedJob.waitFor();
  await captureScreen(page, 'list-submitted');
  await submittedJob.click();
  await getText(page, 'Service report').waitFor();
  await captureScreen(page, 'detail-submitted');
  await getButton(page, 'Create follow-up job').click();
  await captureScreen(page, 'form-follow-up');
});

test('form', async ({ page }) => {
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Jobs');
  await getButton(page, 'New job').click();
  await getButton(page, 'Create job').click();
  await captureScreen(page, 'form-validation');
  await chooseOption(page, /^Equipment:/, /VP5-22031/);
  await getButton(page, /^Engineer:/).click();
  await getButton(page.getByRole('dialog'), /Imran Shaikh/).waitFor();
  await captureScreen(page, 'form-engineers');
  await pressInDialog(page, /Imran Shaikh/);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await disconnectApi(page);
  await getButton(page, 'Create job').click();
  await captureScreen(page, 'form-offline');
});

test('transitions', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo, {
    description: 'Trips on load. मशीन बीस मिनट बाद बंद हो जाती है।',
  });
  const coordinator = await launchApp(page, ACCOUNTS.coordinator);
  await openJobDetail(page, job);
  await getButton(page, 'Reschedule').waitFor();
  await captureScreen(page, 'detail');
  await getButton(page, 'Reschedule').click();
  await captureScreen(page, 'reschedule');
  await getButton(page, 'Save new time').click();
  await getButton(page, 'Reassign').click();
  await captureScreen(page, 'reassign-warning');
  await pressInDialog(page, 'Choose engineer');
  await getButton(page, /Leave unassigned/).waitFor();
  await captureScreen(page, 'reassign');
  await coordinator.postJson(`/jobs/${job.id}/assign`, { engineerId: null });
  await pressInDialog(page, /Imran Shaikh/);
  await getText(page, /just changed this job/).waitFor();
  await captureScreen(page, 'conflict');
  await chooseOption(page, 'Cancel job', 'Cancel job');
  await captureScreen(page, 'detail-cancelled');
});
