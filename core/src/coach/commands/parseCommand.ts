import { addDays } from '../../dates/localDate';
import { extractMealTime } from '../../nutrition/matching/extractMealTime';
import { replaceNumberWords } from '../../nutrition/matching/numberWords';
import { READINESS_SIGNAL_TYPES } from '../../recovery/readiness';
import { expandFractionCharacters } from '../../units/parseNumber';
import type { CoachCommand, ParseOptions } from './coachCommand';
import { parseCardio } from './parseCardio';
import { parseReadings } from './parseReadings';
import { parseTargetChanges } from './parseTargetChanges';
import { parseStrengthWorkout, parseWorkoutEdit } from './parseWorkoutCommands';

/** Longer text is prose, which the model reads. */
const MAX_COMMAND_LENGTH = 300;
const COURTESY_PATTERN = /^(?:(?:hey|hi|ok|okay|coach|please|pls|(?:can|could|would) you),? )+|,? (?:please|thanks)$/g;
const LOGGING_PREFIX_PATTERN = /^(?:(?:log|record|track|add|i|i've|just|only|also|my|workout:?) )+/;
const CLAUSE_SEPARATOR_PATTERN = /,? and (?!\d+ ?min)|[,;] /;
/** "Run 5k tonight" is a plan, and "could you run 5k" a question. */
const INTENTION_PATTERN =
  /^(?:i )?(?:sleep|run|ride|walk|swim) .*\b(?:tonight|this evening|(?!today|yesterday)\w+day)\b|\byou (?:sleep|run|ride|walk|swim)\b/i;
const BARE_WEIGHT_PATTERN = /^\d{2,3}(?:[.,]\d+)? ?(?:kg|lb)s?$/;

function parseLog(text: string, options: ParseOptions): CoachCommand | null {
  const { today, locale } = options;
  const { remainder, dayOffset } = extractMealTime(text, today);
  const statement = remainder.replace(/^[\s,;:]+|[\s,;]+$/g, '');
  const clauses = statement.split(CLAUSE_SEPARATOR_PATTERN).map((clause) => clause.replace(LOGGING_PREFIX_PATTERN, ''));
  const date = addDays(today, dayOffset);

  const isBodyWeight = BARE_WEIGHT_PATTERN.test(statement) && !options.hasCurrentExercise;
  const readings = (isBodyWeight ? [`weight ${statement}`] : clauses).flatMap((clause) =>
    parseReadings(clause, locale),
  );
  if (readings.every((reading) => reading !== null)) {
    // A night's sleep, HRV and resting heart rate belong to the wake date.
    const isOvernight =
      text.includes('last night') &&
      READINESS_SIGNAL_TYPES.some((signalType) => readings.some(({ type }) => type === signalType));
    return { action: 'log_metric', date: isOvernight ? today : date, readings };
  }
  const draft = parseCardio(clauses.join(';'), options) ?? parseStrengthWorkout(clauses, options);
  return draft && { action: 'log_workout', date, draft };
}

/** Parses a plain command about targets, body readings or workouts. It returns null unless it understands every word. */
export function parseCommand(text: string, options: ParseOptions): CoachCommand | null {
  const isQuestion = text.includes('?') && !/\b(?:can|could|would) you\b/i.test(text);
  if (text.length > MAX_COMMAND_LENGTH || isQuestion || INTENTION_PATTERN.test(text)) return null;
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
