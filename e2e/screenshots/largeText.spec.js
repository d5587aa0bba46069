import { ACCOUNTS, cancelJob, createJob } from '../support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  leaveScreen,
  openScreen,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { registerEquipment } from '../support/dispatch';
import { buildPerson } from '../support/onboarding';
import { completeReport, PHOTO_PATHS } from '../support/reportEditor';

// Each row is a screen: its name, its tab and the buttons that open it.
const SCREENS_BY_ACCOUNT = {
  visitor: [
    ['products', 'Products'],
    ['product', 'Products', /Vayu S22/],
    ['profile', 'Profile'],
  ],
  customer: [
    ['equipment', 'Equipment'],
    ['unit', 'Equipment', /VS22-10482/],
    ['queries', 'Queries'],
    ['thread', 'Queries', /No pressure above/],
    ['query-form', 'Queries', 'Raise query'],
    ['customer-dashboard', 'Dashboard'],
    ['report', 'Dashboard', /Preventive/],
  ],
  engineer: [
    ['my-jobs', 'My Jobs'],
    ['notifications', 'My Jobs', /^Notifications/],
  ],
  salesEngineer: [
    ['meetings', 'Meetings'],
    ['meeting-form', 'Meetings', 'New meeting'],
    ['enquiries', 'Enquiries'],
    ['enquiry', 'Enquiries', /Indus Polymers/],
    ['sales-dashboard', 'Dashboard'],
  ],
  coordinator: [
    ['onboarding', 'Onboarding'],
    ['applicant', 'Onboarding', 'Review'],
    ['jobs', 'Jobs'],
    ['job', 'Jobs', /Job \d+/],
    ['coordinator-dashboard', 'Dashboard'],
    ['customer', 'Dashboard', 'Customers', /Deccan Forge/],
    ['due-soon', 'Dashboard', 'Due soon'],
    ['needs-attention', 'Dashboard', /Needs attention/],
  ],
};

const FONT_SCALE_BY_WIDTH = { 320: 1.3, 390: 2 };

/** Captures the top of the screen and the content that follows it. */
async function captureScrolledScreen(page, name) {
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  await captureScreen(page, name);
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.7);
  await page.mouse.wheel(0, height * 0.6);
  await captureScreen(page, `${name}-scrolled`);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(
    (fontScale) => localStorage.setItem('fontScale', fontScale),
    FONT_SCALE_BY_WIDTH[page.viewportSize().width],
  );
});

for (const [account, screens] of Object.entries(SCREENS_BY_ACCOUNT)) {
  test(`${account} screens`, async ({ page }) => {
    await launchApp(page, ACCOUNTS[account]);
    for (const [name, tab, ...buttonNames] of screens) {
      await openScreen(page, tab, buttonNames);
      await captureScrolledScreen(page, name);
      await leaveScreen(page, buttonNames.length);
    }
  });
}

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');
  await page.getByLabel('Email').fill(buildPerson().signInEmail);
  await getButton(page, 'Sign in').click();
  await page.getByLabel('6-digit code').fill('123');
  await captureScreen(page, 'sign-in-code');
});

test('report', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job, { photoPaths: PHOTO_PATHS.slice(0, 1) });
  for (const section of ['Parameters', 'Checklist', 'Media', 'Summary']) {
    await getButton(page, section).click();
    await captureScreen(page, `editor-${section.toLowerCase()}`);
  }
  await disconnectApi(page);
  await getButton(page, 'Submit report').click();
  await getText(page, 'Report saved').waitFor();
  await captureScreen(page, 'completion');
  await getButton(page, 'View uploads').click();
  await captureScreen(page, 'uploads');
  await cancelJob(job);
});
