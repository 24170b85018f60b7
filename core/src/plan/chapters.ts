import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import type { ChapterOutline } from '../records/schemas/goal';
import type { GoalType } from './goalOptions';

export const STANDARD_PLAN_WEEKS = 12;
export const CLOSING_CHAPTER_WEEKS = 2;
const OPENING_CHAPTER_WEEKS = 5;

type ChapterText = Pick<ChapterOutline, 'title' | 'focus'>;

const FOUNDATION: ChapterText = { title: 'Foundation', focus: 'Learn the routine and settle into your daily targets.' };
const VOLUME: ChapterText = { title: 'Volume', focus: 'More work and heavier weights, week by week.' };
const REVIEW: ChapterText = { title: 'Review', focus: 'See what changed and choose what comes next.' };

/** The opening, main and, where the goal has one, closing chapter. */
const CHAPTER_TEXTS: Record<GoalType, [ChapterText, ChapterText, ChapterText?]> = {
  lose_fat: [
    FOUNDATION,
    { title: 'Progress', focus: 'Train a little harder while you eat the same.' },
    { title: 'Consolidate', focus: 'Make the habits stick and plan what comes next.' },
  ],
  build_muscle: [FOUNDATION, VOLUME, REVIEW],
  recomp: [FOUNDATION, VOLUME, REVIEW],
  strength: [
    { title: 'Technique', focus: 'Practice the main lifts at weights you control.' },
    { title: 'Load', focus: 'Add weight whenever every rep is there.' },
    { title: 'Test', focus: 'Find out how much stronger you are.' },
  ],
  endurance: [
    { title: 'Base', focus: 'Easy sessions that build your engine.' },
    { title: 'Build', focus: 'Longer sessions, with a little faster work.' },
    { title: 'Taper', focus: 'Ease off so that you arrive fresh.' },
  ],
  fitness: [
    { title: 'Habit', focus: 'Show up, move and log your meals.' },
    { title: 'Build', focus: 'Do a little more each week.' },
  ],
};

/** Divides a plan into consecutive chapters. The main chapter absorbs extra length; a short plan drops empty chapters. */
export function createChapters(goalType: GoalType, startDate: LocalDate, endDate: LocalDate): ChapterOutline[] {
  const [opening, main, closing] = CHAPTER_TEXTS[goalType];
  const planDayCount = countDaysBetween(startDate, endDate) + 1;
  const closingOffset = closing ? Math.max(0, planDayCount - CLOSING_CHAPTER_WEEKS * 7) : planDayCount;
  const mainOffset = Math.min(OPENING_CHAPTER_WEEKS, Math.round(closingOffset / 14)) * 7;
  const spans = [
    { text: opening, startOffset: 0, endOffset: mainOffset },
    { text: main, startOffset: mainOffset, endOffset: closingOffset },
    ...(closing ? [{ text: closing, startOffset: closingOffset, endOffset: planDayCount }] : []),
  ];
  return spans
    .filter((span) => span.endOffset > span.startOffset)
    .map(({ text, startOffset, endOffset }, index) => ({
      index,
      ...text,
      startDate: addDays(startDate, startOffset),
      endDate: addDays(startDate, endOffset - 1),
    }));
}

export function findCurrentChapter<Outline extends ChapterOutline>(
  chapters: readonly Outline[],
  date: LocalDate,
): Outline | null {
  return chapters.find((chapter) => chapter.startDate <= date && date <= chapter.endDate) ?? null;
}

/** Returns the one-based week that contains `date`. Weeks are counted from `startDate`, whatever its weekday. */
export function getWeekNumber(startDate: LocalDate, date: LocalDate): number {
  return Math.floor(countDaysBetween(startDate, date) / 7) + 1;
}
