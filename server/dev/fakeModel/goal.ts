import { addDays, type LocalDate } from '@core/dates/localDate';
import { type CardioActivity, type GoalType, MAX_TRAINING_DAYS_PER_WEEK, TARGET_RANGES } from '@core/plan/goalOptions';
import { parseNumber } from '@core/units/parseNumber';

import type { ExtractedGoal, goalTasks } from '../../src/coach/goal/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

const TYPE_PATTERNS: [GoalType, RegExp][] = [
  ['recomp', /recomp|\btone\b|(lose|burn).*(build|gain).*muscle|(build|gain).*muscle.*(lose|burn)/],
  ['endurance', /marathon|\b(5|10) ?k\b|triathlon|endurance|stamina|\brace\b/],
  ['lose_fat', /\b(lose|cut|drop|slim|leaner|get down)\b/],
  ['build_muscle', /muscle|bulk|\bgain\b|bigger/],
  ['strength', /strong|powerlift|squat|bench|deadlift/],
  ['fitness', /\bfit|health|in shape|active|feel better/],
];
const ACTIVITY_PATTERNS: [CardioActivity, RegExp][] = [
  ['ride', /\b(ride|cycl|bik)/],
  ['walk', /\b(walk|hik)/],
  ['run', /\b(run|jog)|marathon/],
];
const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six'];
const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

function findInteger(text: string, pattern: RegExp, max: number): number | null {
  const digits = pattern.exec(text)?.slice(1).find(Boolean);
  return digits ? Math.min(Number(digits.replace(',', '')), max) : null;
}

function findDayCount(text: string, activityWords: string): number | null {
  const pattern = new RegExp(
    `(?:${activityWords})\\w* (\\d) ?(?:x|×|times|days?)|(\\d) (?:days? (?:of )?)?(?:${activityWords})`,
  );
  return findInteger(text, pattern, MAX_TRAINING_DAYS_PER_WEEK);
}

function findBodyWeight(text: string): ExtractedGoal['bodyWeight'] {
  const [, verb, amountText = '', unitText] =
    /(lose|drop|gain|reach|down to|get to|weigh) (\d+(?:[.,]\d+)?) ?(k|lb|pound|st)?/.exec(text) ?? [];
  const amount = parseNumber(amountText);
  if (!verb || amount === null) return null;
  const kind = ({ lose: 'lose', drop: 'lose', gain: 'gain' } as const)[verb] ?? 'reach';
  const unit = ({ k: 'kg', lb: 'lb', pound: 'lb', st: 'stone' } as const)[unitText ?? ''] ?? null;
  return { kind, amount, unit };
}

function findTargetDate(text: string, today: LocalDate): LocalDate | null {
  const period = /in (\d{1,2}) (week|month)/.exec(text);
  if (period) return addDays(today, Number(period[1]) * (period[2] === 'week' ? 7 : 30));
  const [, monthPrefix = '', day = '15'] =
    new RegExp(`(?:by|on|in) (${MONTH_PREFIXES.join('|')})\\w*(?: (\\d{1,2})\\b)?`).exec(text) ?? [];
  if (!monthPrefix) return null;
  const year = Number(today.slice(0, 4));
  const candidateDates = [year, year + 1].map((candidateYear) =>
    new Date(Date.UTC(candidateYear, MONTH_PREFIXES.indexOf(monthPrefix), Number(day))).toISOString().slice(0, 10),
  );
  return candidateDates.find((date) => date > today) ?? null;
}

export const fakeGoalTasks: TaskMethods<typeof goalTasks> = {
  async extractGoal(input) {
    const text = input.text
      .toLowerCase()
      .replace(/\bonce\b/g, '1x')
      .replace(/\btwice\b/g, '2x')
      .replace(/[a-z]+/g, (word) => (COUNT_WORDS.includes(word) ? String(COUNT_WORDS.indexOf(word)) : word));
    const cardioDaysPerWeek = findDayCount(text, 'run|cardio|ride|cycl|walk');
    const unlabeledDayCount =
      cardioDaysPerWeek === null ? findInteger(text, /(\d) ?(?:x|times|days)/, MAX_TRAINING_DAYS_PER_WEEK) : null;
    return {
      type: TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
      bodyWeight: findBodyWeight(text),
      targetDate: findTargetDate(text, input.today),
      strengthDaysPerWeek: findDayCount(text, 'lift|gym|train|strength|weights') ?? unlabeledDayCount,
      cardioDaysPerWeek,
      cardioActivity: ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
      targetKcal: findInteger(text, /(\d?,?\d{3}) ?(?:kcal|cal)/, TARGET_RANGES.targetKcal.max),
      proteinG: findInteger(
        text,
        /(\d+) ?g(?:rams)? (?:of )?protein|protein (?:to |at )?(\d+)/,
        TARGET_RANGES.proteinG.max,
      ),
      fatG: findInteger(text, /(\d+) ?g(?:rams)? (?:of )?fat|fat (?:to|at) (\d+)/, TARGET_RANGES.fatG.max),
    };
  },
};
