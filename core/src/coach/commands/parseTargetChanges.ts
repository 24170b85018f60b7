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

/** Each pattern captures the preposition and the amount. */
const TARGET_PATTERNS = TARGET_FORMS.map(([target, nameSource, unitSource]) => ({
  target,
  pattern: new RegExp(
    `^(?:(?:my|the|daily|new|target) )*(?:${nameSource})(?: (?:target|goal|intake|up|down))*(?: (to|at|by|is|=)|:)? ?(${NUMBER_SOURCE}) ?(?:${unitSource})?(?: a day| per day|/day| daily| from now on)?$`,
  ),
}));

function parseTargetChange(text: string, verb: string, locale: string): TargetChange | null {
  for (const { target, pattern } of TARGET_PATTERNS) {
    const [, preposition, amountText = ''] = pattern.exec(text) ?? [];
    const amount = parseNumber(amountText, locale);
    if (amount === null) continue;
    const direction = INCREASE_VERBS.includes(verb) ? 'increase' : DECREASE_VERBS.includes(verb) ? 'decrease' : null;
    if (preposition === 'by') return direction && { target, operation: direction, amount };
    // "Raise protein 20 g" could mean "by" or "to".
    return direction && !preposition ? null : { target, operation: 'set', amount };
  }
  return null;
}

/** Parses lowercase `clauses` such as "set protein to 180 g" and "fat to 60"; null unless all of them change a target. */
export function parseTargetChanges(clauses: readonly string[], locale: string): TargetChange[] | null {
  const changes: TargetChange[] = [];
  // Without a verb or one of these words, "protein 30 g" describes something that was eaten.
  let verb = /\b(?:target|goal|to)\b/.test(clauses[0] ?? '') ? 'set' : null;
  for (const clause of clauses) {
    verb = VERB_PATTERN.exec(clause)?.[1] ?? verb;
    const change = verb === null ? null : parseTargetChange(clause.replace(VERB_PATTERN, ''), verb, locale);
    if (!change) return null;
    changes.push(change);
  }
  return changes;
}
