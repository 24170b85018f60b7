import { MINUTE_MS } from '@core/dates/localDate';

import { expect, test } from './support/fixtures';
import { answerProfileQuestions, requestSignUpCode } from './support/onboardingSteps';

test('acceptance 1: a new account sees "Set your goal" and no Q-Score', async ({ app, page, server }) => {
  await app.openSignedOut();
  const email = await requestSignUpCode(app);
  await app.getField('Code').fill(await server.getSignInCode(email));
  await app.tapButton('I understand');
  await answerProfileQuestions(app);
  await expect(app.getHeading('Your goal')).toBeVisible();
  await app.tapButton('Close');

  await expect(app.getHeading('Set your goal')).toBeVisible();
  await expect(page.getByRole('img', { name: 'No Q-Score yet' })).toContainText('—');
});

test('a wrong code gets an inline error', async ({ app, server }) => {
  await app.openSignedOut();
  const code = await server.getSignInCode(await requestSignUpCode(app));
  await app.getField('Code').fill(code === '000000' ? '000001' : '000000');
  await expect(app.getText('That code isn’t right')).toBeVisible();
});

test('an expired code gets an inline error', async ({ app, server }) => {
  await app.openSignedOut();
  const code = await server.getSignInCode(await requestSignUpCode(app));
  await server.configureServices({ clockOffsetMs: 11 * MINUTE_MS });
  await app.getField('Code').fill(code);
  await expect(app.getText('That code has expired')).toBeVisible();
});

test('the demo member signs in with one tap', async ({ app }) => {
  await app.openSignedOut();
  await app.tapButton('Use the demo member');
  await expect(app.getText(/Progress · week 8/)).toBeVisible();
});

test('renewing an expired subscription opens the app', async ({ app }) => {
  await app.openAsMember({}, { devSettings: { billing: 'expired' } });
  await app.tapButton('Renew');
  await expect(app.getHeading('Set your goal')).toBeVisible();
});

test('a refused payment keeps the paywall and says why', async ({ app }) => {
  await app.openAsMember({}, { devSettings: { billing: 'none', purchaseOutcome: 'refused' } });
  await app.tapButton('Subscribe');
  await expect(app.getHeading('The payment didn’t go through')).toBeVisible();
});

test('an unreachable store keeps the last known status', async ({ app, page }) => {
  await app.openAsMember();
  await expect(app.getHeading('Set your goal')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('quotient-dev:billing', 'unreachable'));
  await page.reload();
  await expect(app.getHeading('Set your goal')).toBeVisible();
});
