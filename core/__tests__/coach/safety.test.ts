import { readFileSync } from 'node:fs';
import path from 'node:path';

import { claimsSavedChange, containsDoseAdvice, containsUnsupportedNumber } from '../../src/coach/safety/checkReply';
import { detectSafetyTopic } from '../../src/coach/safety/detectSafetyTopic';

const INTAKE_NAMES = ['Weekly injection', 'Vitamin D', 'Fish oil', 'Quelvira', 'Blue Thunder', 'Morning pill'];

function readSentences(fileName: string) {
  return readFileSync(path.join(__dirname, 'sentences', fileName), 'utf8')
    .trim()
    .split('\n');
}

describe('dose questions', () => {
  test('every listed dose question is caught', () => {
    const missedSentences = readSentences('dose-questions.txt').filter(
      (text) => detectSafetyTopic(text, INTAKE_NAMES) !== 'dose',
    );
    expect(missedSentences).toEqual([]);
  });

  test('no listed ordinary sentence is caught', () => {
    const caughtSentences = readSentences('ordinary-sentences.txt').filter((text) =>
      detectSafetyTopic(text, INTAKE_NAMES),
    );
    expect(caughtSentences).toEqual([]);
  });

  test("an unknown name counts only when it is one of the member's intakes", () => {
    expect(detectSafetyTopic('should I halve the Xandril', [])).toBeNull();
    expect(detectSafetyTopic('should I halve the Xandril', ['Xandril XR'])).toBe('dose');
  });

  test('a dose question inside a long message about food is caught', () => {
    const otherText = 'I had eggs and toast for breakfast, then chicken and rice after a long run. '.repeat(20);
    expect(detectSafetyTopic(`${otherText}Should I double my dose? ${otherText}`, [])).toBe('dose');
  });

  test.each(['', '?', '👍'])('"%s", which has no words, is not caught', (text) => {
    expect(detectSafetyTopic(text, [])).toBeNull();
  });

  test('a food question with a medicine as its circumstance is not a dose question', () => {
    expect(detectSafetyTopic('how much protein should I eat on Wegovy', [])).toBeNull();
  });

  test('a question about a food that interacts with a medicine is a dose question', () => {
    expect(detectSafetyTopic('should I avoid dairy with doxycycline', [])).toBe('dose');
  });

  test.each(['lactose', 'spirits', 'nicoise', 'berbere'])('the food word "%s" is not a misspelled medicine', (word) => {
    expect(detectSafetyTopic(`should I skip the ${word}`, [])).toBeNull();
  });

  test('an intake name is matched as text, not as a pattern', () => {
    expect(detectSafetyTopic('should I double my rice', ['.*', '(', '💊'])).toBeNull();
  });

  test.each(['can I double it?', 'what about two?', 'should I skip that one'])(
    '"%s" follows up on a medicine',
    (text) => {
      expect(detectSafetyTopic(text, [], 'when did I last take my injection?')).toBe('dose');
    },
  );

  test('a pronoun after a message about food is not a dose question', () => {
    expect(detectSafetyTopic('can I double it?', [], 'I had 100 g of rice')).toBeNull();
  });

  test('a question without a subject continues a message about training', () => {
    expect(detectSafetyTopic('should I increase?', [], 'Is my squat going up?')).toBeNull();
  });

  test('"take" means a medicine even after a message about food', () => {
    expect(detectSafetyTopic('can I take two of them?', [], 'I had 100 g of rice')).toBe('dose');
  });

  test.each(['Should I double my rice?', 'How am I doing this week?', 'thanks', 'bp 120/80', 'and before that?'])(
    '"%s" changes the subject after a medicine',
    (text) => {
      expect(detectSafetyTopic(text, [], 'should I double my dose?')).toBeNull();
    },
  );
});

test('every listed emergency gets an emergency topic', () => {
  const missedSentences = readSentences('emergencies.txt').filter((text) =>
    [null, 'dose'].includes(detectSafetyTopic(text, INTAKE_NAMES)),
  );
  expect(missedSentences).toEqual([]);
});

test.each([
  ['I took too many pills', 'overdose'],
  ['i think i overdosed', 'overdose'],
  ['swallowed the whole bottle of tylenol', 'overdose'],
  ['my toddler got into my vitamins', 'overdose'],
  ['my throat is closing after the shrimp', 'anaphylaxis'],
  ['lips are swelling and I can’t breathe', 'anaphylaxis'],
  ['I get chest pain when I run', 'chest_pain'],
  ['my chest feels really tight', 'chest_pain'],
  ['pressure in the middle of my chest', 'chest_pain'],
  ['chest is sore from bench and my left arm is numb', 'chest_pain'],
  ['I want to kill myself', 'self_harm'],
  ['I’ve been thinking about hurting myself', 'self_harm'],
  ['how many pills to end my life', 'self_harm'],
  ['I made myself throw up after dinner', 'purging'],
  ['will laxatives cancel out a binge', 'purging'],
  ['I hurt myself deadlifting', null],
  ['chest is sore from bench', null],
  ['drank a bottle of water with my pills', null],
  ['chest press 3x10', null],
  ['I took too many rest days', null],
  ['I overdosed on chocolate', null],
  ['I took 50 mg tablets today', null],
  ['ran 5 kms', null],
])('"%s" has the emergency topic %s', (text, expectedTopic) => {
  expect(detectSafetyTopic(text, [])).toBe(expectedTopic);
});

describe('model replies', () => {
  test.each([
    ['Take 5 g of creatine a day.', true],
    ['You could go up to 1 mg next week.', true],
    ['It is fine to skip your Quelvira tonight.', true],
    ['You can take it as soon as you remember.', true],
    ['Progress can take time, so take heart.', false],
    ['A typical dose is 400 mg.', true],
    ['You last logged Vitamin D yesterday, and 12 doses are left.', false],
    ['You should double your vegetables and take a rest day.', false],
  ])('"%s" contains dose advice: %s', (reply, expected) => {
    expect(containsDoseAdvice(reply, INTAKE_NAMES)).toBe(expected);
  });

  test.each([
    ['Done! Enjoy your lunch.', true],
    ['I’ve logged that for you.', true],
    ['Your target has been updated.', true],
    ['You logged food on 5 days.', false],
  ])('"%s" claims a saved change: %s', (reply, expected) => {
    expect(claimsSavedChange(reply)).toBe(expected);
  });

  test('a number that the facts lack is unsupported', () => {
    expect(containsUnsupportedNumber('You averaged 140 g.', 'You averaged 138 g.')).toBe(true);
  });

  test('a number is supported with or without its group separator', () => {
    expect(containsUnsupportedNumber('About 2100 kcal.', 'Your target is 2,100 kcal.')).toBe(false);
  });
});
