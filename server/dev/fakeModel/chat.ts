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

function interpretStatement(text: string, date: LocalDate): Partial<Interpretation> | undefined {
  const amount = Number(/\d+/.exec(text.replace(',', ''))?.[0]);
  const target = /protein/i.test(text) ? 'proteinG' : 'targetKcal';
  const interpretations: [RegExp, Partial<Interpretation>][] = [
    [
      /^i (?:want|need) .*\d.*(?:protein|calories|kcal)/i,
      { commands: [{ action: 'set_targets', changes: [{ target, operation: 'set', amount }] }] },
    ],
    [/^add .*(?:daily|weekly|a day|every)/i, { commands: [{ action: 'add_intake' }] }],
    [/^(?:i )?(?:just )?(?:ate|had|add|log)\b/i, { commands: [{ action: 'log_food', date, text }] }],
    [/^(?:i )?(?:just )?took my\b/i, { reply: 'Tap “Took it” on Home, and it goes in your log.' }],
    [/^(?:thanks|thank you)\b/i, { reply: 'Any time.' }],
  ];
  return interpretations.find(([pattern]) => pattern.test(text))?.[1];
}

export const fakeChatTasks: TaskMethods<typeof chatTasks> = {
  async interpretMessage(input) {
    const { text, today, images = [] } = input;
    if (images.length > 0)
      return { ...EMPTY_INTERPRETATION, commands: [selectPhotoCommand(text, today)], reply: SAMPLE_PHOTO_TEXT };
    const statement = interpretStatement(text, today);
    if (statement) return { ...EMPTY_INTERPRETATION, ...statement };
    const queries = selectQueries(input);
    return { ...EMPTY_INTERPRETATION, queries, reply: queries.length > 0 ? null : UNKNOWN_MESSAGE_TEXT };
  },
  wordAnswer: async ({ facts }) => ({ text: facts }),
  rewordMorningMessage: async ({ facts }) => ({ text: `Good morning. ${facts}` }),
};
