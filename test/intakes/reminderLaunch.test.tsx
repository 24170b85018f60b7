import { fireEvent, screen } from 'expo-router/testing-library';

import { createScheduledIntake } from '../../core/__tests__/doses/doseFactories';
import { createRecord } from '../../core/__tests__/support/createRecord';
import * as fakePush from '../../dev/fakes/fakePush';
import { renderApp } from '../support/renderApp';

/** Starts the app with a pending tap, which `Push` reports to its first subscriber. */
async function launchFromReminder() {
  const intake = createScheduledIntake(1, ['08:00']);
  const pendingRoutes = [`/intakes/due?ids=${intake.id}`];
  const push = fakePush.createFakePush();
  jest.spyOn(fakePush, 'createFakePush').mockReturnValueOnce({
    ...push,
    subscribeToTaps(onTap) {
      for (const route of pendingRoutes.splice(0)) onTap(route);
      return push.subscribeToTaps(onTap);
    },
  });
  await renderApp('/', { profiles: [createRecord('profiles')], intakes: [intake] });
}

test('a reminder that launches the app opens its dose', async () => {
  await launchFromReminder();
  expect(await screen.findByText('Dose reminder')).toBeOnTheScreen();
});

test('closing a reminder that launched the app leads to Home', async () => {
  await launchFromReminder();
  fireEvent.press(await screen.findByText('Done'));
  expect(await screen.findByText('Set your goal')).toBeOnTheScreen();
});
