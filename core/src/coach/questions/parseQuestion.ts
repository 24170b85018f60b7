import { addDays, type LocalDate } from '../../dates/localDate';
import { replaceNumberWords } from '../../nutrition/matching/numberWords';
import { normalizeText } from '../../text/normalizeText';
import { matchExercise } from '../../training/matchExercise';
import type { CoachQuery, Period, SeriesName } from '../answers/coachQuery';
import { createRecentPeriod, extractPeriod } from './extractPeriod';

const MAX_QUESTION_LENGTH = 200;
const SUMMARY_DAY_COUNT = 7;
const DOSE_DAY_COUNT = 28;
export const TREND_DAY_COUNT = 90;

/** The nouns and verbs that name each series. */
export const SERIES_SOURCES: [SeriesName, string][] = [
  ['proteinG', 'protein'],
  ['carbG', 'carbs?'],
  ['fatG', 'fat'],
  ['kcal', 'calories?|kcal|eat'],
  ['weight', '(?:true )?weight?'],
  ['sleep_min', 'sleep|sleeping|slept'],
  ['hrv', 'hrv'],
  ['rhr', 'rhr|resting (?:hr|heart rate|pulse)'],
  ['mood', 'mood'],
  ['water_ml', 'water|hydration|drink'],
  ['bp_sys', 'blood pressure|bp'],
  ['glucose', 'glucose|blood sugar'],
  ['cycle_day', 'cycle|period'],
  ['readiness', 'readiness'],
  ['q_score', '(?:q )?score'],
  ['workout_count', 'train|training|work ?outs?|cardio|runs?|running|rides?|walks?'],
];

// The patterns match a whole question without its period, and capture its subject.
const SUBJECT_PATTERNS = [
  /^(?:how (?:is|was|are|were|has)|hows|what (?:is|was)|whats|show(?: me)?) my (?:average )?(.+?)(?: intake| trend| been| going| doing)?$/,
  /^is my (.+) (?:going (?:up|down)|improving)$/,
  /^am i getting stronger (?:at|in|on) (.+)$/,
  /^how (?:much |long |well |far |often )?(?:did|do|have|am) i (\w+)$/,
  /^how (?:much|many) (\w+) (?:did|have) i (?:eat|eaten|have|had|get|drink|drunk|do|done)$/,
  /^am i (?:losing|gaining) (weight)$/,
  /^where am i in my (cycle)$/,
];
const DOSE_PATTERN = /^when (?:did i (?:last )?take (?:my )?|(?:was|is) my (?:last|next) )(.+)$/;
const PLAN_PATTERN = /^(?:whats|what is|when is) (?:my |the )?(?:next )?(?:plan|workout|session|run|ride)$/;
const PACE_PATTERN =
  /^(?:am i getting faster|is my (?:\w+ )?(?:pace|speed) (?:improving|getting better)|(?:how (?:is|was)|hows) my (?:\w+ )?(?:pace|speed))$/;
const FOODS_PATTERN = /^what (?:did i eat|have i eaten)$/;
const SLEEP_COMPARISON_PATTERN = /^do i eat (?:more|less) after (?:short|bad) (?:nights|sleep)$/;
const FIXED_QUERIES: [RegExp, CoachQuery][] = [
  [
    /^(?:whats|what is|(?:what|how (?:much|many) (?:calories|protein|carbs|fat))(?: do i have| is| are)?) left$/,
    { type: 'remaining' },
  ],
  [/^(?:does this fit my day|what should i order)$/, { type: 'remaining' }],
  [/^(?:how (?:much|many calories) do i burn|(?:whats|what is) my (?:tdee|expenditure))$/, { type: 'expenditure' }],
  [/^(?:which|what) muscles are (?:recovered|fresh)$/, { type: 'muscle_recovery' }],
];

interface QuestionOptions {
  today: LocalDate;
  intakeNames: readonly string[];
  /** The name of the exercise on the member's screen, to which "this" refers. */
  currentExerciseName: string | null;
}

function parseSubjectQuestion(question: string, period: Period | null, options: QuestionOptions): CoachQuery | null {
  const [subject] = SUBJECT_PATTERNS.flatMap((pattern) => pattern.exec(question)?.[1] ?? []);
  if (!subject) return null;
  const trendPeriod = period ?? createRecentPeriod(TREND_DAY_COUNT, options.today);
  const [series] = SERIES_SOURCES.find(([, source]) => new RegExp(`^(?:${source})$`).test(subject)) ?? [];
  if (series === 'weight') return { type: 'summary', series, period: trendPeriod };
  if (series)
    return { type: 'summary', series, period: period ?? createRecentPeriod(SUMMARY_DAY_COUNT, options.today) };
  const name = subject === 'this' ? options.currentExerciseName : matchExercise(subject) && subject;
  return name ? { type: 'exercise', name, period: trendPeriod } : null;
}

function parseDoseQuestion(question: string, period: Period, intakeNames: readonly string[]): CoachQuery | null {
  const name = DOSE_PATTERN.exec(question)?.[1];
  if (name === 'dose') return { type: 'doses', name: null, period };
  const knownNames = ['injection', ...intakeNames.map(normalizeText)];
  return name && knownNames.includes(name) ? { type: 'doses', name, period } : null;
}

/** Parses a common question about the member's data. It returns null unless it understands every word. */
export function parseQuestion(text: string, options: QuestionOptions): CoachQuery | null {
  if (text.length > MAX_QUESTION_LENGTH) return null;
  const { today, intakeNames } = options;
  const { period, remainder: question } = extractPeriod(normalizeText(replaceNumberWords(text)), today);
  const getPeriod = (defaultDayCount: number): Period => period ?? createRecentPeriod(defaultDayCount, today);

  const [, fixedQuery] = FIXED_QUERIES.find(([pattern]) => pattern.test(question)) ?? [];
  if (fixedQuery) return !period || (period.from === today && period.to === today) ? fixedQuery : null;
  if (PLAN_PATTERN.test(question)) return { type: 'plan', period: period ?? { from: today, to: addDays(today, 6) } };
  if (PACE_PATTERN.test(question)) return { type: 'workouts', period: getPeriod(TREND_DAY_COUNT) };
  if (FOODS_PATTERN.test(question)) return { type: 'foods', name: null, nutrient: 'kcal', period: getPeriod(1) };
  if (SLEEP_COMPARISON_PATTERN.test(question))
    return { type: 'comparison', series: 'kcal', factor: 'sleep_min', lagDays: 0, period: getPeriod(TREND_DAY_COUNT) };
  return (
    parseDoseQuestion(question, getPeriod(DOSE_DAY_COUNT), intakeNames) ??
    parseSubjectQuestion(question, period, options)
  );
}
