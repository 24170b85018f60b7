import { createRecord, expect, test } from '../e2e/support/fixtures';
import { answerProfileQuestions, requestSignUpCode } from '../e2e/support/onboardingSteps';
import { rejectNextSync } from '../e2e/support/rejectNextSync';
import { captureScreen } from './captureScreen';

test('onboarding', async ({ app, page, server }) => {
  await app.openSignedOut({ devSettings: { billing: 'none' } });
  await expect(app.getHeading('Quotient')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');
  await app.tapButton('Sign in');
  await captureScreen(page, 'onboarding-email');
  await app.tapButton('Back');
  const email = await requestSignUpCode(app);
  await app.getField('Code').fill('000000');
  await expect(app.getText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'onboarding-code-error');
  await app.getField('Code').fill(await server.getSignInCode(email));
  await expect(app.getButton('I understand')).toBeVisible();
  await captureScreen(page, 'onboarding-disclaimer');
  await app.tapButton('I understand');
  await captureScreen(page, 'paywall-new');
  await app.tapButton('Subscribe');
  await answerProfileQuestions(app, (stepName) => captureScreen(page, `onboarding-profile-${stepName}`));
});

for (const billing of ['expired', 'refused', 'pending', 'unreachable']) {
  test(`paywall when the store is ${billing}`, async ({ app, page }) => {
    await app.openAsMember({}, { devSettings: { billing } });
    await expect(app.getHeading('Membership')).toBeVisible();
    await captureScreen(page, `paywall-${billing}`);
  });
}

test('first sync without a connection', async ({ app, page }) => {
  await app.setOffline(true);
  await app.openAsMember();
  await expect(app.getHeading('Needs connection')).toBeVisible();
  await captureScreen(page, 'onboarding-first-sync-offline');
});

test('first sync with an expired session', async ({ app, page }) => {
  const credentials = {
    accessToken: 'expired',
    refreshToken: 'expired',
    user: { id: 'member', email: 'a@example.com' },
  };
  await app.openSignedOut({ devSettings: { credentials: JSON.stringify(credentials) } });
  await expect(app.getHeading('Sign in again')).toBeVisible();
  await captureScreen(page, 'onboarding-first-sync-expired');
  await app.tapButton('Go to sign-in');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('settings', async ({ app, page }) => {
  await app.openAsMember(
    { goals: [createRecord('goals')], metrics: [createRecord('metrics')] },
    { path: '/settings', devSettings: { pushPermission: 'denied' } },
  );
  await expect(app.getButton('Profile')).toBeVisible();
  await captureScreen(page, 'settings');
  for (const title of [
    'Profile',
    'Goal and targets',
    'Diet and allergies',
    'Equipment and plates',
    'Units and appearance',
    'Reminders',
    'Privacy',
    'Data credits',
  ]) {
    await app.tapButton(title);
    await captureScreen(page, `settings-${title.toLowerCase().replaceAll(' ', '-')}`);
    await app.tapButton('Back');
  }
  for (const title of ['Export', 'Sign out', 'Delete account']) {
    await app.tapButton(new RegExp(`^${title}`));
    await captureScreen(page, `settings-${title.toLowerCase().replaceAll(' ', '-')}`);
    await app.tapButton('Close');
  }
  await rejectNextSync(page);
  await page.getByRole('switch', { name: 'Share cycle data with the coach' }).click();
  await app.tapButton(/1 change didn’t sync/);
  await captureScreen(page, 'settings-sync-failed');
});
