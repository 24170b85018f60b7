import { type CoachReply, createTextReply, joinSentences } from '@core/coach/coachReply';
import type { CoachCommand, CommandOf } from '@core/coach/commands/coachCommand';
import { proposeFood } from '@core/coach/proposals/proposeFood';
import { proposeIntake } from '@core/coach/proposals/proposeIntake';
import { proposeReadings } from '@core/coach/proposals/proposeReadings';
import { proposeTargets } from '@core/coach/proposals/proposeTargets';
import { proposeWorkoutEdit } from '@core/coach/proposals/proposeWorkoutEdit';
import { proposeWorkoutLog } from '@core/coach/proposals/proposeWorkoutLog';
import { createUnmatchedItem, scaleItem } from '@core/nutrition/diary/draftItems';
import { KCAL_PER_100G_RANGE } from '@core/nutrition/foodOptions';
import { KILOJOULES_PER_KCAL } from '@core/units/conversions';

import { Problem } from '../../http/problem';
import { loadImages } from '../../media/mediaStore';
import { listRecords } from '../../sync/readRecords';
import { draftFood } from '../food/draftFood';
import { draftIntake } from '../intake/draftIntake';
import { callCoachModel } from '../model/callModel';
import { draftWorkout } from '../workout/draftWorkout';
import type { ChatTurn } from './chatTurn';
import { loadMemberRecords } from './loadMemberRecords';

async function proposeMeal(
  { services, userId, member, request }: ChatTurn,
  { text, date }: CommandOf<'log_food'>,
): Promise<CoachReply> {
  const draft = await draftFood(services, userId, { ...request, text });
  return proposeFood(member, draft.items, draft.localDate === member.today ? date : draft.localDate, draft.meal);
}

async function proposeLabeledFood(
  { services, userId, member, request }: ChatTurn,
  command: CommandOf<'log_label'>,
): Promise<CoachReply> {
  const unreadableReply = createTextReply('I couldn’t read that label. Try a closer photo of the nutrition table.');
  const images = await loadImages(services, userId, request.mediaIds ?? []);
  if (images.length === 0) return unreadableReply;
  const label = await callCoachModel(services, userId, (model) => model.extractNutritionLabel({ images }));
  const { name, energy, proteinG, carbG, fatG, servingGrams } = label;
  const basisGrams = label.basis === '100g' ? 100 : servingGrams || null;
  const kcal = energy !== null && label.energyUnit === 'kJ' ? energy / KILOJOULES_PER_KCAL : energy;
  if (kcal === null || (basisGrams !== null && (kcal / basisGrams) * 100 > KCAL_PER_100G_RANGE.max))
    return unreadableReply;

  const servingCount = command.servingCount ?? 1;
  const grams = command.grams ?? (servingGrams || 100) * servingCount;
  const isAmountGuessed = command.servingCount === null && (basisGrams === null || command.grams === null);
  const basisItem = {
    ...createUnmatchedItem(name ?? 'Packaged food', basisGrams),
    kcal,
    proteinG,
    carbG,
    fatG,
    isAmountGuessed,
  };
  return proposeFood(
    member,
    [scaleItem(basisItem, basisGrams === null ? servingCount : grams / basisGrams)],
    command.date,
    null,
  );
}

async function proposeNewIntake(turn: ChatTurn): Promise<CoachReply> {
  const { services, userId, member, request } = turn;
  const { draft, isProteinProduct } = await draftIntake(services, userId, request);
  if (!isProteinProduct) return proposeIntake(member, draft);

  const text = joinSentences(draft.doseText, draft.name);
  const { items } = await draftFood(services, userId, { text, localDate: member.today, locale: request.locale });
  const reply = proposeFood(member, items, member.today, null);
  return { ...reply, text: `Protein products count as food, so they go toward your protein target. ${reply.text}` };
}

async function proposeFinishedWorkout(
  { services, userId, member, request }: ChatTurn,
  command: CommandOf<'log_workout'>,
): Promise<CoachReply> {
  const { date } = command;
  const daySessions = await listRecords(services.pool, userId, 'workout-sessions', { from: date, to: date });
  try {
    const draft = command.draft ?? (await draftWorkout(services, userId, request));
    return proposeWorkoutLog(member, draft, date, daySessions);
  } catch (error) {
    if (!(error instanceof Problem) || error.code !== 'workout_not_found') throw error;
    return createTextReply('I couldn’t make out the workout. Try “bench press 3x5 at 80 kg” or “ran 5 km in 30 min”.');
  }
}

/** Returns a reply with a proposal for `command`, or with the reason that there is none. It writes nothing. */
export async function proposeCommand(turn: ChatTurn, command: CoachCommand): Promise<CoachReply> {
  const { services, userId, member, request } = turn;
  if (command.action === 'set_targets') return proposeTargets(member, command.changes);
  if (command.action === 'add_intake') return proposeNewIntake(turn);
  if (command.action === 'edit_workout')
    return proposeWorkoutEdit(
      await loadMemberRecords(services.pool, userId, member),
      command,
      request.context?.exerciseId,
    );

  if (command.date > member.today) return createTextReply('I can only log today or an earlier day.');
  switch (command.action) {
    case 'log_metric':
      return proposeReadings(member, command);
    case 'log_food':
      return proposeMeal(turn, command);
    case 'log_label':
      return proposeLabeledFood(turn, command);
    case 'log_workout':
      return proposeFinishedWorkout(turn, command);
  }
}
