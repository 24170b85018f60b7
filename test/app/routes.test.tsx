import { fireEvent, screen } from 'expo-router/testing-library';

import { createHistory } from '../../core/__tests__/support/createHistory';
import { renderApp } from '../support/renderApp';

const history = createHistory(7);

test.each([
  ['/', 'kcal left'],
  ['/food', 'Breakfast'],
  ['/food/add', 'Add food'],
  ['/training', 'Start workout'],
  ['/exercises/back-squat', 'Back squat'],
  ['/body', 'True weight'],
  ['/body?segment=recovery', 'Muscle recovery'],
  ['/body?segment=meds', 'Vitamin D'],
  ['/coach', 'Not medical advice'],
  ['/goal', 'Or pick a goal'],
  ['/settings', 'Export your data'],
])('offline, %s shows "%s"', async (url, expectedText) => {
  await renderApp(url, history);
  expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
});

test('onboarding refuses a minor', async () => {
  await renderApp('/', {});
  fireEvent.press(await screen.findByText('I understand'));
  fireEvent.changeText(await screen.findByLabelText('Birth year'), String(new Date().getFullYear() - 16));
  fireEvent.press(screen.getByText('Continue'));
  expect(await screen.findByText('Quotient is for people aged 18 or over.')).toBeOnTheScreen();
});

test('a save on a full phone says so and keeps the input', async () => {
  const { keyValueStorage } = await renderApp('/settings/targets', history);
  fireEvent.changeText(await screen.findByLabelText('Protein'), '160');
  keyValueStorage.limitWrites(0);
  fireEvent.press(screen.getByText('Save targets'));
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('160');
});
