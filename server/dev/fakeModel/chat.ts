import type { CoachCommand, StatedReading } from '@core/coach/commands/coachCommand';
import type { LocalDate } from '@core/dates/localDate';

import type { Interpretation } from '../../src/coach/chat/interpretationSchema';
import type { chatTasks } from '../../src/coach/chat/tasks';
import type { TaskMethods } from '../../src/coach/model/task';
import { selectQueries } from './chatQueries';

const EMPTY_INTERPRETATION: Interpretation = { safetyTopic: null, commands: [], queries: [], reply: null };
const SAMPLE_PHOTO_TEXT = 'This is a sample result, not a reading of your photo.';
const UNKNOWN_MESSAGE_TEXT =
  'The sample coach only knows everyday sentences. Try “How was my sleep this week?” or “swap squats for leg press”.';

/** The fake cannot see, so the caption selects the sample; without a known word it is a meal. */
function selectPhotoCommand(caption: string, date: LocalDate): CoachCommand {
  const createReadingCommand = (...readings: StatedReading[]): CoachCommand => ({
    action: 'log_metric',
    date,
    readings,
  });
  const cardio = { activity: 'run', durationSeconds: 1860, distanceMeters: 5200 } as const;
  const samples: [RegExp, CoachCommand][] = [
    [/scale|weigh/i, createReadingCommand({ type: 'weight', value: 81.6, unit: 'kg' })],
    [
      /pressure|\bbp\b/i,
      createReadingCommand({ type: 'bp_sys', value: 122, unit: null }, { type: 'bp_dia', value: 78, unit: null }),
    ],
    [/glucose|sugar/i, createReadingCommand({ type: 'glucose', value: 100, unit: 'mg_dl' })],
    [
      /treadmill|machine|cardio|\brun\b/i,
      { action: 'log_workout', date, draft: { title: 'Sample run', exercises: [], cardio } },
    ],
    [/supplement|vitamin|medic|bottle/i, { action: 'add_intake' }],
    [/label/i, { action: 'log_label', date, servingCount: null, grams: null }],
  ];
  return samples.find(([pattern]) => pattern.test(caption))?.[1] ?? { action: 'log_food', date, text: caption };
}

export const fakeChatTasks: TaskMethods<typeof chatTasks> = {
  async interpretMessage(input) {
    const { text, today, images = [] } = input;
    if (images.length > 0)
      return { ...EMPTY_INTERPRETATION, commands: [selectPhotoCommand(text, today)], reply: SAMPLE_PHOTO_TEXT };
    if (/^(?:i )?(?:just )?(?:ate|had)\b/i.test(text))
      return { ...EMPTY_INTERPRETATION, commands: [{ action: 'log_food', date: today, text }] };
    if (/^(?:i )?(?:just )?took my\b/i.test(text))
      return { ...EMPTY_INTERPRETATION, reply: 'Tap “Took it” on Home, and it goes in your log.' };
    const queries = selectQueries(input);
    return { ...EMPTY_INTERPRETATION, queries, reply: queries.length > 0 ? null : UNKNOWN_MESSAGE_TEXT };
  },
  wordAnswer: async ({ facts }) => ({ text: facts }),
  rewordMorningMessage: async ({ facts }) => ({ text: `Good morning. ${facts}` }),
};
