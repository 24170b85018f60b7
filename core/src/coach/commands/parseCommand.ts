import { addDays } from '../../dates/localDate';
import { extractMealTime } from '../../nutrition/matching/extractMealTime';
import { replaceNumberWords } from '../../nutrition/matching/numberWords';
import { expandFractionCharacters } from '../../units/parseNumber';
import type { CoachCommand, ParseOptions } from './coachCommand';
import { parseReadings } from './parseReadings';
import { parseTargetChanges } from './parseTargetChanges';
import { parseCardio, parseStrengthWorkout, parseWorkoutEdit } from './parseWorkoutCommands';

/** Longer text is prose, which the model reads. */
const MAX_COMMAND_LENGTH = 300;
const COURTESY_PATTERN = /^(?:(?:hey|hi|ok|okay|coach|please|pls|(?:can|could|would) you),? )+|,? (?:please|thanks)$/g;
const LOGGING_PREFIX_PATTERN = /^(?:(?:log|record|track|add|i|i've|just|also|my|workout:?) )+/;
const CLAUSE_SEPARATOR_PATTERN = /,? and (?!\d+ ?min)|[,;] /;

function parseLog(text: string, options: ParseOptions): CoachCommand | null {
  const { today, locale } = options;
  const { remainder, dayOffset } = extractMealTime(text);
  const statement = remainder.replace(/^[\s,;:]+|[\s,;]+$/g, '');
  const clauses = statement.split(CLAUSE_SEPARATOR_PATTERN).map((clause) => clause.replace(LOGGING_PREFIX_PATTERN, ''));
  const date = addDays(today, dayOffset);

  const readings = clauses.flatMap((clause) => parseReadings(clause, locale));
  if (readings.every((reading) => reading !== null)) {
    // Sleep belongs to the wake date.
    const isLastNightsSleep = text.includes('last night') && readings.some(({ type }) => type === 'sleep_min');
    return { action: 'log_metric', date: isLastNightsSleep ? today : date, readings };
  }
  const draft = parseCardio(clauses.join(';'), options) ?? parseStrengthWorkout(clauses, options);
  return draft && { action: 'log_workout', date, draft };
}

/** Parses a plain command about targets, body readings or workouts. It returns null unless it understands every word. */
export function parseCommand(text: string, options: ParseOptions): CoachCommand | null {
  const isQuestion = text.includes('?') && !/\b(?:can|could|would) you\b/i.test(text);
  if (text.length > MAX_COMMAND_LENGTH || isQuestion) return null;
  const command = replaceNumberWords(expandFractionCharacters(text))
    .toLowerCase()
    .trim()
    .replace(/’/g, "'")
    .replace(/\s*\n\s*/g, '; ')
    .replace(/\s+/g, ' ')
    .replace(/[\s.!?]+$/, '')
    .replace(COURTESY_PATTERN, '');

  const changes = parseTargetChanges(command.split(CLAUSE_SEPARATOR_PATTERN), options.locale);
  if (changes) return { action: 'set_targets', changes };
  return parseWorkoutEdit(command, options) ?? parseLog(command, options);
}
