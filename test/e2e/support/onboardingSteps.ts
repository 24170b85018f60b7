import { randomUUID } from 'node:crypto';

import { type AppDriver, expect } from './fixtures';

/** From the welcome screen, requests a code for a new address and returns that address. */
export async function requestSignUpCode(app: AppDriver) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await app.tapButton('Create account');
  await app.getField('Email').fill(email);
  await app.tapButton('Send code');
  await expect(app.getHeading('Check your email')).toBeVisible();
  return email;
}

/** Answers as a woman of 35, 165 cm and 80 kg. `onStep` runs before each step is submitted. */
export async function answerProfileQuestions(app: AppDriver, onStep?: (stepName: string) => Promise<void>) {
  async function submitStep(stepName: string, label = 'Continue') {
    await onStep?.(stepName);
    await app.tapButton(label);
  }
  await app.getField('Birth year').fill(String(new Date().getFullYear() - 35));
  await app.tapOption('Female');
  await submitStep('identity');
  await app.tapTab('kg · cm');
  await app.getField('Height').fill('165');
  await app.getField('Weight').fill('80,0');
  for (const stepName of ['body', 'activity', 'training']) await submitStep(stepName);
  await submitStep('food', 'Finish');
}
