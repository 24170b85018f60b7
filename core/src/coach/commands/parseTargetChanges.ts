import type { Targets } from '../../records/schemas/goal';
import { parseNumber } from '../../units/parseNumber';
import type { TargetChange } from './coachCommand';
import { NUMBER_SOURCE } from './parseQuantity';

const INCREASE_VERBS = ['increase', 'raise', 'bump', 'up'];
const DECREASE_VERBS = ['decrease', 'lower', 'reduce', 'drop', 'cut'];
const VERB_PATTERN = new RegExp(
  `^(${['set', 'change', 'make', 'update', 'adjust', ...INCREASE_VERBS, ...DECREASE_VERBS].join('|')}) `,
);

const GRAM_SOURCE = 'g|gr|grams?';
const TARGET_FORMS: [target: keyof Targets, nameSource: string, unitSource: string][] = [
  ['targetKcal', 'calories?|k?cals?', 'calories|k?cals?'],
  ['proteinG', 'prot(?:ei|ie)ns?', GRAM_SOURCE],
  ['carbG', 'carbs?|carbohydrates?', GRAM_SOURCE],
  ['fatG', 'fats?', GRAM_SOURCE],
];

/** Without a verb, a smaller amount is more likely part of a meal ("protein 30 g") than a daily target. */
const MIN_DAILY_AMOUNTS: Targets = { targetKcal: 1500, proteinG: 80, carbG: 150, fatG: 50 };

/** Each pattern captures the preposition and the amount. */
const TARGET_PATTERNS = TARGET_FORMS.map(([target, nameSource, unitSource]) => ({
  target,
  pattern: new RegExp(
    `^(?:(?:my|the|daily|new|target) )*(?:${nameSource})(?: (?:target|goal|intake|up|down))*(?: (to|at|by|is|=)|:)? ?(${NUMBER_SOURCE}) ?(?:${unitSource})?(?: a day| per day|/day| daily| from now on)?$`,
  ),
}));

function findDirection(text: string, verb: string): 'increase' | 'decrease' | null {
  if (INCREASE_VERBS.includes(verb) || text.includes(' up ')) return 'increase';
  return DECREASE_VERBS.includes(verb) || text.includes(' down ') ? 'decrease' : null;
}

function parseTargetChange(text: string, verb: string | null, locale: string): TargetChange | null {
  for (const { target, pattern } of TARGET_PATTERNS) {
    const [, preposition, amountText = ''] = pattern.exec(text) ?? [];
    const amount = parseNumber(amountText, locale);
    if (amount === null) continue;
    if (verb === null && preposition !== 'by' && amount < MIN_DAILY_AMOUNTS[target]) return null;
    const direction = findDirection(text, verb ?? '');
    if (preposition === 'by') return direction && { target, operation: direction, amount };
    // "Raise protein 20 g" could mean "by" or "to".
    return direction && !preposition ? null : { target, operation: 'set', amount };
  }
  return null;
}

/** Parses lowercase `clauses` such as "set protein to 180 g" and "fat to 60"; null unless all of them change a target. */
export function parseTargetChanges(clauses: readonly string[], locale: string): TargetChange[] | null {
  const changes: TargetChange[] = [];
  let verb = /\b(?:target|goal|to)\b/.test(clauses[0] ?? '') ? 'set' : null;
  for (const clause of clauses) {
    verb = VERB_PATTERN.exec(clause)?.[1] ?? verb;
    const change = parseTargetChange(clause.replace(VERB_PATTERN, ''), verb, locale);
    if (!change) return null;
    changes.push(change);
  }
  return changes;
}
