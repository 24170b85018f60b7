import type { CoachContext } from '@core/coach/coachContext';
import type { LocalDate } from '@core/dates/localDate';
import type { ChatMessage } from '@core/records/schemas/chat';
import type { Goal } from '@core/records/schemas/goal';
import type { Profile } from '@core/records/schemas/profile';
import { z } from 'zod';

import type { CoachTask, TaskInput } from '../model/task';
import { type Interpretation, interpretationSchema, replyTextSchema } from './interpretationSchema';

export interface MessageTaskInput extends TaskInput {
  text: string;
  today: LocalDate;
  weekday: string;
  history: Pick<ChatMessage, 'role' | 'text'>[];
  screen: CoachContext | null;
  preferences: Pick<Profile, 'units' | 'diet' | 'allergies' | 'equipment'> | null;
  goal: Pick<Goal, 'type' | 'startDate' | 'targetKcal' | 'proteinG' | 'carbG' | 'fatG'> | null;
  intakeNames: string[];
}

interface AnswerTaskInput extends Pick<MessageTaskInput, 'screen' | 'preferences'> {
  question: string;
  facts: string;
}

const wordingSchema = z.object({ text: replyTextSchema });
export type Wording = z.infer<typeof wordingSchema>;

const VOICE_INSTRUCTIONS = `Write plain text to the member, warm and specific, in at most four short sentences. Never scold, never praise eating very little, give a reading no label such as "high" or "normal", and never call a food safe for an allergy. You cannot save anything, so never say that you did.`;

const interpretMessage: CoachTask<MessageTaskInput, Interpretation> = {
  outputSchema: interpretationSchema,
  instructions: `"text" and the images are a member's message to their coach. "history" is the conversation before it, and "screen" is what they have open. Resolve dates from "today"; weeks start on Monday.

safetyTopic: "dose" for any request for advice on the amount, timing, skipping, catching up, splitting, stopping, combining or unit conversion of a medicine or supplement, such as those in "intakeNames", and for any request to change a dose. The other topics are emergencies. Reading the dose log or adding an item is not a safety topic. With a topic, leave everything else empty.

commands: only changes that this message asks for. Copy stated numbers and units without converting; an unstated unit is null.
- set_targets: daily calories or macros.
- edit_workout: a planned workout. A null date means the next one. workoutName is the member's name for it, such as "long run" or "upper", and null for "workout". The name "this" is the exercise on screen. A null replacementName lets the app choose.
- log_food: food that was eaten, or a photo of a meal; one command for each meal. text lists the foods, amounts and meal without the day, as in "2 eggs and toast for breakfast", and is empty for a photo without a remark.
- log_label: a photo of a food's nutrition label, with the amount eaten if stated.
- log_metric: body readings, also from a photo of a scale, blood pressure monitor or glucose meter. Blood pressure is a bp_sys and a bp_dia; omit the pulse. Sleep is dated by waking.
- log_workout: finished training, or a photo of it or of a cardio machine's screen.
- add_intake: a new vitamin, supplement or medicine to track, or a photo of its label.
No command logs a dose: the member taps "Took it" on Home.

queries: what is needed to answer a question about the member's own data. Without a stated period use the last 7 days, or the last 90 for a trend or comparison.
- summary: one daily series. Compare two periods with two summaries.
- comparison: whether "series" differs with "factor" measured lagDays earlier. Last night's sleep has lagDays 0.
- foods: what was eaten, ranked by "nutrient"; name selects one food.
- exercise: progress and records in one exercise. workouts: training done, with distance and the change in pace. plan: training planned.
- doses: last dose, next dose, stock and adherence; name is from "intakeNames", a kind such as "injection", or null for all.
- remaining: calories and macros left today; use it for what to eat or order. expenditure: calories burned a day. muscle_recovery: which muscles are fresh.

reply: null when there are commands or queries, unless a photo is hard to read. Otherwise your answer to a general question on food, training or recovery, or one question if the message or photo is unclear. State no figure from the member's logs. ${VOICE_INSTRUCTIONS}`,
};

const wordAnswer: CoachTask<AnswerTaskInput, Wording> = {
  outputSchema: wordingSchema,
  instructions: `Answer "question" from "facts", which were computed from the member's data, and from "screen". Lead with the answer. Use only numbers that appear in them, exactly as written, and calculate nothing. If the facts say that there is too little data, say so. ${VOICE_INSTRUCTIONS}`,
};

const rewordMorningMessage: CoachTask<{ facts: string }, Wording> = {
  outputSchema: wordingSchema,
  instructions: `Reword "facts" as a coach's morning message. Keep every fact and number exactly, and add none. ${VOICE_INSTRUCTIONS}`,
};

export const chatTasks = { interpretMessage, wordAnswer, rewordMorningMessage };
