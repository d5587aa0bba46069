import { ACCOUNTS, createApiClient } from '../support/api';
import { getButton, launchApp, openInbox, openTab, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { createVisitor } from '../support/onboarding';
import { createQuery, postReply } from '../support/queries';

test("coordinator's bell and inbox", async ({ page }) => {
  await launchApp(page, ACCOUNTS.coordinator);
  await getButton(page, /^Notifications, /).waitFor();
  await openInbox(page);
  await page.getByRole('img', { name: 'Unread' }).first().waitFor();
  await captureScreen(page, 'coordinator');
});

test("engineer's inbox", async ({ page }) => {
  await launchApp(page, ACCOUNTS.engineer);
  await openInbox(page);
  await getButton(page, /assigned to you/)
    .first()
    .waitFor();
  await captureScreen(page, 'engineer');
});

test('email switch and long Hindi text', async ({ page }) => {
  const email = await createVisitor();
  const visitor = await launchApp(page, email);
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const query = await createQuery(email, {
    subject: 'हमारे नए कारखाने के लिए 37 किलोवाट स्क्रू कंप्रेसर और ड्रायर की कीमत और डिलीवरी का समय',
    message: 'कृपया कीमत और डिलीवरी का समय बताइए।',
  });
  await postReply(query, 'हमारे सेल्स इंजीनियर कल सुबह आपको फ़ोन करेंगे और पूरा कोटेशन भेजेंगे। '.repeat(4));
  await coordinator.postJson(`/queries/${query.id}/close`);
  await coordinator.postJson(`/onboarding/${visitor.user.id}/reject`, {
    reason: "We couldn't verify your company. Enter its full registered name.",
  });
  await page.reload();
  await openTab(page, 'Profile');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'email-switch');
  await openTab(page, 'Products');
  await openInbox(page);
  await getButton(page, /^New reply/).waitFor();
  await captureScreen(page, 'long-text');
  await getButton(page, 'Mark all as read').click();
  await getButton(page, 'Mark all as read').waitFor({ state: 'detached' });
  await captureScreen(page, 'all-read');
});
